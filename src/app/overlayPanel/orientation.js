import {usePanelLayout} from './usePanelLayout';

export function useIsLandscape() {
    return usePanelLayout().isLandscape;
}
