import {NativeModules} from 'react-native';
import {createClock} from '../createClock';

afterEach(() => {
    jest.useRealTimers();
});

describe('createClock', () => {
    it('reads the device time', () => {
        jest.useFakeTimers({now: 1800000000000});

        expect(createClock().getDeviceTimeMs()).toBe(1800000000000);
    });

    it('reads the time since boot from the native module', async () => {
        NativeModules.LanecallOverlay = {getElapsedRealtimeMs: async () => 86400000};

        await expect(createClock().getElapsedRealtimeMs()).resolves.toBe(86400000);
    });
});
