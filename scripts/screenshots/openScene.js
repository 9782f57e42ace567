import {openPanel, openPreview, tapControls} from '../../e2e/support/preview';
import {LANGUAGES} from '../../src/app/i18n/translator';
import {SCENES} from './scenes';

const LOCALES_BY_LANGUAGE = {en: 'en-US', id: 'id-ID'};
const DESKTOP_VIEWPORT = {width: 1500, height: 1100};
const SETTLING_FRAME_COUNT = 4;

export function isPanelScene(sceneName) {
    return sceneName.startsWith('panel');
}

/** Lists each language at each screen size, such as "360x780", and each font scale. */
export function listVariants(sizes, fontScales) {
    return LANGUAGES.flatMap((language) =>
        sizes.flatMap((size) =>
            fontScales.map((fontScale) => ({name: `${language}-${size}-font${fontScale}`, language, size, fontScale})),
        ),
    );
}

/** Runs in the page. Keeps a toast on screen while the scene goes through its variants. */
function disableLongTimeouts() {
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
        delayMs > 3000 ? 0 : setTimeout(callback, delayMs, ...parameters);
}

/** Runs in the page. Unlike Playwright's selectOption, it moves neither the focus nor the scroll position. */
function setPreviewControls(valuesByLabel) {
    Object.entries(valuesByLabel).forEach(([label, value]) => {
        const select = document.querySelector(`select[aria-label="${label}"]`);
        if (select.value !== value) {
            select.value = value;
            select.dispatchEvent(new Event('change', {bubbles: true}));
        }
    });
}

/** Runs in the page. A size change takes several frames to reach the components that measure themselves. */
async function waitForFrames(frameCount) {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
    await new Promise((resolve) => requestIdleCallback(resolve, {timeout: 500}));
}

/** Brings the preview to the scene, in English and at the usual size. */
export async function openScene(page, sceneName) {
    const {state, controls = {}, taps = [], query} = SCENES[sceneName];
    if (isPanelScene(sceneName)) {
        await page.setViewportSize(DESKTOP_VIEWPORT);
    }
    await page.addInitScript(disableLongTimeouts);
    await openPreview(page, {storedValues: state});
    await page.evaluate(setPreviewControls, controls);

    const scope = isPanelScene(sceneName) ? await openPanel(page) : page;
    for (const step of taps) {
        await (typeof step === 'function' ? step(page) : tapControls(scope, step));
    }
    if (query) {
        await page.getByRole('textbox').fill(query);
    }
}

/** Changes the language, screen size and font scale of the open scene. */
export async function showVariant(page, sceneName, {language, size, fontScale}) {
    const [width, height] = size.split('x').map(Number);
    await (isPanelScene(sceneName)
        ? page.evaluate(setPreviewControls, {'Game screen': size})
        : page.setViewportSize({width, height}));
    await page.evaluate(setPreviewControls, {Locale: LOCALES_BY_LANGUAGE[language], 'Font scale': String(fontScale)});
    await page.evaluate(waitForFrames, SETTLING_FRAME_COUNT);
}

/** Returns a PNG of the phone's screen: the app, or the panel over the game. */
export async function captureScreen(page, sceneName) {
    await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));

    return (isPanelScene(sceneName) ? page.getByTestId('game-screen') : page.locator('#phone')).screenshot();
}
