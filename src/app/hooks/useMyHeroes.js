import {useAppState, useCatalog} from 'app/store';
import {indexMyHeroes} from 'core/myHeroes';

/** @returns {import('core/myHeroes').MyHeroes} */
export function useMyHeroes() {
    const catalog = useCatalog();
    const poolHeroIds = useAppState((state) => state.poolHeroIds);
    const preparations = useAppState((state) => state.preparations);

    return indexMyHeroes({catalog, poolHeroIds, preparations});
}
