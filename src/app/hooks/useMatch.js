import {useAppState, useCatalog, useDraft} from 'app/store';
import {summarizeMatch} from 'core/match';

/** @returns {import('core/match').Match | null} */
export function useMatch() {
    const catalog = useCatalog();
    const draft = useDraft();
    const preparations = useAppState((state) => state.preparations);

    return summarizeMatch({catalog, draft, preparations});
}
