import {createContentClient} from 'infra/createContentClient';
import {createStandInServices} from '../standIns/createStandInServices';

/** Simulated time outlives a reload, as the access state that it advanced does. */
export const SKIPPED_TIME_KEY = 'preview/skippedMs';

/** Returns "server", or the scenario of the content stand-in. */
export function getContentSource() {
    return new URLSearchParams(location.search).get('content') ?? 'server';
}

/** @returns {import('core/ports').KeyValueStorage} */
function createBrowserStorage() {
    return {
        getItem: async (key) => localStorage.getItem(key),
        setItem: async (key, value) => localStorage.setItem(key, value),
        removeItem: async (key) => localStorage.removeItem(key),
        getAllKeys: async () => Object.keys(localStorage),
    };
}

export function createPreviewServices() {
    const services = createStandInServices({getRealTimeMs: () => Date.now()});
    const serverUrl = getContentSource() === 'server' ? location.origin : `/stand-in/${getContentSource()}`;
    services.device.locale = navigator.language;
    services.clock.skippedMs = Number(localStorage.getItem(SKIPPED_TIME_KEY));

    return {
        ...services,
        storage: createBrowserStorage(),
        contentClient: createContentClient({serverUrl, requiresHttps: false}),
    };
}
