import {typography} from 'app/theme';

const TEXT_FONT_DIRECTORY = '/assets/android/app/src/main/assets/fonts';
const ICON_FONT_DIRECTORY = '/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts';

async function loadFont(directory, fontFamily) {
    document.fonts.add(await new FontFace(fontFamily, `url(${directory}/${fontFamily}.ttf)`).load());
}

/** Loads the font files that the Android build bundles. */
export function loadFonts() {
    const textFontFamilies = new Set(Object.values(typography).map((style) => style.fontFamily));

    return Promise.all([
        loadFont(ICON_FONT_DIRECTORY, 'MaterialDesignIcons'),
        ...Array.from(textFontFamilies, (fontFamily) => loadFont(TEXT_FONT_DIRECTORY, fontFamily)),
    ]);
}
