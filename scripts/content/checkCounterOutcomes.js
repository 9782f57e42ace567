import {composeBuild} from 'core/build';
import {createCatalog} from 'core/content';
import {ContentError} from './ContentError';
import {listRepresentativeTeams} from './listRepresentativeTeams';

const HEALER_TAG = 'healer';
const MAX_ANTI_HEAL_POSITION = 4;
const PENETRATION_TAGS = ['percentPenetration', 'flatPenetration'];

/** The highest weight replaces first and moves last, so no other rule can remove or delay the anti-heal item. */
function checkHealerRules(counterRules) {
    const healerRules = counterRules.filter((rule) => rule.enemyTag === HEALER_TAG);
    const otherRules = counterRules.filter((rule) => rule.enemyTag !== HEALER_TAG);

    healerRules.forEach(({buyPosition, weight, location}) => {
        if (buyPosition === undefined || buyPosition > MAX_ANTI_HEAL_POSITION) {
            throw new ContentError(
                location,
                `a healer rule requires a buy_position of at most ${MAX_ANTI_HEAL_POSITION}, got "${buyPosition ?? ''}"`,
            );
        }
        const competingRule = otherRules.find((rule) => rule.weight >= weight);
        if (competingRule) {
            throw new ContentError(
                competingRule.location,
                `weight ${competingRule.weight} must be below the healer rule's ${weight} (${location})`,
            );
        }
    });
}

/** Returns a catalog in which each of `enemyTags` is also the id of an enemy that has only that tag. */
function createSimulationCatalog(pack, enemyTags) {
    return {...createCatalog(pack), metaByHeroId: new Map(enemyTags.map((tag) => [tag, {tags: [tag]}]))};
}

function isPenetrationItem(item) {
    return item.category !== 'movement' && item.tags.some((tag) => PENETRATION_TAGS.includes(tag));
}

function findOutcomeError({catalog, buildItems, signatureItemIds, enemyTags}) {
    const items = buildItems.map(({itemId}) => catalog.itemsById.get(itemId));
    const removedItems = buildItems.flatMap(({replacedItemId}) => catalog.itemsById.get(replacedItemId) ?? []);

    const hasBadgedAntiHeal = buildItems.some(
        ({counteredEnemyIds}, index) =>
            items[index].tags.includes('antiHeal') && counteredEnemyIds.includes(HEALER_TAG),
    );
    if (enemyTags.includes(HEALER_TAG) && !hasBadgedAntiHeal) {
        return 'no counter rule gives the build an anti-heal item';
    }

    const removedSignatureItem = removedItems.find((item) => signatureItemIds.includes(item.id));
    if (removedSignatureItem) {
        return `a counter replaces the signature item "${removedSignatureItem.id}"`;
    }

    const removedPenetrationItem = removedItems.find(isPenetrationItem);
    if (removedPenetrationItem && !items.some(isPenetrationItem)) {
        return `a counter replaces the only penetration item "${removedPenetrationItem.id}"`;
    }

    return null;
}

/**
 * Runs the app's own composeBuild on each build against teams that cover every outcome. Throws a ContentError when a
 * result can lack an early anti-heal item against a healer, or has lost its signature item or its only penetration.
 */
export function checkCounterOutcomes(tables, pack) {
    checkHealerRules(tables.counterRules);

    const ruleTags = [...new Set([HEALER_TAG, ...pack.counterRules.map((rule) => rule.enemyTag)])];
    const catalog = createSimulationCatalog(pack, ruleTags);

    tables.builds.forEach(({heroId, lane, location}) => {
        const composeItems = (enemyTags) => composeBuild({catalog, heroId, lane, enemyIds: enemyTags}).items;
        const signatureItemIds = tables.signatureReasons
            .filter((reason) => reason.heroId === heroId)
            .map((reason) => reason.itemId);

        // The representative teams omit a tag that changes nothing, which for a healer can be the fault.
        [[HEALER_TAG], ...listRepresentativeTeams(ruleTags, composeItems)].forEach((enemyTags) => {
            const error = findOutcomeError({catalog, buildItems: composeItems(enemyTags), signatureItemIds, enemyTags});
            if (error) {
                throw new ContentError(location, `against ${enemyTags.join(' + ')}, ${error}`);
            }
        });
    });
}
