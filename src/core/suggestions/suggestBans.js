import {listHeroIds} from 'core/draft';
import {createShareLookup, rankFreeHeroes, TIER_SCORES} from './ranking';

/** @import {Catalog, RankBand, TierRow} from 'core/content' */

const WEIGHTS = {banRate: 0.5, tier: 0.3, threat: 0.2};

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
    const getThreatShare = createShareLookup(allyIds, (allyId) => catalog.counterIdsByHeroId.get(allyId));
    // The tier is listed last so that any other term wins a tie for the reason.
    const getTerms = (hero, tierRow) => ({
        banRate: (WEIGHTS.banRate * tierRow.banRate) / 100,
        threat: WEIGHTS.threat * getThreatShare(hero.id),
        tier: WEIGHTS.tier * TIER_SCORES[tierRow.tier],
    });

    return rankFreeHeroes({catalog, draft, rankBand, heroes: catalog.heroes, getTerms}).map((suggestion) => {
        const {counters} = catalog.metaByHeroId.get(suggestion.heroId);

        return {...suggestion, threatenedAllyIds: allyIds.filter((allyId) => counters.includes(allyId))};
    });
}
