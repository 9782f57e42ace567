import {NativeModules} from 'react-native';

/** @returns {import('core/ports').Clock} */
export function createClock() {
    return {
        getDeviceTimeMs: () => Date.now(),
        getElapsedRealtimeMs: () => NativeModules.LanecallOverlay.getElapsedRealtimeMs(),
    };
}
