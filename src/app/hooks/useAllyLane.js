import {useAppState} from 'app/store';
import {listConflictingAllyIds} from 'core/draft';

export function useAllyLane(slotIndex) {
    const lane = useAppState(({draft}) => draft.allyLanes[slotIndex]);
    const isManual = useAppState(({draft}) => draft.laneManual[slotIndex]);
    const hasConflict = useAppState(({draft}) => listConflictingAllyIds(draft, slotIndex).length > 0);

    return {lane, isManual, hasConflict};
}
