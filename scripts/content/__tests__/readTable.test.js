import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createNumberParser, parseId, parseText} from '../cellParsers';
import {readTable} from '../readTable';

const SCHEMA = {columns: {hero_id: parseId, win_rate: createNumberParser(0, 100)}, keyColumns: ['hero_id']};

let filePath;

beforeEach(() => {
    filePath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'lanecall-table-')), 'rates.csv');
});

afterEach(() => fs.rmSync(path.dirname(filePath), {recursive: true}));

function readContents(contents) {
    fs.writeFileSync(filePath, contents);

    return readTable(filePath, SCHEMA);
}

it.each([
    ['commas', 'hero_id,win_rate\nmiya,52.3\n'],
    ['a byte-order mark', '\uFEFFhero_id,win_rate\nmiya,52.3\n'],
    ['CRLF line endings', 'hero_id,win_rate\r\nmiya,52.3\r\n'],
    ['mixed line endings', 'hero_id,win_rate\r\nmiya,52.3\n,\r'],
    ['empty rows', '\nhero_id,win_rate\n,\n\nmiya,52.3\n,\n'],
    ['semicolons around decimal commas', 'hero_id;win_rate\nmiya;52,3\n'],
    ['tabs', 'hero_id\twin_rate\nmiya\t52.3\n'],
    ['quoted cells', '"hero_id","win_rate"\n"miya","52,3"\n'],
    ['reordered columns', 'win_rate,hero_id\n52.3,miya\n'],
    ['stray spaces', ' hero_id , win_rate\n miya\u00A0, 52.3 \n'],
    ['a capitalized header', 'Hero_ID,WIN_RATE\nmiya,52.3\n'],
    ['a header in words', 'Hero Id,Win Rate (%)\nmiya,52.3\n'],
    ['a title row', 'Rates for "Season 43"; week 2\n\nhero_id,win_rate\nmiya,52.3\n'],
    ['a title row that names a column', 'Win rate\nhero_id;win_rate\nmiya;52,3\n'],
    ['a sep= line', 'sep=;\nhero_id;win_rate\nmiya;52,3\n'],
    ['more trailing empty cells than the header', 'hero_id,win_rate\nmiya,52.3,,\n'],
    ['fewer trailing empty cells than the header', 'hero_id,win_rate,note,\nmiya,52.3\n'],
    ['a column of notes', 'hero_id,win_rate,note\nmiya,52.3,new\n'],
    ['an empty trailing column', 'hero_id,win_rate,\nmiya,52.3,\n'],
])('reads a table with %s', (description, contents) => {
    expect(readContents(contents)).toMatchObject([{heroId: 'miya', winRate: 52.3}]);
});

it.each([
    ['an autocorrected apostrophe', 'Chang’e', "Chang'e"],
    ['a decomposed accent', 'Le\u0301o', 'L\u00E9o'],
])('normalizes %s', (description, cell, expectedName) => {
    fs.writeFileSync(filePath, `name\n${cell}\n`);

    expect(readTable(filePath, {columns: {name: parseText}, keyColumns: ['name']})[0].name).toBe(expectedName);
});

it('counts empty rows in a location', () => {
    expect(readContents('hero_id,win_rate\n\n,\nmiya,52.3\n')[0].location).toMatch(/rates\.csv, row 4$/);
});

it.each([
    ['rates.csv: is empty; expected the header hero_id,win_rate', ''],
    ['rates.csv: expected at least one row below the header', 'hero_id,win_rate\n'],
    ['rates.csv, row 1: is a data row above the header', 'akai,50\nhero_id,win_rate\nmiya,52.3\n'],
    ['rates.csv, row 1: the header lacks column "win_rate"', 'hero_id\nmiya\n'],
    ['rates.csv, row 1: column "win_rate" appears twice', 'hero_id,win_rate,win_rate\nmiya,52.3,50\n'],
    ['rates.csv, row 2: "35" is in a column without a header', 'hero_id,win_rate\nmiya,52,35\n'],
    ['rates.csv, row 2: "3" is in a column without a header', 'hero_id,win_rate,\nmiya,52,3\n'],
    ['rates.csv, row 2: column "win_rate": expected a number', 'hero_id,win_rate\nmiya,\n'],
    ['rates.csv, row 3: "miya" is already defined in', 'hero_id,win_rate\nmiya,52.3\nmiya,50\n'],
    ['rates.csv, row 3: invalid CSV', 'hero_id,win_rate\n\n"miya,52.3\n'],
])('rejects a table with: %s', (expectedMessage, contents) => {
    expect(() => readContents(contents)).toThrow(expectedMessage);
});

it.each(['latin1', 'utf16le'])('says how to save a table that is encoded as %s', (encoding) => {
    const contents = Buffer.from('hero_id,win_rate,note\nmiya,52.3,déjà vu\n', encoding);

    expect(() => readContents(contents)).toThrow(
        'rates.csv: is not UTF-8 text; save it with the file type "CSV UTF-8"',
    );
});

it('rejects UTF-16 whose bytes are also valid UTF-8', () => {
    expect(() => readContents(Buffer.from('hero_id,win_rate\nmiya,52.3\n', 'utf16le'))).toThrow('is not UTF-8 text');
});

it('names a missing file', () => {
    expect(() => readTable(filePath, SCHEMA)).toThrow(/rates\.csv: .*no such file/);
});
