import {composeBuild} from 'core/build';
import {createCatalog} from 'core/content';
import {ContentError} from './ContentError';

const PENETRATION_TAGS = ['percentPenetration', 'flatPenetration'];

/** Returns every subset of `values`, each before its supersets. */
function listSubsets(values) {
    return values.reduce((subsets, value) => [...subsets, ...subsets.map((subset) => [...subset, value])], [[]]);
}

/** Returns a catalog in which each of `enemyTags` is also the id of an enemy that has only that tag. */
function createSimulationCatalog(pack, enemyTags) {
    const heroMeta = enemyTags.map((tag) => ({heroId: tag, tags: [tag], counters: [], synergies: []}));

    return createCatalog({...pack, heroMeta});
}

function isPenetrationItem(item) {
    return item.category !== 'movement' && item.tags.some((tag) => PENETRATION_TAGS.includes(tag));
}

function findOutcomeError({catalog, build, signatureItemIds, enemyTags}) {
    const slots = composeBuild({catalog, heroId: build.heroId, lane: build.lane, enemyIds: enemyTags}).items;
    const items = slots.map((slot) => catalog.itemsById.get(slot.itemId));
    const removedItems = slots.flatMap((slot) => catalog.itemsById.get(slot.replacedItemId) ?? []);

    const hasBadgedAntiHeal = slots.some(
        (slot, index) => items[index].tags.includes('antiHeal') && slot.counteredEnemyIds.includes('healer'),
    );
    if (enemyTags.includes('healer') && !hasBadgedAntiHeal) {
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
 * Runs the app's own composeBuild on each build against every combination of enemy tags. Throws a ContentError when a
 * result lacks anti-heal against a healer, or has lost its signature item or its only penetration.
 */
export function checkCounterOutcomes(tables, pack) {
    const ruleTags = [...new Set(pack.counterRules.map((rule) => rule.enemyTag))];
    const catalog = createSimulationCatalog(pack, ruleTags);
    const tagCombinations = listSubsets(ruleTags);

    tables.builds.forEach((build) => {
        const signatureItemIds = tables.signatureReasons
            .filter((reason) => reason.heroId === build.heroId)
            .map((reason) => reason.itemId);

        tagCombinations.forEach((enemyTags) => {
            const error = findOutcomeError({catalog, build, signatureItemIds, enemyTags});
            if (error) {
                throw new ContentError(build.location, `against ${enemyTags.join(' + ')}, ${error}`);
            }
        });
    });
}
