import {createAppStore} from 'app/store';
import {getPreparationKey} from 'core/preparation';
import {encodeStoredValue, getDefaultValue} from 'core/storedValues';
import {HOUR_MS} from 'core/time';
import {createStandInServices} from 'dev/standIns/createStandInServices';
import {createDraft, createPack} from './factories';

/** 10:00 local time, so that displayed times are the same in every time zone. */
export const NOW_MS = new Date(2027, 0, 8, 10).getTime();

/** Returns stand-in services whose storage holds the given state. `draft` and `settings` may be partial. */
export function createTestServices({
    draft,
    settings,
    poolHeroIds,
    preparations = [],
    trialAgeHours,
    storedValues,
} = {}) {
    const services = createStandInServices({getRealTimeMs: () => NOW_MS});
    const storeValue = (key, value) => services.storage.entries.set(key, encodeStoredValue(key, value));

    if (draft) {
        storeValue('draft', createDraft(draft));
    }
    if (settings) {
        storeValue('settings', {...getDefaultValue('settings'), ...settings});
    }
    if (poolHeroIds) {
        storeValue('heroPool', poolHeroIds);
    }
    if (trialAgeHours) {
        const firstOverlayUseAt = new Date(NOW_MS - trialAgeHours * HOUR_MS).toISOString();
        storeValue('overlayAccess', {firstOverlayUseAt, unlockedUntil: null, maxSeenAt: null, elapsedRealtimeMs: 0});
    }
    preparations.forEach((preparation) => storeValue(`preparation/${getPreparationKey(preparation)}`, preparation));
    Object.entries(storedValues ?? {}).forEach(([key, value]) => storeValue(key, value));

    return services;
}

/** Starts a store as an entry point does. A second call with the same `services` is a restart of the app. */
export async function startStore(services, bundledPack = createPack()) {
    const store = createAppStore({services, bundledPack});
    await store.actions.startApp();

    return store;
}

export function getPackVersion(store) {
    return store.getState().catalog.pack.version;
}

export function getStoredValue(services, key) {
    return JSON.parse(services.storage.entries.get(key)).value;
}

/** Lets queued storage writes and overlay transitions finish. */
export function flushPromises() {
    return jest.advanceTimersByTimeAsync(0);
}
