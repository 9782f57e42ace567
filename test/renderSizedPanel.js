import {fireEvent, screen} from '@testing-library/react-native';
import {renderPanel} from './renderApp';

export const PANEL_SIZES = {
    landscape: {width: 351, height: 320},
    small: {width: 288, height: 280},
    portrait: {width: 162, height: 744},
};

/** Renders the panel in a window of one of `PANEL_SIZES`. `options` are those of `renderPanel`. */
export async function renderSizedPanel(sizeName, options) {
    const result = await renderPanel(options);
    fireEvent(screen.getByTestId('overlay-panel'), 'layout', {nativeEvent: {layout: PANEL_SIZES[sizeName]}});

    return result;
}
