import {hasHeroTag} from 'core/content';

/**
 * @typedef {object} RuleMatch
 * @property {import('core/content').ContentPack['counterRules'][number]} rule
 * @property {import('core/content').ContentPack['items'][number]} item The item that the rule names.
 * @property {string[]} enemyIds The enemies that have the rule's tag.
 */

/**
 * Returns the rules that fit the archetype and an enemy, highest priority first: by weight, then by the number of
 * enemies with the tag, then in pack order.
 *
 * @param {{catalog: import('core/content').Catalog, archetype: string, enemyIds: string[]}} options
 * @returns {RuleMatch[]}
 */
export function findRuleMatches({catalog, archetype, enemyIds}) {
    return catalog.pack.counterRules
        .filter((rule) => rule.archetypes.includes(archetype))
        .map((rule) => ({
            rule,
            item: catalog.itemsById.get(rule.itemId),
            enemyIds: enemyIds.filter((enemyId) => hasHeroTag(catalog, enemyId, rule.enemyTag)),
        }))
        .filter((match) => match.enemyIds.length > 0)
        .sort(
            (first, second) => second.rule.weight - first.rule.weight || second.enemyIds.length - first.enemyIds.length,
        );
}
