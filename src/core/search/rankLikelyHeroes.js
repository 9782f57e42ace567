import {LANES} from 'core/content';
import {indexSlotGroupsByHeroId, inferEnemyLanes, isMySlot, listOpenLanes} from 'core/draft';

/** @import {Catalog, Hero, Lane, RankBand} from 'core/content' */
/** @import {DraftState, SlotGroup} from 'core/draft' */

/** Scales the likelihood of a hero whose lanes the team already has. */
const COVERED_LANE_FACTOR = 0.1;
const MIN_UNBANNED_SHARE = 0.01;
const PRIORITIES = {myHeroInLane: 2, myHero: 1, otherHero: 0};

/**
 * Returns the lanes that a slot's hero is expected to play: the slot's own lane, or those its team lacks.
 *
 * @param {{catalog: Catalog, draft: DraftState, slotGroup: SlotGroup, slotIndex?: number}} options
 * @returns {Lane[]} Empty for a ban.
 */
export function listNeededLanes({catalog, draft, slotGroup, slotIndex}) {
    if (slotGroup === 'bans') {
        return [];
    }
    if (slotGroup === 'enemies') {
        const enemyLanes = inferEnemyLanes({catalog, draft});

        return LANES.filter((lane) => !enemyLanes.includes(lane));
    }
    const slotLane = draft.allyLanes[slotIndex];

    return slotLane ? [slotLane] : listOpenLanes(draft);
}

/**
 * Returns the free heroes, likeliest first: by ban rate for a ban, and by pick rate when not banned for a pick. For my
 * slot, `myHeroes` lead, those of a needed lane first.
 *
 * @param {object} options
 * @param {Catalog} options.catalog
 * @param {DraftState} options.draft
 * @param {RankBand} options.rankBand
 * @param {SlotGroup} options.slotGroup
 * @param {number} [options.slotIndex]
 * @param {Map<string, Lane[]>} [options.myHeroes]
 * @returns {Hero[]}
 */
export function rankLikelyHeroes({catalog, draft, rankBand, slotGroup, slotIndex, myHeroes = new Map()}) {
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draft);
    const neededLanes = listNeededLanes({catalog, draft, slotGroup, slotIndex});
    const areMyHeroesFirst = isMySlot(draft, {slotGroup, slotIndex});
    const hasNeededLane = (lanes) => lanes.some((lane) => neededLanes.includes(lane));

    function getPriority(hero) {
        if (!areMyHeroesFirst || !myHeroes.has(hero.id)) {
            return PRIORITIES.otherHero;
        }

        return hasNeededLane(myHeroes.get(hero.id)) ? PRIORITIES.myHeroInLane : PRIORITIES.myHero;
    }

    function getLikelihood(hero) {
        const {pickRate, banRate} = catalog.tierRowsByBand[rankBand].get(hero.id);
        if (slotGroup === 'bans') {
            return banRate;
        }
        const laneFactor = hasNeededLane(hero.lanes) ? 1 : COVERED_LANE_FACTOR;

        return (laneFactor * pickRate) / Math.max(1 - banRate / 100, MIN_UNBANNED_SHARE);
    }

    return catalog.heroes
        .filter((hero) => !slotGroupsByHeroId.has(hero.id))
        .map((hero) => ({hero, priority: getPriority(hero), likelihood: getLikelihood(hero)}))
        .sort((first, second) => second.priority - first.priority || second.likelihood - first.likelihood)
        .map(({hero}) => hero);
}
