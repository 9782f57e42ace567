import {indexSlotGroupsByHeroId} from 'core/draft';

export const TIER_SCORES = {S: 1, A: 0.8, B: 0.6, C: 0.4, D: 0.2};

const SUGGESTION_COUNT = 5;
const SCORE_TOLERANCE = 1e-9;

/**
 * Maps a hero to the share of `draftedIds` whose related heroes include it; a hero that is absent has a share of 0.
 * Counting from the few drafted heroes avoids a list search for each hero of the roster.
 */
export function indexSharesByHeroId(draftedIds, getRelatedIds) {
    const sharesByHeroId = new Map();
    draftedIds.forEach((draftedId) => {
        new Set(getRelatedIds(draftedId)).forEach((heroId) => {
            sharesByHeroId.set(heroId, (sharesByHeroId.get(heroId) ?? 0) + 1 / draftedIds.length);
        });
    });

    return sharesByHeroId;
}

function ranksBefore(candidate, other) {
    if (Math.abs(candidate.score - other.score) > SCORE_TOLERANCE) {
        return candidate.score > other.score;
    }
    if (candidate.tierRow.winRate !== other.tierRow.winRate) {
        return candidate.tierRow.winRate > other.tierRow.winRate;
    }

    return candidate.heroId < other.heroId;
}

/** On a tie, returns the first index. */
function findLargestTermIndex(terms) {
    return terms.findIndex((term) => term >= Math.max(...terms) - SCORE_TOLERANCE);
}

function addNumbers(sum, value) {
    return sum + value;
}

/**
 * Returns the five free heroes with the highest sum of the weighted terms that `getTerms(hero, tierRow)` lists.
 * `reasonTypes` names those terms, in the same order.
 * Keeps only the top five while scanning, which is cheaper than sorting the roster.
 */
export function rankFreeHeroes({catalog, draft, rankBand, heroes, reasonTypes, getTerms}) {
    const usedHeroes = indexSlotGroupsByHeroId(draft);
    const tierRows = catalog.tierRowsByBand[rankBand];
    const topCandidates = [];
    let qualifyingScore = 0;

    heroes.forEach((hero) => {
        const tierRow = tierRows.get(hero.id);
        const terms = getTerms(hero, tierRow);
        const score = terms.reduce(addNumbers);
        if (score < qualifyingScore - SCORE_TOLERANCE || usedHeroes.has(hero.id)) {
            return;
        }

        const candidate = {heroId: hero.id, score, tierRow, terms};
        const rankIndex = topCandidates.findLastIndex((other) => ranksBefore(other, candidate)) + 1;
        topCandidates.splice(rankIndex, 0, candidate);
        topCandidates.splice(SUGGESTION_COUNT);
        qualifyingScore = topCandidates[SUGGESTION_COUNT - 1]?.score ?? 0;
    });

    return topCandidates.map(({heroId, score, tierRow, terms}) => ({
        heroId,
        score,
        tierRow,
        reasonType: reasonTypes[findLargestTermIndex(terms)],
    }));
}
