import {hasHeroTag} from 'core/content';

/** The first items of a build, which no counter replaces. */
export const CORE_ITEM_COUNT = 2;

const MAX_REPLACEMENT_COUNT = 2;
const MAX_ALSO_CONSIDER_COUNT = 2;

/**
 * @typedef {object} CounterItem
 * @property {string} itemId
 * @property {import('core/content').LocalizedText} reason
 * @property {string[]} counteredEnemyIds Sorted by id; empty for an ordinary item.
 */

/** @typedef {CounterItem & {replacedItemId: string | null}} BuildItem */

/** Returns each rule that fits the archetype and an enemy, with its item and those enemies, in application order. */
function findRuleMatches(catalog, archetype, enemyIds) {
    return catalog.pack.counterRules
        .filter((rule) => rule.archetypes.includes(archetype))
        .map((rule, ruleIndex) => ({
            rule,
            ruleIndex,
            item: catalog.itemsById.get(rule.itemId),
            enemyIds: enemyIds.filter((enemyId) => hasHeroTag(catalog, enemyId, rule.enemyTag)),
        }))
        .filter((match) => match.enemyIds.length > 0)
        .sort(
            (first, second) =>
                second.rule.weight - first.rule.weight ||
                second.enemyIds.length - first.enemyIds.length ||
                first.ruleIndex - second.ruleIndex,
        );
}

function areItemsEquivalent(item, otherItem) {
    const sharesPassive = item.uniquePassive !== undefined && item.uniquePassive === otherItem.uniquePassive;

    return item.id === otherItem.id || sharesPassive;
}

function createSlot(item, matches) {
    return {item, answeredMatches: matches.filter((match) => areItemsEquivalent(item, match.item))};
}

// A slot answers every match with an equivalent item, so skipping answered tags also prevents a duplicate item or
// unique passive.
function isTagAnswered(slots, enemyTag) {
    return slots.some((slot) => slot.answeredMatches.some((match) => match.rule.enemyTag === enemyTag));
}

function canReplaceSlot(slots, slotIndex, match) {
    const {item, answeredMatches} = slots[slotIndex];
    const addsSecondBoots =
        match.item.category === 'movement' &&
        slots.some((slot, index) => index !== slotIndex && slot.item.category === 'movement');

    return (
        slotIndex >= CORE_ITEM_COUNT &&
        item.category === match.rule.replacesCategory &&
        answeredMatches.length === 0 &&
        !item.tags.includes('percentPenetration') &&
        !addsSecondBoots
    );
}

function replaceSlots(baseSlots, matches) {
    const slots = [...baseSlots];
    let replacementCount = 0;

    matches.forEach((match) => {
        if (replacementCount === MAX_REPLACEMENT_COUNT || isTagAnswered(slots, match.rule.enemyTag)) {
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
        if (!isTagAnswered([...buildSlots, ...extraSlots], match.rule.enemyTag)) {
            extraSlots.push(createSlot(match.item, matches));
        }
    });

    return extraSlots.slice(0, MAX_ALSO_CONSIDER_COUNT);
}

/** Takes the reason for the highest-weight tag, from the rule that names this very item when there is one. */
function describeCounterItem({item, answeredMatches}) {
    const topRule = answeredMatches[0].rule;
    const exactMatch = answeredMatches.find(({rule}) => rule.enemyTag === topRule.enemyTag && rule.itemId === item.id);

    return {
        itemId: item.id,
        reason: (exactMatch?.rule ?? topRule).reason,
        counteredEnemyIds: Array.from(new Set(answeredMatches.flatMap((match) => match.enemyIds))).sort(),
    };
}

function describeBuildItem(slot, baseItem) {
    if (slot.answeredMatches.length === 0) {
        return {itemId: baseItem.itemId, reason: baseItem.reason, counteredEnemyIds: [], replacedItemId: null};
    }

    return {...describeCounterItem(slot), replacedItemId: slot.item.id === baseItem.itemId ? null : baseItem.itemId};
}

/**
 * Marks the base items that already answer an enemy, then replaces items for the remaining tags.
 *
 * @returns {{items: BuildItem[], alsoConsider: CounterItem[]}}
 */
export function applyCounterRules({catalog, baseBuild, enemyIds}) {
    const matches = findRuleMatches(catalog, baseBuild.archetype, enemyIds);
    const baseSlots = baseBuild.items.map(({itemId}) => createSlot(catalog.itemsById.get(itemId), matches));
    const slots = replaceSlots(baseSlots, matches);

    return {
        items: slots.map((slot, index) => describeBuildItem(slot, baseBuild.items[index])),
        alsoConsider: findAlsoConsiderSlots(slots, matches).map(describeCounterItem),
    };
}
