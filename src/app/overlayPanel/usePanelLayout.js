import {createContext, useContext} from 'react';

const MIN_LANDSCAPE_WIDTH = 260;
const MIN_REGULAR_WIDTH = 320;

export const PanelLayoutContext = createContext(null);

/** Returns the layout of a panel window that is `width` dp wide. A portrait panel is also small. */
export function getPanelLayout(width) {
    return {width, isLandscape: width >= MIN_LANDSCAPE_WIDTH, isSmall: width < MIN_REGULAR_WIDTH};
}

/** @returns {{width: number, isLandscape: boolean, isSmall: boolean}} */
export function usePanelLayout() {
    return useContext(PanelLayoutContext);
}
