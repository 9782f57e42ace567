import {createCatalog, isRefreshDue, parsePack} from 'core/content';

const PACK_KEY = 'contentPack';
const LAST_CHECK_KEY = 'contentCheckedAtMs';

export function createContentActions({store, services, repository, bundledPack, replaceCatalog}) {
    async function downloadNewerPack() {
        const currentVersion = store.getState().catalog.pack.version;
        const packJson = await services.contentClient.fetchPack(currentVersion);
        const pack = packJson === null ? null : parsePack(packJson);

        if (pack !== null && pack.version > currentVersion) {
            replaceCatalog(createCatalog(pack));
            await repository.writeValue(PACK_KEY, pack);
        }
    }

    return {
        async loadCatalog() {
            const cachedPack = await repository.readValueOrNull(PACK_KEY);
            const isCacheNewer = cachedPack !== null && cachedPack.version > bundledPack.version;
            store.setState({catalog: createCatalog(isCacheNewer ? cachedPack : bundledPack)});
        },

        async refreshContent() {
            const nowMs = services.clock.getDeviceTimeMs();
            if (!isRefreshDue(await repository.readValueOrNull(LAST_CHECK_KEY), nowMs)) {
                return;
            }

            try {
                await downloadNewerPack();
                await repository.writeValue(LAST_CHECK_KEY, nowMs);
            } catch {
                // A failed refresh is silent. The last-check time is unchanged, so the next start retries.
            }
        },
    };
}
