import {composeMyBuild} from 'core/match';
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

    return composeMyBuild({catalog, draft, preparations});
}

export function useAccessStatus() {
    return getAccessStatus(useAppState((state) => state.access));
}
