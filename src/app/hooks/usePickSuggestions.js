import {useActions, useAppState, useDraftContext} from 'app/store';
import {isGroupFull, listOfferedLanes} from 'core/draft';
import {suggestPicks} from 'core/suggestions';
import {useLaneFilter} from './useLaneFilter';
import {useMyHeroes} from './useMyHeroes';

/** Returns the pick suggestions with their filter and tap handler. A full team has no suggestions. */
export function usePickSuggestions() {
    const {addPick} = useActions();
    const {catalog, draft, rankBand} = useDraftContext();
    const {laneFilter, setLaneFilter} = useLaneFilter();
    const myHeroes = useMyHeroes();
    const isMyHeroesFirst = useAppState(({settings}) => settings.isMyHeroesFirst);
    const isTeamFull = isGroupFull(draft, 'allies');

    return {
        suggestions: isTeamFull
            ? []
            : suggestPicks({catalog, draft, rankBand, lane: laneFilter, myHeroes, isMyHeroesFirst}),
        isTeamFull,
        laneFilter,
        setLaneFilter,
        offeredLanes: listOfferedLanes(draft, laneFilter),
        pickHero: (heroId) => addPick({heroId, lane: laneFilter}),
    };
}
