import {indexSlotGroupsByHeroId} from 'core/draft';

/** Each tier's value in a score, before the tier weight. */
export const TIER_SCORES = {S: 1, A: 0.8, B: 0.6, C: 0.4, D: 0.2};

/** The length of the pick list and of the ban list. */
export const SUGGESTION_COUNT = 5;

const SCORE_TOLERANCE = 1e-9;

/** Returns the share of `draftedIds` that are in `relatedIds`, or 0 when no hero is drafted. */
export function getShare(draftedIds, relatedIds) {
    return draftedIds.length === 0 ? 0 : intersectIds(draftedIds, relatedIds).length / draftedIds.length;
}

/** Returns the `heroIds` that are in `relatedIds`, in the order of `heroIds`. */
export function intersectIds(heroIds, relatedIds) {
    return heroIds.filter((heroId) => relatedIds.includes(heroId));
}

/** Returns the name of the largest weighted term. Any other term wins a tie with the tier. */
export function findReasonType(terms) {
    const largestTerm = Math.max(...Object.values(terms));

    return Object.keys(terms).find((name) => name !== 'tier' && terms[name] >= largestTerm - SCORE_TOLERANCE) ?? 'tier';
}

function compareCandidates(first, second) {
    if (Math.abs(first.score - second.score) > SCORE_TOLERANCE) {
        return second.score - first.score;
    }
    if (first.tierRow.winRate !== second.tierRow.winRate) {
        return second.tierRow.winRate - first.tierRow.winRate;
    }

    return first.heroId < second.heroId ? -1 : 1;
}

/**
 * Returns the free heroes among `heroes`, best first. A hero's score is the sum of the named, weighted terms that
 * `getTerms(hero, tierRow)` returns.
 */
export function rankFreeHeroes({catalog, draft, rankBand, heroes, getTerms}) {
    const slotGroupsByHeroId = indexSlotGroupsByHeroId(draft);

    return heroes
        .filter((hero) => !slotGroupsByHeroId.has(hero.id))
        .map((hero) => {
            const tierRow = catalog.tierRowsByBand[rankBand].get(hero.id);
            const terms = getTerms(hero, tierRow);

            return {heroId: hero.id, tierRow, terms, score: Object.values(terms).reduce((sum, term) => sum + term)};
        })
        .sort(compareCandidates);
}
