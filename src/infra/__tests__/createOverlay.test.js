import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createOverlay} from '../createOverlay';

beforeEach(() => {
    NativeModules.LanecallOverlay = {
        start: jest.fn().mockResolvedValue(null),
        stop: jest.fn().mockResolvedValue(null),
        setHandleLabel: jest.fn().mockResolvedValue(null),
        closePanel: jest.fn().mockResolvedValue(null),
        canDraw: jest.fn().mockResolvedValue(true),
        openPermissionSettings: jest.fn().mockResolvedValue(null),
    };
});

afterEach(() => {
    DeviceEventEmitter.removeAllListeners();
});

describe('createOverlay', () => {
    it('passes the handle options to the native module', async () => {
        await createOverlay().start({handleY: 0.3, handleLabel: 'Open Lanecall'});

        expect(NativeModules.LanecallOverlay.start).toHaveBeenCalledWith({handleY: 0.3, handleLabel: 'Open Lanecall'});
    });

    it('rejects a start that the native module refuses', async () => {
        NativeModules.LanecallOverlay.start.mockRejectedValue(new Error('SYSTEM_ALERT_WINDOW is not granted'));

        const startPromise = createOverlay().start({handleY: 0.3, handleLabel: 'Open Lanecall'});

        await expect(startPromise).rejects.toThrow('SYSTEM_ALERT_WINDOW is not granted');
    });

    it('passes a new handle label to the native module', async () => {
        await createOverlay().setHandleLabel('Buka panel Lanecall');

        expect(NativeModules.LanecallOverlay.setHandleLabel).toHaveBeenCalledWith('Buka panel Lanecall');
    });

    it.each(['stop', 'closePanel', 'canDraw', 'openPermissionSettings'])(
        'calls the native %s without the arguments of its caller',
        async (methodName) => {
            await createOverlay()[methodName]({nativeEvent: {}});

            expect(NativeModules.LanecallOverlay[methodName].mock.calls).toEqual([[]]);
        },
    );

    it('reports a missing permission', async () => {
        NativeModules.LanecallOverlay.canDraw.mockResolvedValue(false);

        await expect(createOverlay().canDraw()).resolves.toBe(false);
    });

    it('rejects when the phone has no permission settings screen', async () => {
        NativeModules.LanecallOverlay.openPermissionSettings.mockRejectedValue(new Error('No Activity found'));

        await expect(createOverlay().openPermissionSettings()).rejects.toThrow('No Activity found');
    });

    it('passes the payload of an event to its listener', () => {
        const listener = jest.fn();
        createOverlay().subscribe('handleMoved', listener);

        DeviceEventEmitter.emit('handleMoved', 0.75);

        expect(listener).toHaveBeenCalledWith(0.75);
    });

    it('does not call a listener that unsubscribed', () => {
        const listener = jest.fn();
        const unsubscribe = createOverlay().subscribe('panelClosed', listener);

        unsubscribe();
        DeviceEventEmitter.emit('panelClosed');

        expect(listener).not.toHaveBeenCalled();
    });
});
