import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {RANK_BANDS} from 'core/content';
import {CURATED_TABLES} from './curatedFixture';

const FIXTURE_TABLES = {
    ...CURATED_TABLES,
    'pack.csv': `version,published_at,statistics_date,game_patch,jungle_spell_id,default_spell_id
        7,2027-01-08,2026-12-30,1.0.0,retribution,flicker`,
    'measured/rates.csv': [
        'hero_id,rank_band,win_rate,pick_rate,ban_rate',
        ...RANK_BANDS.flatMap((rankBand) => [`archer,${rankBand},52.5,60,80`, `priest,${rankBand},47.5,40,55`]),
    ].join('\n'),
    'measured/matchups.csv': 'hero_id,opponent_id,win_rate_delta\narcher,priest,2.5',
    'measured/synergies.csv': 'hero_id,ally_id\narcher,priest',
    'measured/durations.csv': `hero_id,win_rate_10,win_rate_12,win_rate_14,win_rate_16,win_rate_18,win_rate_20
        archer,44.5,47,50,52,53,54`,
    'measured/loadouts.csv': `hero_id,lane,emblem_id,talent_1,talent_2,talent_3,spell_id,second_spell_id
        archer,gold,common,swift,weapon-master,war-cry,flicker,purify
        priest,jungle,common,,,,retribution,`,
    'measured/patch-changes.csv': 'hero_id,change\narcher,buffed',
};

/** Writes valid tables for two heroes to a new temporary directory, and returns its path. */
export function createContentDirectory() {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lanecall-content-'));
    fs.mkdirSync(path.join(directory, 'measured'));
    Object.entries(FIXTURE_TABLES).forEach(([fileName, text]) => {
        fs.writeFileSync(path.join(directory, fileName), text.replace(/^ +/gm, ''));
    });

    return directory;
}

/** Replaces the first occurrence of `searchText` in a table. */
export function editTable(directory, fileName, searchText, replacementText) {
    const filePath = path.join(directory, fileName);
    const text = fs.readFileSync(filePath, 'utf8');
    const editedText = text.replace(searchText, replacementText);
    if (editedText === text) {
        throw new Error(`edit ${fileName}: ${searchText} was not found`);
    }
    fs.writeFileSync(filePath, editedText);
}

export function removeContentDirectory(directory) {
    fs.rmSync(directory, {recursive: true});
}
