import {countPicks, findEmptySlot, getSlotHeroId, isMySlot, listHeroIds} from 'core/draft';
import {findCurrentPickSlot, findFirstPickSlot, findPickSlotAfter, isMyOpenTurn} from './pickOrder';

/** @import {DraftState, Slot, SlotGroup} from 'core/draft' */

/**
 * What the panel's picker does after a tap.
 *
 * @typedef {object} EntryStep
 * @property {Slot | null} slot The slot to fill next, or null to return to the suggestions.
 * @property {boolean} endsBans True when the caller must set the draft's `areBansEnded`.
 * @property {boolean} asksFirstPick True when the picker asks for the first-pick team before it shows `slot`.
 */

/** Each team bans at least three heroes, and both teams may ban the same ones. */
const MIN_LOBBY_BAN_COUNT = 3;

function createStep(slot) {
    return {slot, endsBans: false, asksFirstPick: false};
}

/** The first step out of the bans ends them, and asks for an unknown first-pick team. */
function createStepAfterBans(draft, slot) {
    const endsBans = !draft.areBansEnded;

    return {slot, endsBans, asksFirstPick: endsBans && draft.firstPickGroup === null && slot !== null};
}

/** Returns to the suggestions where `step` would advance into the player's turn. The question comes first. */
function stopAtMyTurn(draft, step) {
    const isMyTurn = step.slot !== null && !step.asksFirstPick && isMyOpenTurn(draft, step.slot);

    return isMyTurn ? {...step, slot: null} : step;
}

function advanceToPicks(draft) {
    return stopAtMyTurn(draft, createStepAfterBans(draft, findCurrentPickSlot(draft)));
}

function advanceThroughBans(draft) {
    const banSlot = findEmptySlot(draft, 'bans');

    return banSlot === null ? advanceToPicks(draft) : createStep(banSlot);
}

/** The player's hero may be entered at any time, so the picker resumes wherever the lobby is. */
function advanceFromMyHero(draft) {
    const isOpeningPick =
        draft.firstPickGroup === 'allies' &&
        draft.myIndex === 0 &&
        listHeroIds(draft, 'bans').length >= MIN_LOBBY_BAN_COUNT;
    const havePicksStarted = draft.areBansEnded || countPicks(draft) > 1 || isOpeningPick;

    return havePicksStarted ? advanceToPicks(draft) : advanceThroughBans(draft);
}

function advanceFromPick(draft, filledSlot) {
    // In a paired turn the player's partner may pick first, from either of its slots.
    const nextSlot = isMyOpenTurn(draft, filledSlot) ? null : findPickSlotAfter(draft, filledSlot);
    const hasBans = listHeroIds(draft, 'bans').length > 0;

    return stopAtMyTurn(draft, hasBans ? createStepAfterBans(draft, nextSlot) : createStep(nextSlot));
}

/**
 * Returns the step after a hero was entered in `slot`, which changed `previousDraft` into `draft`.
 *
 * @param {{previousDraft: DraftState, draft: DraftState, slot: Slot}} options
 * @returns {EntryStep}
 */
export function getStepAfterHero({previousDraft, draft, slot}) {
    if (getSlotHeroId(previousDraft, slot) !== null) {
        return createStep(null);
    }
    if (slot.slotGroup === 'bans') {
        return advanceThroughBans(draft);
    }

    return isMySlot(draft, slot) ? advanceFromMyHero(draft) : advanceFromPick(draft, slot);
}

/**
 * Returns the step after a tap on the tab of `slotGroup`, while the picker is on `slot`. The tapped group always
 * wins; a tap on Ally that leads from the bans into the player's turn shows the suggestions.
 *
 * @param {{draft: DraftState, slot: Slot, slotGroup: SlotGroup}} options
 * @returns {EntryStep}
 */
export function getStepAfterGroup({draft, slot, slotGroup}) {
    const groupSlot = findEmptySlot(draft, slotGroup) ?? slot;
    if (slot.slotGroup !== 'bans' || groupSlot.slotGroup === 'bans') {
        return createStep(groupSlot);
    }
    const step = createStepAfterBans(draft, groupSlot);
    const isGroupDue = draft.firstPickGroup !== null && findCurrentPickSlot(draft).slotGroup === slotGroup;

    return isGroupDue ? stopAtMyTurn(draft, step) : step;
}

/**
 * Returns the step after the player stated `draft.firstPickGroup`, while the picker is on `slot`. The picker stays
 * where it is during the bans, and when the team is still unknown.
 *
 * @param {{draft: DraftState, slot: Slot}} options
 * @returns {EntryStep}
 */
export function getStepAfterFirstPick({draft, slot}) {
    if (draft.firstPickGroup === null || slot.slotGroup === 'bans') {
        return createStep(slot);
    }

    return stopAtMyTurn(draft, createStep(findFirstPickSlot(draft) ?? slot));
}
