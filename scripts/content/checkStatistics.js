import {RANK_BANDS} from 'core/content';
import {ContentError} from './ContentError';
import {convertToCamelCase} from './convertCase';
import {DURATION_COLUMNS} from './measuredTables';

// Each range is wider than any figure measured so far, and refuses a fraction or a misplaced decimal point.
const RATE_RANGES = {
    win_rate: [30, 70],
    // The minimum also keeps the logarithm in the tier score finite.
    pick_rate: [0.01, 100],
    ban_rate: [0, 100],
};
const MATCHUP_RANGES = {win_rate_delta: [0.2, 15]};
const DURATION_RANGES = Object.fromEntries(DURATION_COLUMNS.map((columnName) => [columnName, [20, 80]]));

const BAND_TOTALS = [
    {columnName: 'pick_rate', range: [95, 105], unit: 'percent of all picks'},
    // From one to ten bans per match.
    {columnName: 'ban_rate', range: [100, 1000], unit: 'percent of matches'},
];

/** The share of the heroes that may lack a row in a table, as a new hero does. More means that it is truncated. */
const MAX_UNLISTED_SHARES = {matchups: 0.05, durations: 0.05, synergies: 0.2};

function isInRange(value, [minimum, maximum]) {
    return value >= minimum && value <= maximum;
}

function checkRanges(rows, rangesByColumn) {
    rows.forEach((row) => {
        Object.entries(rangesByColumn).forEach(([columnName, range]) => {
            const value = row[convertToCamelCase(columnName)];
            if (!isInRange(value, range)) {
                throw new ContentError(
                    row.location,
                    `${columnName} ${value} of "${row.heroId}" is implausible; ` +
                        `expected ${range.join(' to ')}, in percent`,
                );
            }
        });
    });
}

function checkBandTotals(rates, rankBand) {
    const bandRates = rates.filter((rate) => rate.rankBand === rankBand);

    BAND_TOTALS.forEach(({columnName, range, unit}) => {
        const total = bandRates.reduce((sum, rate) => sum + rate[convertToCamelCase(columnName)], 0);
        if (!isInRange(total, range)) {
            throw new ContentError(
                bandRates[0].location,
                `${columnName} sums to ${total.toFixed(1)} over rank band "${rankBand}"; ` +
                    `expected ${range.join(' to ')}, in ${unit}`,
            );
        }
    });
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

function checkHeroCoverage(tables, tableName) {
    const {heroes, [tableName]: rows} = tables;
    // A synergy is a row of both its heroes.
    const listedIds = new Set(rows.flatMap((row) => [row.heroId, row.allyId]));
    const unlistedHeroes = heroes.filter((hero) => !listedIds.has(hero.id));

    if (unlistedHeroes.length > Math.ceil(MAX_UNLISTED_SHARES[tableName] * heroes.length)) {
        throw new ContentError(
            (rows.at(-1) ?? unlistedHeroes[0]).location,
            `measured/${tableName}.csv is incomplete: it has ${rows.length} rows, and none for ` +
                `${unlistedHeroes.length} of ${heroes.length} heroes, such as "${unlistedHeroes[0].id}"`,
        );
    }
}

/**
 * Throws a ContentError when a measured table is implausible, inconsistent or truncated. Requires a rate in every rank
 * band.
 */
export function checkStatistics(tables) {
    checkRanges(tables.rates, RATE_RANGES);
    checkRanges(tables.matchups, MATCHUP_RANGES);
    checkRanges(tables.durations, DURATION_RANGES);
    RANK_BANDS.forEach((rankBand) => checkBandTotals(tables.rates, rankBand));
    checkDistinctHeroes(tables.matchups, 'opponentId');
    checkDistinctHeroes([...tables.synergies, ...tables.editorialSynergies], 'allyId');
    checkMatchupDirections(tables.matchups);
    Object.keys(MAX_UNLISTED_SHARES).forEach((tableName) => checkHeroCoverage(tables, tableName));
}
