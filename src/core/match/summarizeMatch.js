import {composeBuild} from 'core/build';
import {getMatchup} from 'core/content';
import {getMyBuildInputs, getMyHeroId, inferEnemyLanes} from 'core/draft';
import {findMainEnemyThreat, getPhysicalPercent} from 'core/suggestions';
import {compareTeamDurations} from './durations';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {DraftState} from 'core/draft' */

/** Null stands for an unlisted pair. */
const RELATION_ORDER = ['weakTo', 'counters', null];

/**
 * @typedef {object} EnemyMatchup
 * @property {string} heroId
 * @property {Lane} lane The inferred lane.
 * @property {'counters' | 'weakTo' | null} relation Of the player's hero to this enemy; null for an unlisted pair.
 * @property {number | null} points Signed for the player's hero.
 */

/**
 * @typedef {object} LaneOpponentDetails
 * @property {boolean} isInferred False when the player chose this enemy.
 * @property {'physical' | 'magic' | 'mixed'} damageType
 * @property {string[]} counterItemIds The build's items that counter this enemy, with core items last.
 */

/**
 * @typedef {object} Match
 * @property {import('core/build').Build} build
 * @property {EnemyMatchup[]} enemies In slot order.
 * @property {EnemyMatchup[]} matchups The same enemies by relation, each relation's largest points first.
 * @property {boolean} hasPoints False when the pack has no points for the player's hero, as in schema 1.0.0.
 * @property {EnemyMatchup & LaneOpponentDetails} laneOpponent
 * @property {import('./durations').TeamDurations | null} durations
 * @property {number} physicalPercent The physical share of the enemy's damage.
 * @property {string | null} threatTag
 */

function compareMatchups(first, second) {
    return (
        RELATION_ORDER.indexOf(first.relation) - RELATION_ORDER.indexOf(second.relation) ||
        Math.abs(second.points ?? 0) - Math.abs(first.points ?? 0)
    );
}

function listCounterItemIds(build, enemyId) {
    return build.items
        .filter((item) => item.counteredEnemyIds.includes(enemyId))
        .sort((first, second) => Number(first.isCore) - Number(second.isCore))
        .map((item) => item.itemId);
}

function describeLaneOpponent({catalog, draft, build, enemies}) {
    const chosenEnemy = enemies.find(({heroId}) => heroId === draft.laneOpponentId);
    const opponent = chosenEnemy ?? enemies.find(({lane}) => lane === build.lane);

    return {
        ...opponent,
        isInferred: chosenEnemy === undefined,
        damageType: catalog.heroesById.get(opponent.heroId).damageType,
        counterItemIds: listCounterItemIds(build, opponent.heroId),
    };
}

/**
 * Returns true when the draft has the player's hero and five enemies.
 *
 * @param {DraftState} draft
 * @returns {boolean}
 */
export function isMatchReady(draft) {
    return getMyHeroId(draft) !== null && !draft.enemies.includes(null);
}

/**
 * Returns what the player needs during the match, or null unless `isMatchReady(draft)`.
 *
 * @param {{catalog: Catalog, draft: DraftState, preparations?: import('core/preparation').Preparation[]}} options
 * @returns {Match | null}
 */
export function summarizeMatch({catalog, draft, preparations}) {
    if (!isMatchReady(draft)) {
        return null;
    }

    const heroId = getMyHeroId(draft);
    const build = composeBuild({catalog, preparations, ...getMyBuildInputs(draft)});
    const enemyLanes = inferEnemyLanes({catalog, draft});
    const enemies = draft.enemies.map((enemyId, slotIndex) => ({
        heroId: enemyId,
        lane: enemyLanes[slotIndex],
        ...getMatchup(catalog, heroId, enemyId),
    }));

    return {
        build,
        enemies,
        matchups: [...enemies].sort(compareMatchups),
        hasPoints: catalog.metaByHeroId.get(heroId).counterPoints !== undefined,
        laneOpponent: describeLaneOpponent({catalog, draft, build, enemies}),
        durations: compareTeamDurations({catalog, draft}),
        physicalPercent: getPhysicalPercent(catalog, draft.enemies),
        threatTag: findMainEnemyThreat({catalog, draft}),
    };
}
