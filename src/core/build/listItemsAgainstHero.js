import {hasHeroTag} from 'core/content';

const MAX_ITEM_COUNT = 4;

function keepFirstRulePerValue(rules, field) {
    return rules.filter((rule) => rules.find((otherRule) => otherRule[field] === rule[field]) === rule);
}

/**
 * Returns up to four items that counter the hero, for any archetype, by rule weight. Each of the hero's tags gets an
 * item before any tag gets a second one.
 *
 * @param {{catalog: import('core/content').Catalog, heroId: string}} options
 * @returns {{itemId: string, reason: import('core/content').LocalizedText}[]}
 */
export function listItemsAgainstHero({catalog, heroId}) {
    const rules = catalog.pack.counterRules
        .filter((rule) => hasHeroTag(catalog, heroId, rule.enemyTag))
        .sort((first, second) => second.weight - first.weight);
    const candidateItemIds = [...keepFirstRulePerValue(rules, 'enemyTag'), ...rules].map((rule) => rule.itemId);
    const itemIds = Array.from(new Set(candidateItemIds)).slice(0, MAX_ITEM_COUNT);

    return keepFirstRulePerValue(rules, 'itemId')
        .filter((rule) => itemIds.includes(rule.itemId))
        .map(({itemId, reason}) => ({itemId, reason}));
}
