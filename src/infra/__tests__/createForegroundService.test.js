import notifee, {AndroidImportance, AuthorizationStatus, EventType} from '@notifee/react-native';
import {createForegroundService} from '../createForegroundService';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const TEXTS = {channelName: 'Overlay', title: 'Overlay is on', body: 'Tap the handle', stopLabel: 'Stop'};
const STOP_EVENT = {type: EventType.ACTION_PRESS, detail: {pressAction: {id: 'stop'}}};

/** Returns an object whose `status` and `error` follow `promise`. */
function observePromise(promise) {
    const outcome = {status: 'pending'};
    promise.then(
        () => Object.assign(outcome, {status: 'resolved'}),
        (error) => Object.assign(outcome, {status: 'rejected', error}),
    );
    return outcome;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getNotification = () => notifee.displayNotification.mock.lastCall[0];
const emitForegroundEvent = (event) => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackgroundEvent = (event) => notifee.onBackgroundEvent.mock.lastCall[0](event);

async function requestStart(service) {
    const startOutcome = observePromise(service.start(TEXTS));
    await flushPromises();
    return startOutcome;
}

async function invokeRunner() {
    const [runner] = notifee.registerForegroundService.mock.lastCall;
    const runnerOutcome = observePromise(runner());
    await flushPromises();
    return runnerOutcome;
}

let service;

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    service = createForegroundService();
});

afterEach(() => {
    jest.useRealTimers();
});

describe('start', () => {
    it('stays pending until Notifee invokes the runner', async () => {
        const startOutcome = await requestStart(service);

        expect(startOutcome.status).toBe('pending');
    });

    it('resolves when Notifee invokes the runner', async () => {
        const startOutcome = await requestStart(service);

        await invokeRunner();

        expect(startOutcome.status).toBe('resolved');
    });

    it('keeps the headless task running beyond the start timeout', async () => {
        await requestStart(service);
        const runnerOutcome = await invokeRunner();

        await jest.advanceTimersByTimeAsync(60000);

        expect(runnerOutcome.status).toBe('pending');
    });

    it('requests the notification permission', async () => {
        await requestStart(service);

        expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    });

    it('continues when the notification permission is denied', async () => {
        notifee.requestPermission.mockResolvedValueOnce({authorizationStatus: AuthorizationStatus.DENIED});
        const startOutcome = await requestStart(service);

        await invokeRunner();

        expect(startOutcome.status).toBe('resolved');
    });

    it('does not time out while the permission dialog is open', async () => {
        notifee.requestPermission.mockReturnValueOnce(new Promise(() => {}));
        const startOutcome = await requestStart(service);

        await jest.advanceTimersByTimeAsync(60000);

        expect(startOutcome.status).toBe('pending');
    });

    it('rejects when the runner is not invoked within 10 s', async () => {
        const startOutcome = await requestStart(service);

        await jest.advanceTimersByTimeAsync(10000);

        expect(startOutcome.error.message).toBe('Foreground service did not start within 10000 ms');
    });

    it('stops the service after a timeout', async () => {
        await requestStart(service);

        await jest.advanceTimersByTimeAsync(10000);

        expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    it('ends a headless task that begins after the timeout', async () => {
        await requestStart(service);
        await jest.advanceTimersByTimeAsync(10000);

        const runnerOutcome = await invokeRunner();

        expect(runnerOutcome.status).toBe('resolved');
    });

    it('rejects when Android refuses the service', async () => {
        notifee.displayNotification.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));

        await expect(service.start(TEXTS)).rejects.toThrow('startForegroundService() not allowed');
    });

    it('resolves at once while the service is running', async () => {
        await requestStart(service);
        await invokeRunner();

        const secondStartOutcome = await requestStart(service);

        expect(secondStartOutcome.status).toBe('resolved');
    });

    it('displays the notification again after a stop', async () => {
        await requestStart(service);
        await invokeRunner();
        await service.stop();

        await requestStart(service);

        expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
    });
});

describe('notification', () => {
    beforeEach(async () => {
        await requestStart(service);
    });

    it('uses a silent channel with the given name', () => {
        expect(notifee.createChannel).toHaveBeenCalledWith(
            expect.objectContaining({id: 'overlay', name: 'Overlay', importance: AndroidImportance.LOW}),
        );
    });

    it('shows the given texts', () => {
        expect(getNotification()).toMatchObject({title: 'Overlay is on', body: 'Tap the handle'});
    });

    it('belongs to the foreground service', () => {
        expect(getNotification().android.asForegroundService).toBe(true);
    });

    it('leaves the service type to the manifest', () => {
        expect(getNotification().android).not.toHaveProperty('foregroundServiceTypes');
    });

    it('opens the app when tapped', () => {
        expect(getNotification().android.pressAction.launchActivity).toBe('default');
    });

    it('has a Stop action that does not open the app', () => {
        expect(getNotification().android.actions).toEqual([{title: 'Stop', pressAction: {id: 'stop'}}]);
    });
});

describe('updateNotification', () => {
    const updatedTexts = {...TEXTS, channelName: 'Panel', title: 'Overlay aktif'};

    it('replaces the notification of the running service', async () => {
        await requestStart(service);
        await invokeRunner();

        await service.updateNotification(updatedTexts);

        expect(getNotification()).toMatchObject({id: 'overlay', title: 'Overlay aktif'});
    });

    it('renames the channel', async () => {
        await requestStart(service);
        await invokeRunner();

        await service.updateNotification(updatedTexts);

        expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({id: 'overlay', name: 'Panel'});
    });

    it('does not start a stopped service', async () => {
        await service.updateNotification(updatedTexts);

        expect(notifee.displayNotification).not.toHaveBeenCalled();
    });
});

describe('stop', () => {
    it('ends the headless task', async () => {
        await requestStart(service);
        const runnerOutcome = await invokeRunner();

        await service.stop();

        expect(runnerOutcome.status).toBe('resolved');
    });

    it('stops the Android service', async () => {
        await requestStart(service);
        await invokeRunner();

        await service.stop();

        expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    it('resolves when the service is not running', async () => {
        await expect(service.stop()).resolves.toBeUndefined();
    });
});

describe('subscribeToStopAction', () => {
    it('reports Stop pressed while the app is in the foreground', async () => {
        const listener = jest.fn();
        service.subscribeToStopAction(listener);

        await emitForegroundEvent(STOP_EVENT);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('reports Stop pressed while the app is in the background', async () => {
        const listener = jest.fn();
        service.subscribeToStopAction(listener);

        await emitBackgroundEvent(STOP_EVENT);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    it('ignores a tap on the notification', async () => {
        const listener = jest.fn();
        service.subscribeToStopAction(listener);

        await emitBackgroundEvent({type: EventType.PRESS, detail: {pressAction: {id: 'default'}}});

        expect(listener).not.toHaveBeenCalled();
    });

    it('ignores an event without a press action', async () => {
        const listener = jest.fn();
        service.subscribeToStopAction(listener);

        await emitForegroundEvent({type: EventType.DELIVERED, detail: {}});

        expect(listener).not.toHaveBeenCalled();
    });

    it('does not call a listener that unsubscribed', async () => {
        const listener = jest.fn();
        const unsubscribe = service.subscribeToStopAction(listener);

        unsubscribe();
        await emitBackgroundEvent(STOP_EVENT);

        expect(listener).not.toHaveBeenCalled();
    });
});
