import {createContext, useContext} from 'react';

const MIN_LANDSCAPE_WIDTH = 260;
const MIN_REGULAR_SIZE = 320;

export const PanelLayoutContext = createContext(null);

/** Returns the layout of a panel window from its size in dp. A portrait panel is also small. */
export function getPanelLayout({width, height}) {
    return {
        width,
        isLandscape: width >= MIN_LANDSCAPE_WIDTH,
        isSmall: width < MIN_REGULAR_SIZE || Math.round(height) < MIN_REGULAR_SIZE,
    };
}

/** @returns {{width: number, isLandscape: boolean, isSmall: boolean}} */
export function usePanelLayout() {
    return useContext(PanelLayoutContext);
}
