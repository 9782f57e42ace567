import {getSlotHeroId, SLOT_GROUPS} from 'core/draft';

/** @import {DraftState, Slot} from 'core/draft' */

/**
 * Returns true when the picker may undo the latest change, which is any change but a Reset.
 *
 * @param {{draft: DraftState, isReset: boolean}[]} draftHistory
 * @returns {boolean}
 */
export function canUndoEntry(draftHistory) {
    return draftHistory.length > 0 && !draftHistory.at(-1).isReset;
}

/**
 * Describes the Undo that changed `previousDraft` into `draft`, while the picker is on `slot`. The result has the slot
 * to select. Its type is `reverted` when no hero changed, as with a lane or the marker.
 *
 * @param {{previousDraft: DraftState, draft: DraftState, slot: Slot}} options
 * @returns {{type: 'removed' | 'restored' | 'reverted', slot: Slot, heroId: string | null}}
 */
export function findUndoneChange({previousDraft, draft, slot}) {
    const changedSlot = SLOT_GROUPS.flatMap((slotGroup) =>
        draft[slotGroup].map((_, slotIndex) => ({slotGroup, slotIndex})),
    ).find((draftSlot) => getSlotHeroId(previousDraft, draftSlot) !== getSlotHeroId(draft, draftSlot));
    if (changedSlot === undefined) {
        return {type: 'reverted', slot, heroId: null};
    }
    const removedHeroId = getSlotHeroId(previousDraft, changedSlot);

    return removedHeroId === null
        ? {type: 'restored', slot: changedSlot, heroId: getSlotHeroId(draft, changedSlot)}
        : {type: 'removed', slot: changedSlot, heroId: removedHeroId};
}
