import path from 'node:path';
import {LANES, PATCH_CHANGES, RANK_BANDS} from 'core/content';
import {createEnumParser, createNumberParser, createOptionalParser, createReferenceParser} from './cellParsers';
import {readTable} from './readTable';

/** The first minute of each range of match lengths in durations.csv. */
export const DURATION_START_MINUTES = [10, 12, 14, 16, 18, 20];

/** Returns the win rates of a durations.csv row, in the order of DURATION_START_MINUTES. */
export function listDurationWinRates(row) {
    return DURATION_START_MINUTES.map((minute) => row[`winRate${minute}`]);
}

/** Reads the tables that the statistics importer writes. */
export function readMeasuredTables(contentDirectory, {heroes, emblems, talents, spells}) {
    const readRows = (fileName, keyColumns, columns) =>
        readTable(path.join(contentDirectory, 'measured', fileName), {columns, keyColumns});
    const parseHeroId = createReferenceParser(heroes, 'heroes.csv');
    const parseTalentId = createOptionalParser(createReferenceParser(talents, 'talents.csv'));
    const parseSpellId = createReferenceParser(spells, 'spells.csv');

    return {
        rates: readRows('rates.csv', ['hero_id', 'rank_band'], {
            hero_id: parseHeroId,
            rank_band: createEnumParser(RANK_BANDS),
            // The minimum rejects a fraction (0.52) entered for a percentage.
            win_rate: createNumberParser(1, 100),
            // The minimum keeps the logarithm in the tier score finite.
            pick_rate: createNumberParser(0.01, 100),
            ban_rate: createNumberParser(0, 100),
        }),
        matchups: readRows('matchups.csv', ['hero_id', 'opponent_id'], {
            hero_id: parseHeroId,
            opponent_id: parseHeroId,
            win_rate_delta: createNumberParser(0, 100),
        }),
        synergies: readRows('synergies.csv', ['hero_id', 'ally_id'], {hero_id: parseHeroId, ally_id: parseHeroId}),
        durations: readRows('durations.csv', ['hero_id'], {
            hero_id: parseHeroId,
            ...Object.fromEntries(
                DURATION_START_MINUTES.map((minute) => [`win_rate_${minute}`, createNumberParser(1, 100)]),
            ),
        }),
        loadouts: readRows('loadouts.csv', ['hero_id', 'lane'], {
            hero_id: parseHeroId,
            lane: createEnumParser(LANES),
            emblem_id: createReferenceParser(emblems, 'emblems.csv'),
            talent_1: parseTalentId,
            talent_2: parseTalentId,
            talent_3: parseTalentId,
            spell_id: parseSpellId,
            second_spell_id: createOptionalParser(parseSpellId),
        }),
        patchChanges: readRows('patch-changes.csv', ['hero_id'], {
            hero_id: parseHeroId,
            change: createEnumParser(PATCH_CHANGES),
        }),
    };
}
