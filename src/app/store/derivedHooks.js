import {useShallow} from 'zustand/react/shallow';
import {composeBuild} from 'core/build';
import {getMyBuildInputs} from 'core/draft';
import {getAccessStatus} from 'core/overlayAccess';
import {listUsablePreparations} from 'core/preparation';
import {useAppState, useCatalog} from './storeHooks';

export function useUsablePreparations() {
    const catalog = useCatalog();
    const preparations = useAppState((state) => state.preparations);

    return listUsablePreparations(catalog, preparations);
}

/** Returns the build of the player's hero, or null while that slot is empty. */
export function useMyBuild() {
    const catalog = useCatalog();
    const buildInputs = useAppState(useShallow(({draft}) => getMyBuildInputs(draft)));
    const preparations = useAppState((state) => state.preparations);

    return buildInputs.heroId === null ? null : composeBuild({catalog, preparations, ...buildInputs});
}

export function useAccessStatus() {
    return getAccessStatus(useAppState((state) => state.access));
}
