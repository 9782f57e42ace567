import {findEmptySlot, getMyHeroId, getSlotHeroId, isMySlot} from 'core/draft';

/** @import {DraftState, Slot, TeamGroup} from 'core/draft' */

/** The slot indexes that each turn fills. Teams alternate, which gives the order 1-2-2-2-2-1. */
const SLOT_INDEXES_BY_TURN = [[0], [0, 1], [1, 2], [2, 3], [3, 4], [4]];

/**
 * @param {TeamGroup} teamGroup
 * @returns {TeamGroup}
 */
export function getOpposingGroup(teamGroup) {
    return teamGroup === 'allies' ? 'enemies' : 'allies';
}

/**
 * Returns the six turns of the picks, each as the slots that it fills.
 *
 * @param {TeamGroup} firstPickGroup
 * @returns {Slot[][]}
 */
export function listPickTurns(firstPickGroup) {
    return SLOT_INDEXES_BY_TURN.map((slotIndexes, turnIndex) => {
        const slotGroup = turnIndex % 2 === 0 ? firstPickGroup : getOpposingGroup(firstPickGroup);

        return slotIndexes.map((slotIndex) => ({slotGroup, slotIndex}));
    });
}

function isSameSlot(first, second) {
    return first.slotGroup === second.slotGroup && first.slotIndex === second.slotIndex;
}

function listPickSlots(draft) {
    return listPickTurns(draft.firstPickGroup).flat();
}

/** Searches the pick order from `startIndex` to its end, and then the slots before `startIndex`. */
function findEmptyPickSlot(draft, startIndex) {
    const slots = listPickSlots(draft);
    const rotatedSlots = [...slots.slice(startIndex), ...slots.slice(0, startIndex)];

    return rotatedSlots.find((slot) => getSlotHeroId(draft, slot) === null) ?? null;
}

function findEmptyTeamSlot(draft, preferredGroup) {
    return findEmptySlot(draft, preferredGroup) ?? findEmptySlot(draft, getOpposingGroup(preferredGroup));
}

/** Returns the first empty slot of the pick order. `draft.firstPickGroup` must not be null. */
export function findFirstPickSlot(draft) {
    return findEmptyPickSlot(draft, 0);
}

/** Returns the empty slot that the picks have reached. The player's hero is ignored, since it may be entered early. */
export function findCurrentPickSlot(draft) {
    if (draft.firstPickGroup === null) {
        return findEmptyTeamSlot(draft, 'allies');
    }
    const lastFilledIndex = listPickSlots(draft).findLastIndex(
        (slot) => getSlotHeroId(draft, slot) !== null && !isMySlot(draft, slot),
    );

    return findEmptyPickSlot(draft, lastFilledIndex + 1);
}

/** Returns the empty slot that follows `filledSlot`: by the pick order, or in the same team while that is unknown. */
export function findPickSlotAfter(draft, filledSlot) {
    if (draft.firstPickGroup === null) {
        return findEmptyTeamSlot(draft, filledSlot.slotGroup);
    }

    return findEmptyPickSlot(draft, listPickSlots(draft).findIndex((slot) => isSameSlot(slot, filledSlot)) + 1);
}

/** Returns true when the turn of `slot` includes the player's empty slot. Without a pick order, a turn is one slot. */
export function isMyOpenTurn(draft, slot) {
    const turns = draft.firstPickGroup === null ? [[slot]] : listPickTurns(draft.firstPickGroup);
    const turnSlots = turns.find((slots) => slots.some((turnSlot) => isSameSlot(turnSlot, slot)));

    return getMyHeroId(draft) === null && turnSlots.some((turnSlot) => isMySlot(draft, turnSlot));
}
