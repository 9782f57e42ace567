import {TEAM_SLOT_INDEXES, updateSlot} from './draftState';
import {findLaneConflicts, listConflictingSlotIndexes} from './lanes';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {DraftState} from './draftState' */

/** @typedef {{slotIndex: number, lane: Lane}} LaneMove */

function applyMoves(draft, moves) {
    return moves.reduce((movedDraft, {slotIndex, lane}) => updateSlot(movedDraft, 'allyLanes', slotIndex, lane), draft);
}

function listSlotMoves(catalog, draft, slotIndex) {
    if (draft.allies[slotIndex] === null || draft.laneManual[slotIndex]) {
        return [];
    }
    const manualLanes = draft.allyLanes.filter((_, index) => draft.laneManual[index]);

    return catalog.heroesById
        .get(draft.allies[slotIndex])
        .lanes.filter((lane) => lane !== draft.allyLanes[slotIndex] && !manualLanes.includes(lane))
        .map((lane) => ({slotIndex, lane}));
}

/** Lists every combination of at most one move per slot. Combinations that move earlier slots come first. */
function listMoveCombinations(movesBySlot) {
    if (movesBySlot.length === 0) {
        return [[]];
    }
    const laterCombinations = listMoveCombinations(movesBySlot.slice(1));
    const combinationsWithMove = movesBySlot[0].flatMap((move) => laterCombinations.map((moves) => [move, ...moves]));

    return [...combinationsWithMove, ...laterCombinations];
}

/**
 * Returns the fewest moves of automatic lanes that end the most conflicts; ties go to the earlier slot.
 *
 * @param {{catalog: Catalog, draft: DraftState}} options
 * @returns {LaneMove[]} Empty when no reassignment ends a conflict.
 */
export function findLaneFix({catalog, draft}) {
    const movesBySlot = TEAM_SLOT_INDEXES.map((slotIndex) => listSlotMoves(catalog, draft, slotIndex));
    let bestMoves = [];
    let bestConflictCount = findLaneConflicts(draft).length;

    listMoveCombinations(movesBySlot).forEach((moves) => {
        const movedDraft = applyMoves(draft, moves);
        const conflictingIndexes = listConflictingSlotIndexes(movedDraft);
        if (moves.some(({slotIndex}) => conflictingIndexes.includes(slotIndex))) {
            return;
        }

        const conflictCount = findLaneConflicts(movedDraft).length;
        const isShorter = conflictCount === bestConflictCount && moves.length < bestMoves.length;
        if (conflictCount < bestConflictCount || isShorter) {
            bestMoves = moves;
            bestConflictCount = conflictCount;
        }
    });

    return bestMoves;
}

/**
 * Applies the moves of `findLaneFix`. The moved lanes stay automatic.
 *
 * @param {{catalog: Catalog, draft: DraftState}} options
 * @returns {DraftState}
 */
export function applyLaneFix({catalog, draft}) {
    return applyMoves(draft, findLaneFix({catalog, draft}));
}
