import {composeBuild} from 'core/build';
import {getAccessStatus} from 'core/overlayAccess';
import {listUsablePreparations} from 'core/preparation';
import {suggestBans, suggestPicks} from 'core/suggestions';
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

export function usePickSuggestions({lane, isMyHeroesOnly = false}) {
    const draftContext = useDraftContext();
    const preparations = useUsablePreparations();
    const candidateHeroIds = isMyHeroesOnly ? preparations.map(({heroId}) => heroId) : undefined;

    return suggestPicks({...draftContext, lane, candidateHeroIds});
}

export function useBanSuggestions() {
    return suggestBans(useDraftContext());
}

export function useAccessStatus() {
    return getAccessStatus(useAppState((state) => state.access));
}
