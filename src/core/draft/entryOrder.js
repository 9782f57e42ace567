import {findEmptySlot, isMySlot} from './draftState';

/** @import {DraftState, Slot} from './draftState' */

/** The slot indexes that each turn fills. Teams alternate, which gives the order 1-2-2-2-2-1. */
const SLOT_INDEXES_BY_TURN = [[0], [0, 1], [1, 2], [2, 3], [3, 4], [4]];

function findNextPickSlot(draft, firstPickGroup) {
    const secondPickGroup = firstPickGroup === 'allies' ? 'enemies' : 'allies';
    const pickOrder = SLOT_INDEXES_BY_TURN.flatMap((slotIndexes, turnIndex) =>
        slotIndexes.map((slotIndex) => ({
            slotGroup: turnIndex % 2 === 0 ? firstPickGroup : secondPickGroup,
            slotIndex,
        })),
    );

    return pickOrder.find(({slotGroup, slotIndex}) => draft[slotGroup][slotIndex] === null) ?? null;
}

/**
 * Returns the slot that the panel's picker advances to after filling `filledSlot`, or null when it returns to the
 * suggestions: the player's own empty slot is next, their hero was entered ahead of the picks, or these are complete.
 *
 * @param {DraftState} draft The draft with `filledSlot` filled.
 * @param {Slot} filledSlot
 * @returns {Slot | null}
 */
export function findNextEntrySlot(draft, filledSlot) {
    if (filledSlot.slotGroup === 'bans' && draft.bans.includes(null)) {
        return findEmptySlot(draft, 'bans');
    }

    if (draft.firstPickGroup === null) {
        return isMySlot(draft, filledSlot) ? null : findEmptySlot(draft, 'allies');
    }
    const nextSlot = findNextPickSlot(draft, draft.firstPickGroup);

    return nextSlot === null || isMySlot(draft, nextSlot) ? null : nextSlot;
}
