import {findPickPlacement, getMyHeroId, listHeroIds, listOpenLanes, listPlayedLanes} from 'core/draft';
import {findReasonType, getShare, intersectIds, rankFreeHeroes, SUGGESTION_COUNT, TIER_SCORES} from './ranking';

/** @import {Catalog, Lane, RankBand, TierRow} from 'core/content' */

const WEIGHTS = {tier: 0.4, counter: 0.3, synergy: 0.2, lane: 0.1};

/**
 * @typedef {object} PickSuggestion
 * @property {string} heroId
 * @property {number} score
 * @property {TierRow} tierRow
 * @property {'tier' | 'counter' | 'synergy' | 'lane'} reasonType The largest weighted term.
 * @property {boolean} isMyHero True for one of my heroes while my slot is empty.
 * @property {string[]} counteredEnemyIds The enemies that this hero counters.
 * @property {string[]} counteringEnemyIds The enemies that counter this hero.
 * @property {string[]} pairedAllyIds
 * @property {Lane | null} filledLane The open lane that a pick would put this hero in, if it plays that lane.
 */

/** Returns the free heroes among `heroes` by pick score, best first. */
export function rankPicks({catalog, draft, rankBand, heroes}) {
    const allyIds = listHeroIds(draft, 'allies');
    const enemyIds = listHeroIds(draft, 'enemies');
    const openLanes = listOpenLanes(draft);

    function getTerms(hero, tierRow) {
        const {counters, synergies} = catalog.metaByHeroId.get(hero.id);

        return {
            tier: WEIGHTS.tier * TIER_SCORES[tierRow.tier],
            counter: WEIGHTS.counter * getShare(enemyIds, counters),
            synergy: WEIGHTS.synergy * getShare(allyIds, synergies),
            lane: hero.lanes.some((lane) => openLanes.includes(lane)) ? WEIGHTS.lane : 0,
        };
    }

    return rankFreeHeroes({catalog, draft, rankBand, heroes, getTerms});
}

/**
 * Returns the five best free heroes to pick.
 *
 * @param {object} options
 * @param {Catalog} options.catalog
 * @param {import('core/draft').DraftState} options.draft
 * @param {RankBand} options.rankBand
 * @param {Lane | null} [options.lane] Keeps only the heroes that play this lane.
 * @param {Map<string, Lane[]>} [options.myHeroes]
 * @param {boolean} [options.isMyHeroesFirst] Lists my heroes before the others while my slot is empty.
 * @returns {PickSuggestion[]}
 */
export function suggestPicks({catalog, draft, rankBand, lane = null, myHeroes = new Map(), isMyHeroesFirst = false}) {
    const allyIds = listHeroIds(draft, 'allies');
    const enemyIds = listHeroIds(draft, 'enemies');
    const isMyHero = (heroId) => getMyHeroId(draft) === null && myHeroes.has(heroId);
    const isListedFirst = ({heroId}) => isMyHeroesFirst && isMyHero(heroId);

    const heroes = catalog.heroes.filter((hero) => lane === null || listPlayedLanes(hero, myHeroes).includes(lane));
    const candidates = rankPicks({catalog, draft, rankBand, heroes});

    return [...candidates.filter(isListedFirst), ...candidates.filter((candidate) => !isListedFirst(candidate))]
        .slice(0, SUGGESTION_COUNT)
        .map(({heroId, score, tierRow, terms}) => ({
            heroId,
            score,
            tierRow,
            reasonType: findReasonType(terms),
            isMyHero: isMyHero(heroId),
            counteredEnemyIds: intersectIds(enemyIds, catalog.metaByHeroId.get(heroId).counters),
            counteringEnemyIds: intersectIds(enemyIds, catalog.counterIdsByHeroId.get(heroId)),
            pairedAllyIds: intersectIds(allyIds, catalog.metaByHeroId.get(heroId).synergies),
            filledLane: findPickPlacement({catalog, draft, heroId, lane, myHeroes})?.filledLane ?? null,
        }));
}
