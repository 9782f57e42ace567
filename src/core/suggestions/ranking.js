import {indexSlotGroupsByHeroId} from 'core/draft';

export const TIER_SCORES = {S: 1, A: 0.8, B: 0.6, C: 0.4, D: 0.2};

const SUGGESTION_COUNT = 5;
const SCORE_TOLERANCE = 1e-9;

/**
 * Returns a function that gives, for a hero, the share of `draftedIds` whose related heroes include it.
 * Counting from the few drafted heroes avoids a list search for each hero of the roster.
 */
export function createShareLookup(draftedIds, getRelatedIds) {
    const countsByHeroId = new Map();
    draftedIds.forEach((draftedId) => {
        new Set(getRelatedIds(draftedId)).forEach((heroId) => {
            countsByHeroId.set(heroId, (countsByHeroId.get(heroId) ?? 0) + 1);
        });
    });

    return (heroId) => (countsByHeroId.has(heroId) ? countsByHeroId.get(heroId) / draftedIds.length : 0);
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

/** Returns the name of the largest term; on a tie, the one listed first. */
function findLargestTerm(terms) {
    const largestValue = Math.max(...Object.values(terms));

    return Object.keys(terms).find((termName) => terms[termName] >= largestValue - SCORE_TOLERANCE);
}

function addNumbers(sum, value) {
    return sum + value;
}

/**
 * Returns the five free heroes with the highest sum of the weighted terms that `getTerms(hero, tierRow)` names.
 * Keeps only the leaders while scanning, which is cheaper than sorting the roster.
 */
export function rankFreeHeroes({catalog, draft, rankBand, heroes, getTerms}) {
    const usedHeroes = indexSlotGroupsByHeroId(draft);
    const tierRows = catalog.tierRowsByBand[rankBand];
    const leaders = [];

    heroes.forEach((hero) => {
        if (usedHeroes.has(hero.id)) {
            return;
        }
        const tierRow = tierRows.get(hero.id);
        const terms = getTerms(hero, tierRow);
        const candidate = {heroId: hero.id, score: Object.values(terms).reduce(addNumbers), tierRow, terms};

        let rankIndex = leaders.length;
        while (rankIndex > 0 && ranksBefore(candidate, leaders[rankIndex - 1])) {
            rankIndex -= 1;
        }
        if (rankIndex < SUGGESTION_COUNT) {
            leaders.splice(rankIndex, 0, candidate);
            leaders.splice(SUGGESTION_COUNT);
        }
    });

    return leaders.map(({heroId, score, tierRow, terms}) => ({
        heroId,
        score,
        tierRow,
        reasonType: findLargestTerm(terms),
    }));
}
