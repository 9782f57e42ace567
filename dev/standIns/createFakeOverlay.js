import {createStore} from 'zustand/vanilla';
import {createEventEmitter} from './createEventEmitter';

/** An Overlay whose windows are the zustand store `windows`. `openPanel` and `moveHandle` act as the player. */
export function createFakeOverlay() {
    const {subscribe, emit} = createEventEmitter();
    const windows = createStore(() => ({isHandleVisible: false, isPanelOpen: false, handleY: 0, handleLabel: ''}));

    const overlay = {
        hasPermission: true,
        failsToStart: false,
        windows,
        subscribe,
        emit,
        canDraw: async () => overlay.hasPermission,
        openPermissionSettings: async () => emit('settingsOpened'),
        async start({handleY, handleLabel}) {
            if (overlay.failsToStart) {
                throw new Error('start overlay: failsToStart is true');
            }
            windows.setState({isHandleVisible: true, handleY, handleLabel});
        },
        async stop() {
            windows.setState({isHandleVisible: false, isPanelOpen: false});
        },
        async setHandleLabel(handleLabel) {
            windows.setState({handleLabel});
        },
        openPanel() {
            windows.setState({isPanelOpen: true});
            emit('panelOpened');
        },
        async closePanel() {
            windows.setState({isPanelOpen: false});
            emit('panelClosed');
        },
        moveHandle(handleY) {
            windows.setState({handleY});
            emit('handleMoved', handleY);
        },
    };

    return overlay;
}
