import {listHeroIds} from 'core/draft';
import {indexSharesByHeroId, rankFreeHeroes, TIER_SCORES} from './ranking';

/** @import {Catalog, RankBand, TierRow} from 'core/content' */

const WEIGHTS = {banRate: 0.5, threat: 0.2, tier: 0.3};
// In the order of the terms. The tier is last, so that any other term wins a tie for the reason.
const REASON_TYPES = ['banRate', 'threat', 'tier'];

/**
 * @typedef {object} BanSuggestion
 * @property {string} heroId
 * @property {number} score
 * @property {TierRow} tierRow
 * @property {'banRate' | 'threat' | 'tier'} reasonType The largest weighted term.
 * @property {string[]} threatenedAllyIds The allies that this hero beats.
 */

/**
 * Returns the five best free heroes to ban.
 *
 * @param {{catalog: Catalog, draft: import('core/draft').DraftState, rankBand: RankBand}} options
 * @returns {BanSuggestion[]}
 */
export function suggestBans({catalog, draft, rankBand}) {
    const allyIds = listHeroIds(draft, 'allies');
    const threatShares = indexSharesByHeroId(allyIds, (allyId) => catalog.counterIdsByHeroId.get(allyId));
    const getTerms = (hero, tierRow) => [
        (WEIGHTS.banRate * tierRow.banRate) / 100,
        WEIGHTS.threat * (threatShares.get(hero.id) ?? 0),
        WEIGHTS.tier * TIER_SCORES[tierRow.tier],
    ];

    return rankFreeHeroes({catalog, draft, rankBand, heroes: catalog.heroes, reasonTypes: REASON_TYPES, getTerms}).map(
        (suggestion) => {
            const {counters} = catalog.metaByHeroId.get(suggestion.heroId);

            return {...suggestion, threatenedAllyIds: allyIds.filter((allyId) => counters.includes(allyId))};
        },
    );
}
