import path from 'node:path';
import {LANES, PATCH_CHANGES, RANK_BANDS} from 'core/content';
import {createEnumParser, createOptionalParser, createReferenceParser, parsePercentage} from './cellParsers';
import {readTable} from './readTable';

/** The first minute of each range of match lengths in durations.csv. */
export const DURATION_START_MINUTES = [10, 12, 14, 16, 18, 20];

export const DURATION_COLUMNS = DURATION_START_MINUTES.map((minute) => `win_rate_${minute}`);

/** Returns the win rates of a durations.csv row, in the order of DURATION_START_MINUTES. */
export function listDurationWinRates(row) {
    return DURATION_START_MINUTES.map((minute) => row[`winRate${minute}`]);
}

/**
 * Returns the readTable schema of each table that the statistics importer writes, with its `name` and `fileName`.
 * checkStatistics checks the figures' ranges and the row counts.
 *
 * @param {object} curatedTables
 * @param {typeof createReferenceParser} createIdParser
 */
export function listMeasuredSchemas({heroes, emblems, talents, spells}, createIdParser = createReferenceParser) {
    const parseHeroId = createIdParser(heroes, 'heroes.csv');
    const parseTalentId = createOptionalParser(createIdParser(talents, 'talents.csv'));
    const parseSpellId = createIdParser(spells, 'spells.csv');

    const schemas = [
        {
            name: 'rates',
            fileName: 'measured/rates.csv',
            keyColumns: ['hero_id', 'rank_band'],
            columns: {
                hero_id: parseHeroId,
                rank_band: createEnumParser(RANK_BANDS),
                win_rate: parsePercentage,
                pick_rate: parsePercentage,
                ban_rate: parsePercentage,
            },
        },
        {
            name: 'matchups',
            fileName: 'measured/matchups.csv',
            keyColumns: ['hero_id', 'opponent_id'],
            columns: {hero_id: parseHeroId, opponent_id: parseHeroId, win_rate_delta: parsePercentage},
        },
        {
            name: 'synergies',
            fileName: 'measured/synergies.csv',
            keyColumns: ['hero_id', 'ally_id'],
            columns: {hero_id: parseHeroId, ally_id: parseHeroId},
        },
        {
            name: 'durations',
            fileName: 'measured/durations.csv',
            keyColumns: ['hero_id'],
            columns: {
                hero_id: parseHeroId,
                ...Object.fromEntries(DURATION_COLUMNS.map((columnName) => [columnName, parsePercentage])),
            },
        },
        {
            name: 'loadouts',
            fileName: 'measured/loadouts.csv',
            keyColumns: ['hero_id', 'lane'],
            columns: {
                hero_id: parseHeroId,
                lane: createEnumParser(LANES),
                emblem_id: createIdParser(emblems, 'emblems.csv'),
                talent_1: parseTalentId,
                talent_2: parseTalentId,
                talent_3: parseTalentId,
                spell_id: parseSpellId,
                second_spell_id: createOptionalParser(parseSpellId),
            },
        },
        {
            name: 'patchChanges',
            fileName: 'measured/patch-changes.csv',
            keyColumns: ['hero_id'],
            columns: {hero_id: parseHeroId, change: createEnumParser(PATCH_CHANGES)},
        },
    ];

    return schemas.map((schema) => ({...schema, allowsNoRows: true}));
}

/** Returns the rows of each measured table, by its name. */
export function readMeasuredTables(contentDirectory, curatedTables) {
    return Object.fromEntries(
        listMeasuredSchemas(curatedTables).map((schema) => [
            schema.name,
            readTable(path.join(contentDirectory, schema.fileName), schema),
        ]),
    );
}
