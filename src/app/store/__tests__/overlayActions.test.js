import {getAccessStatus} from 'core/overlayAccess';
import {HOUR_MS, MINUTE_MS} from 'core/time';
import {createTestServices, flushPromises, startStore} from 'test/startStore';

const CHECK_INTERVAL_MS = 10000;

let services;
let store;

const isHandleVisible = () => services.overlay.windows.getState().isHandleVisible;
const getStatusType = () => getAccessStatus(store.getState().access).type;

async function startApp(trialAgeHours) {
    services = createTestServices({trialAgeHours});
    store = await startStore(services);
}

function returnToApp() {
    services.appLifecycle.enterForeground();

    return flushPromises();
}

afterEach(() => jest.clearAllTimers());

describe('starting', () => {
    beforeEach(() => startApp());

    it('begins the trial', async () => {
        await store.actions.startOverlay();

        expect(getStatusType()).toBe('trial');
    });

    it('does not begin the trial when it fails', async () => {
        services.overlay.failsToStart = true;

        await store.actions.startOverlay();

        expect(getStatusType()).toBe('notStarted');
    });

    it('stops the service when it fails', async () => {
        services.overlay.failsToStart = true;

        await store.actions.startOverlay();

        expect(services.foregroundService.notificationTexts).toBeNull();
    });

    it('does nothing in the background', async () => {
        services.appLifecycle.enterBackground();

        await store.actions.startOverlay();

        expect(isHandleVisible()).toBe(false);
    });

    it('completes when the app returns from the background', async () => {
        services.appLifecycle.enterBackground();
        await store.actions.startOverlay();

        await returnToApp();

        expect(isHandleVisible()).toBe(true);
    });

    it('is not repeated by a later return to the app', async () => {
        services.appLifecycle.enterBackground();
        await store.actions.startOverlay();
        await returnToApp();
        await store.actions.stopOverlay();

        await returnToApp();

        expect(isHandleVisible()).toBe(false);
    });

    it('does not follow a visit to the permission settings without a tap on Start', async () => {
        await store.actions.openPermissionSettings();

        await returnToApp();

        expect(isHandleVisible()).toBe(false);
    });

    it('ends in a language that was chosen meanwhile', async () => {
        jest.spyOn(services.foregroundService, 'start').mockImplementation(async () => {
            store.actions.updateSettings({languageOverride: 'id'});
        });

        await store.actions.startOverlay();
        await flushPromises();

        expect(services.overlay.windows.getState().handleLabel).toBe('Buka panel Lanecall');
    });

    it('ends stopped when a stop follows at once', async () => {
        await Promise.all([store.actions.startOverlay(), store.actions.stopOverlay()]);

        expect(isHandleVisible()).toBe(false);
    });

    it('uses the handle position saved before a restart', async () => {
        services.overlay.moveHandle(0.9);
        await flushPromises();
        const startSpy = jest.spyOn(services.overlay, 'start');

        await (await startStore(services)).actions.startOverlay();

        expect(startSpy).toHaveBeenCalledWith({handleY: 0.9, handleLabel: 'Open the Lanecall panel'});
    });
});

describe('running in the background', () => {
    beforeEach(async () => {
        await startApp(23);
        await store.actions.startOverlay();
        services.appLifecycle.enterBackground();
    });

    async function expireAccess() {
        await flushPromises();
        services.clock.skippedMs += HOUR_MS;
        await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);
    }

    it('hides the handle on expiry', async () => {
        await expireAccess();

        expect(isHandleVisible()).toBe(false);
    });

    it('keeps an open panel after expiry', async () => {
        services.overlay.openPanel();

        await expireAccess();

        expect(services.overlay.windows.getState().isPanelOpen).toBe(true);
    });

    it('hides the handle when the panel closes after expiry', async () => {
        services.overlay.openPanel();
        await expireAccess();

        services.overlay.closePanel();
        await flushPromises();

        expect(isHandleVisible()).toBe(false);
    });

    it('stops when the panel opens after expiry', async () => {
        services.clock.skippedMs += HOUR_MS;

        services.overlay.openPanel();
        await flushPromises();

        expect(isHandleVisible()).toBe(false);
    });

    it.each([
        ['the permission is revoked', () => (services.overlay.hasPermission = false)],
        ['the native module fails', () => services.overlay.emit('overlayFailed', 'BadTokenException')],
        ["the notification's Stop is pressed", () => services.foregroundService.pressStopAction()],
    ])('stops the service when %s', async (_, causeStop) => {
        causeStop();
        await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);

        expect(services.foregroundService.notificationTexts).toBeNull();
    });
});

it('reports a start while locked', async () => {
    await startApp(25);

    await store.actions.startOverlay();

    expect(store.getState().toast.type).toBe('overlayLocked');
});

it('reports a phone without the permission settings', async () => {
    await startApp();
    jest.spyOn(services.overlay, 'openPermissionSettings').mockRejectedValue(new Error('No Activity found'));

    await store.actions.openPermissionSettings();

    expect(store.getState().toast.type).toBe('settingsUnavailable');
});

it('writes nothing to storage once stopped', async () => {
    await startApp();
    await store.actions.startOverlay();
    await store.actions.stopOverlay();
    const writeSpy = jest.spyOn(services.storage, 'setItem');

    services.clock.skippedMs += MINUTE_MS;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(writeSpy).not.toHaveBeenCalled();
});

it('counts a day with the phone turned off after a clock rollback', async () => {
    await startApp(1);
    services.clock.deviceOffsetMs = -100 * HOUR_MS;
    await store.actions.checkOverlay();

    services.clock.skippedMs = 24 * HOUR_MS;
    jest.spyOn(services.clock, 'getElapsedRealtimeMs').mockResolvedValue(MINUTE_MS);
    store = await startStore(services);

    expect(getStatusType()).toBe('locked');
});

describe('a change of language', () => {
    beforeEach(async () => {
        await startApp();
        await store.actions.startOverlay();
    });

    function chooseIndonesian() {
        store.actions.updateSettings({languageOverride: 'id'});

        return flushPromises();
    }

    it('translates the notification', async () => {
        await chooseIndonesian();

        expect(services.foregroundService.notificationTexts.title).toBe('Overlay Lanecall aktif');
    });

    it('translates the handle label', async () => {
        await chooseIndonesian();

        expect(services.overlay.windows.getState().handleLabel).toBe('Buka panel Lanecall');
    });

    it("in the phone's settings translates the notification on the return to the app", async () => {
        services.device.locale = 'in-ID';

        await returnToApp();

        expect(services.foregroundService.notificationTexts.title).toBe('Overlay Lanecall aktif');
    });

    it('keeps the overlay running when the notification cannot be updated', async () => {
        jest.spyOn(services.foregroundService, 'updateNotification').mockRejectedValue(new Error('not allowed'));

        await chooseIndonesian();

        expect(store.getState().overlay.runState).toBe('running');
    });

    it('is the only setting that updates the notification', async () => {
        const updateSpy = jest.spyOn(services.foregroundService, 'updateNotification');

        store.actions.updateSettings({rankBand: 'low'});
        await flushPromises();

        expect(updateSpy).not.toHaveBeenCalled();
    });
});
