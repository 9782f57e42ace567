/** @import {ItemSlot} from './assignCounterSlots' */
/** @import {RuleMatch} from './findRuleMatches' */

function listBuyPositions(slot) {
    return slot.matches.flatMap((match) => match.rule.buyPosition ?? []);
}

function moveSlotEarlier(slots, slot) {
    const targetIndex = Math.min(...listBuyPositions(slot)) - 1;
    if (slots.indexOf(slot) <= targetIndex) {
        return slots;
    }
    const otherSlots = slots.filter((otherSlot) => otherSlot !== slot);

    return [...otherSlots.slice(0, targetIndex), slot, ...otherSlots.slice(targetIndex)];
}

/**
 * Returns `slots` in buy order. The slot of the highest-priority match moves last, so no other move displaces it.
 *
 * @param {ItemSlot[]} slots
 * @param {RuleMatch[]} matches Highest priority first.
 * @returns {ItemSlot[]}
 */
export function applyBuyPositions(slots, matches) {
    const getTopMatchIndex = (slot) => matches.indexOf(slot.matches[0]);

    return slots
        .filter((slot) => listBuyPositions(slot).length > 0)
        .sort((first, second) => getTopMatchIndex(second) - getTopMatchIndex(first))
        .reduce(moveSlotEarlier, slots);
}
