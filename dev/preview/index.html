<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Lanecall preview</title>
        <link rel="icon" href="/assets/src/app/assets/generated/logo.png" />
        <style>
            :root {
                --margin: 24px;
                --phone-width: 360px;
                --phone-height: 780px;
            }
            /* In a phone-sized window the app fills the first screen, and the rest follows below. */
            @media (max-width: 500px) {
                :root {
                    --margin: 0px;
                    --phone-width: 100vw;
                    --phone-height: 100vh;
                }
            }
            body {
                margin: 0;
                background: #d9dce5;
                font: 14px Barlow-Medium;
            }
            div {
                scrollbar-width: none;
            }
            /* A phone draws no focus ring after a tap. */
            #phone input,
            [aria-modal] * {
                outline: none;
            }
            /* Yoga gives a text field no intrinsic minimum width. */
            #phone input {
                min-width: 0;
            }
            #root {
                display: flex;
                flex-wrap: wrap;
                align-items: flex-start;
                gap: 24px;
                padding: var(--margin);
            }
            #phone {
                position: relative;
                display: flex;
                width: var(--phone-width);
                height: var(--phone-height);
                overflow: hidden;
                user-select: none;
            }
            /* react-native-web appends each Modal to the body. The transform confines it to the phone frame. */
            body > div:has([aria-modal]) {
                position: absolute;
                top: var(--margin);
                left: var(--margin);
                width: var(--phone-width);
                height: var(--phone-height);
                overflow: hidden;
                transform: translateZ(0);
            }
            #tools {
                display: grid;
                gap: 16px;
                flex: 1 1 780px;
                min-width: 0;
                overflow-x: auto;
                user-select: none;
            }
            fieldset {
                display: flex;
                flex-wrap: wrap;
                align-items: center;
                gap: 12px 20px;
                border: 1px solid #9aa3b8;
                border-radius: 8px;
            }
        </style>
    </head>
    <body>
        <div id="root">Bundling the preview. The first load takes about a minute.</div>
        <script src="/dev/previewEntry.bundle?platform=web&dev=true&minify=false" async></script>
    </body>
</html>
