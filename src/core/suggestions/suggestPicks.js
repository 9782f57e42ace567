import {listHeroIds, listOpenLanes} from 'core/draft';
import {indexSharesByHeroId, rankFreeHeroes, TIER_SCORES} from './ranking';

/** @import {Catalog, Lane, RankBand, TierRow} from 'core/content' */

const WEIGHTS = {counter: 0.3, synergy: 0.2, lane: 0.1, tier: 0.4};
// In the order of the terms. The tier is last, so that any other term wins a tie for the reason.
const REASON_TYPES = ['counter', 'synergy', 'lane', 'tier'];

/**
 * @typedef {object} PickSuggestion
 * @property {string} heroId
 * @property {number} score
 * @property {TierRow} tierRow
 * @property {'counter' | 'synergy' | 'lane' | 'tier'} reasonType The largest weighted term.
 * @property {string[]} beatenEnemyIds
 * @property {string[]} strongerEnemyIds The enemies that beat this hero.
 * @property {string[]} pairedAllyIds
 * @property {Lane | null} filledLane
 */

/**
 * Returns the five best free heroes to pick.
 *
 * @param {object} options
 * @param {Catalog} options.catalog
 * @param {import('core/draft').DraftState} options.draft
 * @param {RankBand} options.rankBand
 * @param {Lane | null} [options.lane] Keeps only the heroes that play this lane.
 * @param {string[] | null} [options.candidateHeroIds] Keeps only these heroes.
 * @returns {PickSuggestion[]}
 */
export function suggestPicks({catalog, draft, rankBand, lane = null, candidateHeroIds = null}) {
    const allyIds = listHeroIds(draft, 'allies');
    const enemyIds = listHeroIds(draft, 'enemies');
    const openLanes = listOpenLanes(draft);
    const isOpenLane = (heroLane) => openLanes.includes(heroLane);
    const counterShares = indexSharesByHeroId(enemyIds, (enemyId) => catalog.counterIdsByHeroId.get(enemyId));
    const synergyShares = indexSharesByHeroId(allyIds, (allyId) => catalog.metaByHeroId.get(allyId).synergies);

    const candidateIdSet = candidateHeroIds && new Set(candidateHeroIds);
    const heroes = catalog.heroes.filter(
        (hero) => (!lane || hero.lanes.includes(lane)) && (!candidateIdSet || candidateIdSet.has(hero.id)),
    );
    const getTerms = (hero, tierRow) => [
        WEIGHTS.counter * (counterShares.get(hero.id) ?? 0),
        WEIGHTS.synergy * (synergyShares.get(hero.id) ?? 0),
        hero.lanes.some(isOpenLane) ? WEIGHTS.lane : 0,
        WEIGHTS.tier * TIER_SCORES[tierRow.tier],
    ];

    return rankFreeHeroes({catalog, draft, rankBand, heroes, reasonTypes: REASON_TYPES, getTerms}).map((suggestion) => {
        const {counters, synergies} = catalog.metaByHeroId.get(suggestion.heroId);
        const strongerHeroIds = catalog.counterIdsByHeroId.get(suggestion.heroId);
        const playableLanes = lane ? [lane] : catalog.heroesById.get(suggestion.heroId).lanes;

        return {
            ...suggestion,
            beatenEnemyIds: enemyIds.filter((enemyId) => counters.includes(enemyId)),
            strongerEnemyIds: enemyIds.filter((enemyId) => strongerHeroIds.includes(enemyId)),
            pairedAllyIds: allyIds.filter((allyId) => synergies.includes(allyId)),
            filledLane: playableLanes.find(isOpenLane) ?? null,
        };
    });
}
