import {composeBuild} from 'core/build';
import {createCounterRule, createTestCatalog} from 'test/factories';

export const HEALER_RULE = {
    enemyTag: 'healer',
    itemId: 'sea-halberd',
    weight: 1,
    reason: {en: 'Cuts healing.', id: 'Potong heal.'},
};
export const PHYSICAL_RULE = {enemyTag: 'physicalBurst', itemId: 'wind-of-nature'};
export const MAGIC_RULE = {enemyTag: 'burstMage', itemId: 'rose-gold-meteor'};

/** Composes the build of `itemIds`, by default BASE_ITEM_IDS, in a pack that has only `rules`. */
export function composeMiyaBuild({rules, enemyIds, itemIds}) {
    const catalog = createTestCatalog({
        counterRules: rules.map(createCounterRule),
        heroes: [
            {id: 'miya', itemIds},
            {id: 'estes', tags: ['healer']},
            {id: 'fanny', tags: ['physicalBurst']},
            {id: 'eudora', tags: ['burstMage']},
            {id: 'kagura', tags: ['burstMage']},
        ],
    });

    return composeBuild({catalog, heroId: 'miya', lane: 'gold', enemyIds});
}

export function getItemIds(items) {
    return items.map((item) => item.itemId);
}
