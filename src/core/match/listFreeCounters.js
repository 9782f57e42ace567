import {getMatchup, listMatchups} from 'core/content';
import {findPickPlacement, getMyHeroId, indexSlotGroupsByHeroId, listOpenLanes, listPlayedLanes} from 'core/draft';

/** @import {Lane, RankBand} from 'core/content' */
/** @import {DraftContext} from 'core/draft' */
/** @import {MyHeroes} from 'core/myHeroes' */

const MAX_COUNTER_COUNT = 6;

/**
 * @typedef {object} FreeCounter
 * @property {string} heroId
 * @property {number | null} points Positive, or null when the pack has no figure.
 * @property {string} tier
 * @property {boolean} isMyHero True for one of `myHeroes` while the player's slot is empty.
 * @property {Lane | null} filledLane The open lane that picking it fills.
 * @property {Lane | null} takenLane Its first lane, when allies hold every lane that it plays.
 */

function compareCounters(first, second) {
    return (
        Number(second.filledLane !== null) - Number(first.filledLane !== null) ||
        Number(second.isMyHero) - Number(first.isMyHero)
    );
}

/**
 * Returns up to six free heroes that counter `enemyId`. Those that fill a lane come first; within each half, the
 * player's heroes lead, then the largest points.
 *
 * @param {DraftContext & {enemyId: string, rankBand: RankBand, myHeroes?: MyHeroes}} options
 * @returns {FreeCounter[]}
 */
export function listFreeCounters({catalog, draft, enemyId, rankBand, myHeroes = new Map()}) {
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draft);
    const openLanes = listOpenLanes(draft);

    function describeCounter({heroId}) {
        const playedLanes = listPlayedLanes(catalog.heroesById.get(heroId), myHeroes);

        return {
            heroId,
            points: getMatchup(catalog, heroId, enemyId).points,
            tier: catalog.tierRowsByBand[rankBand].get(heroId).tier,
            isMyHero: myHeroes.has(heroId) && getMyHeroId(draft) === null,
            filledLane: findPickPlacement({catalog, draft, heroId, myHeroes})?.filledLane ?? null,
            takenLane: playedLanes.some((lane) => openLanes.includes(lane)) ? null : playedLanes[0],
        };
    }

    return listMatchups(catalog, enemyId, 'weakTo')
        .filter(({heroId}) => !slotGroupsByHeroId.has(heroId))
        .map(describeCounter)
        .sort(compareCounters)
        .slice(0, MAX_COUNTER_COUNT);
}
