import {createContext, useContext} from 'react';

/** Beyond this, five slots with their names no longer fit across a phone. */
const MAX_FONT_SCALE = 1.3;

/** The phone's font size setting. The panel has no provider: its window cannot grow, so its text keeps its size. */
export const FontScaleContext = createContext(1);

export function useFontScale(maxFontScale = MAX_FONT_SCALE) {
    return Math.min(useContext(FontScaleContext), maxFontScale);
}
