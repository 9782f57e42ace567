import {createCatalog, isRefreshDue, parsePack} from 'core/content';
import {getDefaultValue} from 'core/storedValues';
import {createTaskQueue} from './createTaskQueue';

const PACK_KEY = 'contentPack';

export const INITIAL_CONTENT_STATE = {
    catalog: null,
    cachedPack: getDefaultValue(PACK_KEY),
    contentCheckedAtMs: getDefaultValue('contentCheckedAtMs'),
    /** The version of a cached pack that caused a render error, or 0. */
    rejectedPackVersion: getDefaultValue('rejectedPackVersion'),
};

export function createContentActions({store, services, repository, bindStoredValue, bundledPack, replaceCatalog}) {
    const storedPack = bindStoredValue({key: PACK_KEY, field: 'cachedPack'});
    const storedCheckTime = bindStoredValue({key: 'contentCheckedAtMs'});
    const storedRejection = bindStoredValue({key: 'rejectedPackVersion'});
    const enqueueRefresh = createTaskQueue();

    /** A rejected pack counts, so that it is not downloaded again. */
    function getLatestPack() {
        const {cachedPack} = store.getState();

        return cachedPack !== null && cachedPack.version > bundledPack.version ? cachedPack : bundledPack;
    }

    function updateCatalog() {
        const {catalog, rejectedPackVersion} = store.getState();
        const latestPack = getLatestPack();
        const pack = latestPack.version === rejectedPackVersion ? bundledPack : latestPack;

        if (catalog === null) {
            store.setState({catalog: createCatalog(pack)});
        } else if (catalog.pack !== pack) {
            replaceCatalog(createCatalog(pack));
        }
    }

    /** Resolves to true after a 304 or a valid pack. Any failure is silent. */
    async function downloadPack() {
        try {
            const packJson = await services.contentClient.fetchPack(getLatestPack().version);
            if (packJson !== null) {
                await cachePack(parsePack(packJson));
                updateCatalog();
            }

            return true;
        } catch {
            return false;
        }
    }

    function cachePack(pack) {
        return storedPack.applyAutomaticChange(() => {
            if (pack.version > getLatestPack().version) {
                store.setState({cachedPack: pack});
            }
        });
    }

    async function refreshIfDue() {
        const nowMs = services.clock.getDeviceTimeMs();
        const isCacheReadable = ['valid', 'missing'].includes(storedPack.getStatus());
        const isDue = !isCacheReadable || isRefreshDue(store.getState().contentCheckedAtMs, nowMs);
        if (!isDue || !(await downloadPack())) {
            return;
        }

        if (storedPack.getStatus() === 'corrupt') {
            // No download has replaced it, and it would keep every later refresh due.
            await repository.removeValue(PACK_KEY).catch(() => {});
        }
        if (await storedPack.synchronize()) {
            await storedCheckTime.applyAutomaticChange(() => store.setState({contentCheckedAtMs: nowMs}));
        }
    }

    return {
        async loadCatalog() {
            await Promise.all([storedPack.synchronize(), storedCheckTime.synchronize(), storedRejection.synchronize()]);
            updateCatalog();
        },

        refreshContent: () => enqueueRefresh(refreshIfDue),

        /** Falls back to the bundled pack after a render error with the downloaded `pack`, until a later version. */
        rejectPack(pack) {
            if (pack !== bundledPack) {
                storedRejection.applyAutomaticChange(() => store.setState({rejectedPackVersion: pack.version}));
                updateCatalog();
            }
        },
    };
}
