import {RANK_BANDS} from 'core/content';
import {ContentError} from './ContentError';

const PICK_RATE_TOTAL = 100;
const PICK_RATE_TOLERANCE = 5;

// Some sources give the share of matches, which is ten times the share of picks and would distort every tier.
function checkPickRateTotal(rates, rankBand) {
    const bandRates = rates.filter((rate) => rate.rankBand === rankBand);
    const total = bandRates.reduce((sum, rate) => sum + rate.pickRate, 0);

    if (Math.abs(total - PICK_RATE_TOTAL) > PICK_RATE_TOLERANCE) {
        throw new ContentError(
            bandRates[0].location,
            `pick_rate sums to ${total.toFixed(1)} over rank band "${rankBand}"; expected about ${PICK_RATE_TOTAL}`,
        );
    }
}

function checkDistinctHeroes(rows, otherField) {
    const invalidRow = rows.find((row) => row.heroId === row[otherField]);
    if (invalidRow) {
        throw new ContentError(invalidRow.location, `"${invalidRow.heroId}" is paired with itself`);
    }
}

function checkMatchupDirections(matchups) {
    const locationsByPair = new Map();

    matchups.forEach(({heroId, opponentId, location}) => {
        const reverseLocation = locationsByPair.get(`${opponentId}/${heroId}`);
        if (reverseLocation) {
            throw new ContentError(location, `"${heroId}/${opponentId}" contradicts ${reverseLocation}`);
        }
        locationsByPair.set(`${heroId}/${opponentId}`, location);
    });
}

/** Throws a ContentError when rates or hero pairs are inconsistent. Requires a rate in every rank band. */
export function checkStatistics(tables) {
    RANK_BANDS.forEach((rankBand) => checkPickRateTotal(tables.rates, rankBand));
    checkDistinctHeroes(tables.matchups, 'opponentId');
    checkDistinctHeroes([...tables.synergies, ...tables.editorialSynergies], 'allyId');
    checkMatchupDirections(tables.matchups);
}
