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

        services.appLifecycle.enterForeground();
        await flushPromises();

        expect(isHandleVisible()).toBe(true);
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

        services.appLifecycle.enterForeground();
        await flushPromises();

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

describe('an ad', () => {
    beforeEach(() => startApp(25));

    it('is requested once on a double tap', async () => {
        await Promise.all([store.actions.watchAd(), store.actions.watchAd()]);

        expect(services.adGate.requestCount).toBe(1);
    });

    it('counts as failed when the ad gate rejects', async () => {
        jest.spyOn(services.adGate, 'showRewarded').mockRejectedValue(new Error('no fill'));

        await store.actions.watchAd();

        expect(store.getState().toast.type).toBe('adUnavailable');
    });

    it('leads to the explainer when the permission is missing', async () => {
        services.overlay.hasPermission = false;

        await store.actions.watchAd();

        expect(store.getState().overlay.isExplainerVisible).toBe(true);
    });

    it('earns an unlock that a start after a failed read does not overwrite', async () => {
        await store.actions.watchAd();
        services.storage.failsReads = true;
        store = await startStore(services);
        await store.actions.startOverlay();

        services.storage.failsReads = false;
        await store.actions.checkOverlay();

        expect(getStatusType()).toBe('unlocked');
    });
});

describe('an ad without an answer', () => {
    const AD_TIMEOUT_MS = 2 * MINUTE_MS;
    let resolveAd;

    beforeEach(async () => {
        await startApp(25);
        services.adGate.outcome = new Promise((resolve) => {
            resolveAd = resolve;
        });
        store.actions.watchAd();
    });

    async function resolveAdAfterTimeout(outcome) {
        await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);
        resolveAd(outcome);
        await flushPromises();
    }

    it('is pending for two minutes', async () => {
        await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS - 1);

        expect(store.getState().overlay.isAdPending).toBe(true);
    });

    it('is reported as failed after two minutes', async () => {
        await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);

        expect(store.getState().toast.type).toBe('adUnavailable');
    });

    it('allows another ad after two minutes', async () => {
        await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);
        services.adGate.outcome = 'completed';

        await store.actions.watchAd();

        expect(getStatusType()).toBe('unlocked');
    });

    it('starts the overlay when it completes later', async () => {
        await resolveAdAfterTimeout('completed');

        expect(isHandleVisible()).toBe(true);
    });

    it('leaves the overlay locked when it is skipped later', async () => {
        await resolveAdAfterTimeout('skipped');

        expect(getStatusType()).toBe('locked');
    });

    it('leaves a newer ad pending when it fails later', async () => {
        await jest.advanceTimersByTimeAsync(AD_TIMEOUT_MS);
        services.adGate.outcome = new Promise(() => {});
        store.actions.watchAd();

        resolveAd('failed');
        await flushPromises();

        expect(store.getState().overlay.isAdPending).toBe(true);
    });
});
