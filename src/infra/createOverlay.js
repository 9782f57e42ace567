import {DeviceEventEmitter, NativeModules} from 'react-native';

/** @returns {import('core/ports').Overlay} */
export function createOverlay() {
    const {LanecallOverlay} = NativeModules;

    // A native method throws on a surplus argument, such as a press event, so each one is wrapped.
    return {
        start: ({handleY, handleLabel}) => LanecallOverlay.start({handleY, handleLabel}),
        stop: () => LanecallOverlay.stop(),
        setHandleLabel: (handleLabel) => LanecallOverlay.setHandleLabel(handleLabel),
        closePanel: () => LanecallOverlay.closePanel(),
        canDraw: () => LanecallOverlay.canDraw(),
        openPermissionSettings: () => LanecallOverlay.openPermissionSettings(),
        subscribe(eventName, listener) {
            const subscription = DeviceEventEmitter.addListener(eventName, listener);
            return () => subscription.remove();
        },
    };
}
