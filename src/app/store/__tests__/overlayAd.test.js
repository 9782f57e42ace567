import {getAccessStatus} from 'core/overlayAccess';
import {MINUTE_MS} from 'core/time';
import {createTestServices, flushPromises, startStore} from 'test/startStore';

const AD_TIMEOUT_MS = 2 * MINUTE_MS;

let services;
let store;

const isHandleVisible = () => services.overlay.windows.getState().isHandleVisible;
const getStatusType = () => getAccessStatus(store.getState().access).type;

async function startApp(trialAgeHours) {
    services = createTestServices({trialAgeHours});
    store = await startStore(services);
}

afterEach(() => jest.clearAllTimers());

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

describe('an ad that never settles', () => {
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
