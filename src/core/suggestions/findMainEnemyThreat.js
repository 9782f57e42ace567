import {hasHeroTag} from 'core/content';
import {listHeroIds} from 'core/draft';

/** In priority order. One healer is a threat; any other tag needs two enemies to characterize the team. */
const MIN_ENEMY_COUNT_BY_TAG = {
    healer: 1,
    crowdControl: 2,
    burstMage: 2,
    physicalBurst: 2,
    sustainedMagic: 2,
    selfHealer: 2,
    shielder: 2,
    highHp: 2,
    attackSpeed: 2,
};

/**
 * Returns the hero tag that best characterizes the enemy team, or null.
 *
 * @param {{catalog: import('core/content').Catalog, draft: import('core/draft').DraftState}} options
 * @returns {string | null}
 */
export function findMainEnemyThreat({catalog, draft}) {
    const enemyIds = listHeroIds(draft, 'enemies');
    const countEnemies = (tag) => enemyIds.filter((enemyId) => hasHeroTag(catalog, enemyId, tag)).length;

    return Object.keys(MIN_ENEMY_COUNT_BY_TAG).find((tag) => countEnemies(tag) >= MIN_ENEMY_COUNT_BY_TAG[tag]) ?? null;
}
