import {applyBuyPositions} from './applyBuyPositions';
import {assignCounterSlots, CORE_ITEM_COUNT, isBoots} from './assignCounterSlots';
import {findRuleMatches} from './findRuleMatches';

/**
 * @typedef {object} CounterItem
 * @property {string} itemId
 * @property {import('core/content').LocalizedText} reason
 * @property {string[]} counteredEnemyIds Sorted by id.
 */

/**
 * @typedef {object} BuildItem
 * @property {string} itemId
 * @property {import('core/content').LocalizedText} reason The counter rule's, else the base build's.
 * @property {string[]} counteredEnemyIds Sorted by id; empty for an item that counters no enemy.
 * @property {string | null} replacedItemId
 * @property {boolean} isCore True for an item that no counter replaces or displaces.
 * @property {boolean} isMovedEarlier True when a rule's buyPosition put it ahead of its position in the base build.
 * @property {string | null} blessingId Null except on the boots.
 */

/** Takes the reason for the highest-priority tag, from the rule that names this very item when there is one. */
function describeCounterItem({item, matches}) {
    const topRule = matches[0].rule;
    const exactMatch = matches.find(({rule}) => rule.enemyTag === topRule.enemyTag && rule.itemId === item.id);

    return {
        itemId: item.id,
        reason: (exactMatch?.rule ?? topRule).reason,
        counteredEnemyIds: Array.from(new Set(matches.flatMap((match) => match.enemyIds))).sort(),
    };
}

function describeSlot(slot, baseEntry) {
    if (slot.matches.length === 0) {
        return {itemId: baseEntry.itemId, reason: baseEntry.reason, counteredEnemyIds: [], replacedItemId: null};
    }

    return {...describeCounterItem(slot), replacedItemId: slot.item.id === baseEntry.itemId ? null : baseEntry.itemId};
}

/**
 * Adapts the items of `baseBuild` to the enemies, and attaches `blessingId` to the boots.
 *
 * @returns {{items: BuildItem[], alsoConsider: CounterItem[]}} `items` is in buy order.
 */
export function composeItems({catalog, baseBuild, enemyIds, blessingId}) {
    const matches = findRuleMatches({catalog, archetype: baseBuild.archetype, enemyIds});
    const baseItems = baseBuild.items.map(({itemId}) => catalog.itemsById.get(itemId));
    const {slots, alsoConsiderSlots} = assignCounterSlots(baseItems, matches);

    const items = applyBuyPositions(slots, matches).map((slot, index) => {
        const baseIndex = slots.indexOf(slot);

        return {
            ...describeSlot(slot, baseBuild.items[baseIndex]),
            isCore: index < CORE_ITEM_COUNT,
            isMovedEarlier: index < baseIndex,
            blessingId: isBoots(slot.item) ? blessingId : null,
        };
    });

    return {items, alsoConsider: alsoConsiderSlots.map(describeCounterItem)};
}
