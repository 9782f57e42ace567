import {useMemo} from 'react';
import {composeBuild} from 'core/build';
import {getAccessStatus} from 'core/overlayAccess';
import {listUsablePreparations} from 'core/preparation';
import {suggestBans, suggestPicks} from 'core/suggestions';
import {useAppState, useCatalog, useDraftContext} from './storeHooks';

export function useUsablePreparations() {
    const catalog = useCatalog();
    const preparations = useAppState((state) => state.preparations);

    return useMemo(() => listUsablePreparations(catalog, preparations), [catalog, preparations]);
}

/** Returns the build of the player's hero, or null while that slot is empty. */
export function useMyBuild() {
    const {catalog, draft} = useDraftContext();
    const preparations = useAppState((state) => state.preparations);
    const heroId = draft.allies[draft.myIndex];
    const lane = draft.allyLanes[draft.myIndex];
    const enemyIds = draft.enemies;

    return useMemo(
        () => (heroId === null ? null : composeBuild({catalog, heroId, lane, enemyIds, preparations})),
        [catalog, heroId, lane, enemyIds, preparations],
    );
}

export function usePickSuggestions({lane, isMyHeroesOnly = false}) {
    const draftContext = useDraftContext();
    const preparations = useUsablePreparations();

    return useMemo(() => {
        if (!isMyHeroesOnly) {
            return suggestPicks({...draftContext, lane});
        }

        return suggestPicks({...draftContext, lane, candidateHeroIds: preparations.map(({heroId}) => heroId)});
    }, [draftContext, lane, isMyHeroesOnly, preparations]);
}

export function useBanSuggestions() {
    const draftContext = useDraftContext();

    return useMemo(() => suggestBans(draftContext), [draftContext]);
}

export function useAccessStatus() {
    return getAccessStatus(useAppState((state) => state.access));
}
