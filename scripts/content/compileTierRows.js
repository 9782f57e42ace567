import {RANK_BANDS} from 'core/content';

// The pick rate is a share of picks and the ban rate a share of matches.
const PICKS_PER_MATCH = 10;

const TIER_CUTOFFS = [
    {tier: 'S', cumulativeShare: 0.1},
    {tier: 'A', cumulativeShare: 0.3},
    {tier: 'B', cumulativeShare: 0.65},
    {tier: 'C', cumulativeShare: 0.88},
    {tier: 'D', cumulativeShare: 1},
];

function computeMean(values) {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function computeZScores(values) {
    const mean = computeMean(values);
    const standardDeviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));

    return values.map((value) => (standardDeviation === 0 ? 0 : (value - mean) / standardDeviation));
}

function computeScores(rates) {
    const winScores = computeZScores(rates.map((rate) => rate.winRate));
    const presenceScores = computeZScores(
        rates.map((rate) => Math.log(PICKS_PER_MATCH * rate.pickRate + rate.banRate)),
    );

    return winScores.map((winScore, index) => (winScore + presenceScores[index]) / 2);
}

function getTier(score, scores) {
    const higherCount = scores.filter((otherScore) => otherScore > score).length;

    return TIER_CUTOFFS.find(({cumulativeShare}) => higherCount < Math.round(cumulativeShare * scores.length)).tier;
}

/** Returns the pack's `tierRows`. A tier ranks a hero within its band by win rate and by presence in drafts. */
export function compileTierRows({rates}) {
    return RANK_BANDS.flatMap((rankBand) => {
        const bandRates = rates.filter((rate) => rate.rankBand === rankBand);
        const scores = computeScores(bandRates);

        return bandRates.map(({heroId, winRate, pickRate, banRate}, index) => ({
            heroId,
            rankBand,
            tier: getTier(scores[index], scores),
            winRate,
            pickRate,
            banRate,
        }));
    });
}
