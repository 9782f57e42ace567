import {getMyHeroId, getMyLane, indexSlotGroupsByHeroId, listHeroIds} from 'core/draft';
import {findReasonType, getShare, intersectIds, rankFreeHeroes, SUGGESTION_COUNT, TIER_SCORES} from './ranking';

/** @import {Lane, RankBand, TierRow} from 'core/content' */
/** @import {DraftContext} from 'core/draft' */

const WEIGHTS = {banRate: 0.5, tier: 0.3, threat: 0.2};

/**
 * @typedef {object} BanSuggestion
 * @property {string} heroId
 * @property {number} score
 * @property {TierRow} tierRow
 * @property {'banRate' | 'tier' | 'threat'} reasonType The largest weighted term.
 * @property {boolean} isMyHero
 * @property {string[]} counteredAllyIds The allies that this hero counters.
 * @property {string[]} counteredMyHeroIds The heroes that this hero counters and that I can still play in this match.
 */

/** Returns the hero in my slot, then my free heroes of my lane. Without a lane, those of every lane count. */
function listMyCandidateIds(draft, myHeroes) {
    const myLane = getMyLane(draft);
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draft);
    const freeHeroIds = Array.from(myHeroes)
        .filter(([heroId, lanes]) => !slotGroupsByHeroId.has(heroId) && (myLane === null || lanes.includes(myLane)))
        .map(([heroId]) => heroId);

    return getMyHeroId(draft) === null ? freeHeroIds : [getMyHeroId(draft), ...freeHeroIds];
}

/**
 * Returns the five best free heroes to ban. `myHeroes` changes no score.
 *
 * @param {DraftContext & {rankBand: RankBand, myHeroes?: Map<string, Lane[]>}} options
 * @returns {BanSuggestion[]}
 */
export function suggestBans({catalog, draft, rankBand, myHeroes = new Map()}) {
    const allyIds = listHeroIds(draft, 'allies');
    const myCandidateIds = listMyCandidateIds(draft, myHeroes);
    const listCounteredIds = (heroId) => catalog.metaByHeroId.get(heroId).counters;
    const getTerms = (hero, tierRow) => ({
        banRate: (WEIGHTS.banRate * tierRow.banRate) / 100,
        tier: WEIGHTS.tier * TIER_SCORES[tierRow.tier],
        threat: WEIGHTS.threat * getShare(allyIds, listCounteredIds(hero.id)),
    });

    return rankFreeHeroes({catalog, draft, rankBand, heroes: catalog.heroes, getTerms})
        .slice(0, SUGGESTION_COUNT)
        .map(({heroId, score, tierRow, terms}) => ({
            heroId,
            score,
            tierRow,
            reasonType: findReasonType(terms),
            isMyHero: myHeroes.has(heroId),
            counteredAllyIds: intersectIds(allyIds, listCounteredIds(heroId)),
            counteredMyHeroIds: intersectIds(myCandidateIds, listCounteredIds(heroId)),
        }));
}
