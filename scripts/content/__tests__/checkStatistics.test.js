import {RANK_BANDS} from 'core/content';
import {checkStatistics} from '../checkStatistics';
import {DURATION_START_MINUTES} from '../measuredTables';

const HERO_IDS = Array.from({length: 100}, (_, index) => `hero-${index}`);

function createRows(createFields) {
    return HERO_IDS.map((heroId, index) => ({
        heroId,
        location: `row ${index + 2}`,
        ...createFields(HERO_IDS.at(index - 1)),
    }));
}

/** Returns valid tables for 100 heroes, of which `tableName` has only its first `rowCount` rows. */
function createTruncatedTables(tableName, rowCount) {
    const tables = {
        heroes: HERO_IDS.map((id) => ({id, location: `heroes.csv, ${id}`})),
        rates: RANK_BANDS.flatMap((rankBand) => createRows(() => ({rankBand, winRate: 50, pickRate: 1, banRate: 8}))),
        matchups: createRows((opponentId) => ({opponentId, winRateDelta: 2})),
        synergies: createRows((allyId) => ({allyId})),
        durations: createRows(() =>
            Object.fromEntries(DURATION_START_MINUTES.map((minute) => [`winRate${minute}`, 50])),
        ),
        editorialSynergies: [],
    };

    return {...tables, [tableName]: tables[tableName].slice(0, rowCount)};
}

it.each([
    ['matchups', 95],
    ['durations', 95],
    ['synergies', 79],
])('accepts %s with %i rows for 100 heroes', (tableName, rowCount) => {
    expect(() => checkStatistics(createTruncatedTables(tableName, rowCount))).not.toThrow();
});

it.each([
    ['matchups', 10, 'row 11: measured/matchups.csv is incomplete: it has 10 rows, and none for 90 of 100 heroes'],
    ['matchups', 94, 'none for 6 of 100 heroes, such as "hero-94"'],
    ['matchups', 0, 'heroes.csv, hero-0: measured/matchups.csv is incomplete'],
    ['durations', 94, 'measured/durations.csv is incomplete'],
    ['synergies', 78, 'measured/synergies.csv is incomplete'],
])('rejects %s cut to %i rows', (tableName, rowCount, expectedMessage) => {
    expect(() => checkStatistics(createTruncatedTables(tableName, rowCount))).toThrow(expectedMessage);
});
