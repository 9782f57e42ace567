import fs from 'node:fs';
import path from 'node:path';
import {compilePack} from '../compilePack';
import {readContentTables} from '../readContentTables';
import {createContentDirectory, editTable, removeContentDirectory} from './contentFixture';

/** By file name: the expected message, the text to replace, and its replacement. */
const INVALID_EDITS = {
    'pack.csv': [
        ['row 2: statistics_date 2027-01-09 is after published_at 2027-01-08', '2026-12-30', '2027-01-09'],
        ['row 2: default_spell_id "retribution" equals jungle_spell_id', 'flicker', 'retribution'],
        ['row 2: column "game_patch": expected a patch such as 2.2.38a', '1.0.0', '2.2.2038'],
        ['row 2: column "game_patch": expected a patch such as 2.2.38a, got "2.02.38"', '1.0.0', '2.02.38'],
        ['row 3: expected only one row', '\n7', '\n6,2027-01-01,2026-12-01,1.0.0,retribution,flicker\n7'],
    ],
    'heroes.csv': [
        ['row 2: column "name": expected a value, got the spreadsheet error', 'Archer', '#N/A'],
        ['row 2: builds.csv has no row for "archer" in lane "mid"', 'gold', 'gold|mid'],
        ['row 3: tag "crit" excludes damage type "magic"', 'healer', 'crit'],
    ],
    'talents.csv': [['row 2: column "tier": expected an integer from 1 to 3', 'Swift,1', 'Swift,4']],
    'recipes.csv': [
        ['row 2: column "component_ids": expected an id from components.csv, got "wood"', 'iron', 'wood'],
        ['row 2: price 100 must exceed the 100 that its components cost', '700', '100'],
    ],
    'components.csv': [['row 3: price 300 must exceed the 300 that its components cost', 'iron|iron', 'steel']],
    'item-reasons.csv': [['row 3: "boots/ranged" is already defined', 'boots,,', 'boots,melee|ranged,']],
    'signature-reasons.csv': [['row 3: no build of "priest" has "bow"', 'priest,', 'priest,bow,A.,B.\npriest,']],
    'editorial-synergies.csv': [['row 2: "archer" is paired with itself', 'priest', 'archer']],
    'measured/rates.csv': [
        ['row 2: win_rate 5.25 of "archer" is implausible; expected 30 to 70', '52.5', '5.25'],
        ['row 2: win_rate 100 of "archer" is implausible', '52.5', '100'],
        ['row 2: pick_rate 0 of "archer" is implausible', ',60,', ',0,'],
        ['row 2: ban_rate 101 of "archer" is implausible', ',80', ',101'],
        ['row 2: pick_rate sums to 46.0 over rank band "low"', ',60,', ',6,'],
        ['row 2: pick_rate sums to 106.0 over rank band "low"', ',60,', ',66,'],
        ['row 2: ban_rate sums to 1.4 over rank band "low"; expected 100 to 1000', /,(80|55)$/gm, ',0.$1'],
    ],
    'measured/matchups.csv': [
        ['row 2: win_rate_delta 0.09 of "archer" is implausible; expected 0.2 to 15', '2.5', '0.088'],
        ['row 2: win_rate_delta 52.5 of "archer" is implausible', '2.5', '52.5'],
        ['row 2: "archer" is paired with itself', 'priest', 'archer'],
        ['row 3: "priest/archer" contradicts', '2.5', '2.5\npriest,archer,1'],
    ],
    'measured/synergies.csv': [['row 2: "archer" is paired with itself', 'priest', 'archer']],
    'measured/durations.csv': [['row 2: win_rate_20 0.54 of "archer" is implausible', ',54', ',0.54']],
    'measured/loadouts.csv': [
        ['row 2: spell "retribution" requires lane "jungle", got "gold"', 'flicker', 'retribution'],
        ['row 2: spell "retribution" requires lane "jungle"', 'purify', 'retribution'],
        ['row 3: lane "jungle" requires spell "retribution", got "flicker"', 'retribution', 'flicker'],
        ['row 2: second_spell_id repeats spell_id "flicker"', 'purify', 'flicker'],
        ['row 2: expected 3 talents or none, got 2', 'swift', ''],
        ['row 2: "thrill" belongs in column "talent_1"', 'war-cry', 'thrill'],
        ['row 3: builds.csv has no row for "archer" in lane "mid"', 'purify', 'purify\narcher,mid,common,,,,flicker'],
    ],
};

let directory;

beforeEach(() => {
    directory = createContentDirectory();
});

afterEach(() => removeContentDirectory(directory));

function compileFixture() {
    return compilePack(readContentTables(directory));
}

describe.each(Object.keys(INVALID_EDITS))('%s', (fileName) => {
    it.each(INVALID_EDITS[fileName])('is rejected with: %s', (expectedMessage, searchText, replacementText) => {
        editTable(directory, fileName, searchText, replacementText);

        expect(compileFixture).toThrow(`${fileName}, ${expectedMessage}`);
    });
});

it.each([
    [
        'heroes.csv, row 3: measured/rates.csv has no row for "priest" in rank band "top"',
        'measured/rates.csv',
        /priest,top.*/,
    ],
    [
        'builds.csv, row 3: measured/loadouts.csv has no row for "priest" in lane "jungle"',
        'measured/loadouts.csv',
        /priest.*/,
    ],
    ['items.csv, row 4: recipes.csv has no row for "bow"', 'recipes.csv', /bow.*/],
])('reports a missing row as: %s', (expectedMessage, fileName, rowPattern) => {
    editTable(directory, fileName, rowPattern, '');

    expect(compileFixture).toThrow(expectedMessage);
});

it.each([
    ['heroes.csv', 'Priest', 'ARCHER'],
    ['items.csv', 'Mana Boots', 'Boots'],
    ['components.csv', 'Steel', 'Iron'],
    ['emblems.csv', 'Tank', 'Common'],
    ['talents.csv', 'Thrill', 'Swift'],
    ['spells.csv', 'Purify', 'Flicker'],
])('rejects a repeated name in %s', (fileName, name, repeatedName) => {
    editTable(directory, fileName, name, repeatedName);

    expect(compileFixture).toThrow(`${fileName}, row 3: name "${repeatedName}" is already used in`);
});

describe('tables of release 1.0.0', () => {
    it('get the upgrade step for a table that has moved', () => {
        fs.renameSync(path.join(directory, 'measured/rates.csv'), path.join(directory, 'rates.csv'));

        expect(compileFixture).toThrow(
            "rates.csv: is a table of release 1.0.0. To upgrade, copy this release's content/",
        );
    });

    it('get the upgrade step for a column that has moved', () => {
        editTable(directory, 'builds.csv', 'item_6', 'item_6,emblem_id');

        expect(compileFixture).toThrow('builds.csv, row 1: "emblem_id" is a column of release 1.0.0. To upgrade');
    });
});
