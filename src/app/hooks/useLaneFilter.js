import {useActions, useAppState} from 'app/store';
import {getDefaultPickLane} from 'core/draft';

/** Returns the lane filter of the pick suggestions, null for all lanes: the player's choice, else the default. */
export function useLaneFilter() {
    const {chooseLaneFilter} = useActions();
    const laneFilter = useAppState(({chosenFilter, draft}) =>
        chosenFilter ? chosenFilter.lane : getDefaultPickLane(draft),
    );

    return {laneFilter, setLaneFilter: (lane) => chooseLaneFilter({lane})};
}
