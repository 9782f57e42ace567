/** @import {RuleMatch} from './findRuleMatches' */

/** The first items of a build, which no counter replaces. */
export const CORE_ITEM_COUNT = 2;

const MAX_REPLACEMENT_COUNT = 2;
const MAX_ALSO_CONSIDER_COUNT = 2;

/**
 * @typedef {object} ItemSlot
 * @property {RuleMatch['item']} item
 * @property {RuleMatch[]} matches The matches that `item` satisfies, highest priority first.
 */

/** Returns true for an item of the movement category, of which a build has exactly one. */
export function isBoots(item) {
    return item.category === 'movement';
}

function areItemsEquivalent(item, otherItem) {
    const sharesPassive = item.uniquePassive !== undefined && item.uniquePassive === otherItem.uniquePassive;

    return item.id === otherItem.id || sharesPassive;
}

function createSlot(item, matches) {
    return {item, matches: matches.filter((match) => areItemsEquivalent(item, match.item))};
}

// A slot holds every match with an equivalent item, so skipping countered tags also prevents a duplicate item or
// unique passive.
function isTagCountered(slots, enemyTag) {
    return slots.some((slot) => slot.matches.some((match) => match.rule.enemyTag === enemyTag));
}

function canReplaceSlot(slots, slotIndex, match) {
    const {item, matches} = slots[slotIndex];
    const addsSecondBoots =
        isBoots(match.item) && slots.some((slot, index) => index !== slotIndex && isBoots(slot.item));

    return (
        slotIndex >= CORE_ITEM_COUNT &&
        item.category === match.rule.replacesCategory &&
        matches.length === 0 &&
        !item.tags.includes('percentPenetration') &&
        !addsSecondBoots
    );
}

function replaceSlots(baseSlots, matches) {
    const replacingMatches = matches.filter((match) => !match.rule.isAdvisory);
    const slots = [...baseSlots];
    let replacementCount = 0;

    replacingMatches.forEach((match) => {
        if (replacementCount === MAX_REPLACEMENT_COUNT || isTagCountered(slots, match.rule.enemyTag)) {
            return;
        }
        const slotIndex = slots.findLastIndex((_, index) => canReplaceSlot(slots, index, match));
        if (slotIndex !== -1) {
            slots[slotIndex] = createSlot(match.item, matches);
            replacementCount += 1;
        }
    });

    return slots;
}

function findAlsoConsiderSlots(buildSlots, matches) {
    const extraSlots = [];

    matches.forEach((match) => {
        if (!isTagCountered([...buildSlots, ...extraSlots], match.rule.enemyTag)) {
            extraSlots.push(createSlot(match.item, matches));
        }
    });

    return extraSlots.slice(0, MAX_ALSO_CONSIDER_COUNT);
}

/**
 * Marks the base items that already counter an enemy, then replaces items for the remaining tags.
 *
 * @param {RuleMatch['item'][]} baseItems
 * @param {RuleMatch[]} matches Highest priority first.
 * @returns {{slots: ItemSlot[], alsoConsiderSlots: ItemSlot[]}} `slots` has the order of `baseItems`.
 */
export function assignCounterSlots(baseItems, matches) {
    const baseSlots = baseItems.map((item) => createSlot(item, matches));
    const slots = replaceSlots(baseSlots, matches);

    return {slots, alsoConsiderSlots: findAlsoConsiderSlots(slots, matches)};
}
