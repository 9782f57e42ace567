import {composeBuild} from 'core/build';
import {getAccessStatus} from 'core/overlayAccess';
import {listUsablePreparations} from 'core/preparation';
import {useAppState, useCatalog, useDraftContext} from './storeHooks';

export function useUsablePreparations() {
    const catalog = useCatalog();
    const preparations = useAppState((state) => state.preparations);

    return listUsablePreparations(catalog, preparations);
}

/** Returns the build of the player's hero, or null while that slot is empty. */
export function useMyBuild() {
    const {catalog, draft} = useDraftContext();
    const preparations = useAppState((state) => state.preparations);
    const heroId = draft.allies[draft.myIndex];
    const lane = draft.allyLanes[draft.myIndex];
    const enemyIds = draft.enemies;

    return heroId === null ? null : composeBuild({catalog, heroId, lane, enemyIds, preparations});
}

export function useAccessStatus() {
    return getAccessStatus(useAppState((state) => state.access));
}
