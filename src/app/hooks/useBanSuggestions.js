import {useActions, useDraftContext} from 'app/store';
import {isGroupFull} from 'core/draft';
import {suggestBans} from 'core/suggestions';
import {useMyHeroes} from './useMyHeroes';

/** Returns the ban suggestions with their tap handler. There are none once the ban slots are full. */
export function useBanSuggestions() {
    const {addBan} = useActions();
    const {catalog, draft, rankBand} = useDraftContext();
    const myHeroes = useMyHeroes();
    const areBansFull = isGroupFull(draft, 'bans');

    return {
        suggestions: areBansFull ? [] : suggestBans({catalog, draft, rankBand, myHeroes}),
        areBansFull,
        banHero: (heroId) => addBan({heroId}),
    };
}
