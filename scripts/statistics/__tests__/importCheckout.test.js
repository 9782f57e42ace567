import fs from 'node:fs';
import path from 'node:path';
import {createImportFixture} from './importFixture';

let fixture;

beforeEach(() => {
    fixture = createImportFixture();
});

afterEach(() => fixture.removeDirectories());

function readRows(fileName) {
    return fixture.readFile(fileName).trim().split('\n').slice(1);
}

it.each([
    [
        'measured/rates.csv',
        [
            'archer,high,47,30,50',
            'archer,low,45,30,50',
            'archer,mid,46,30,50',
            'archer,top,48,30,50',
            'priest,high,55,70,90',
            'priest,low,53,70,90',
            'priest,mid,54,70,90',
            'priest,top,56,70,90',
        ],
    ],
    ['measured/matchups.csv', ['priest,archer,3.1']],
    ['measured/durations.csv', ['archer,41,43,45,47,49,51', 'priest,58,57,56,55,54,53']],
    [
        'measured/loadouts.csv',
        [
            'archer,gold,common,swift,weapon-master,war-cry,flicker,purify',
            'priest,jungle,common,swift,weapon-master,war-cry,retribution,',
        ],
    ],
    ['measured/patch-changes.csv', ['archer,nerfed']],
    ['pack.csv', ['8,2027-01-12,2027-01-10,1.1.0,retribution,flicker']],
])('rewrites %s', (fileName, expectedRows) => {
    fixture.runImport();

    expect(readRows(fileName)).toEqual(expectedRows);
});

it('leaves every other file as it was', () => {
    const readOtherFiles = () => fixture.readAllFiles().filter(([name]) => !/^(measured|pack\.csv)/.test(name));
    const expectedFiles = readOtherFiles();

    fixture.runImport();

    expect(readOtherFiles()).toEqual(expectedFiles);
});

it("keeps the maintainer's other cells in a pack.csv that a spreadsheet saved", () => {
    const header = 'Note;Version;Published At;Statistics Date;Game Patch;Jungle Spell Id;Default Spell Id';
    fixture.editTable(
        'pack.csv',
        /.*/s,
        `sep=;\r\n${header}\r\nAsk, first;7;31/12/2026;30/12/2026;1.0.0;Retribution;Purify`,
    );

    fixture.runImport();

    expect(fixture.readFile('pack.csv')).toBe(
        `sep=;\n${header}\nAsk, first;8;2027-01-12;2027-01-10;1.1.0;Retribution;Purify\n`,
    );
});

it('creates measured tables that were deleted', () => {
    fs.rmSync(path.join(fixture.contentDirectory, 'measured'), {recursive: true});

    fixture.runImport();

    expect(readRows('measured/synergies.csv')).toEqual(['archer,priest']);
});

it('drops the rows of a hero that the maintainer removed', () => {
    fixture.editTable('measured/matchups.csv', '2.5', '2.5\nknight,archer,4');

    fixture.runImport();

    expect(readRows('measured/matchups.csv')).toEqual(['priest,archer,3.1']);
});

it("takes a pair's points from the hero with the first id, whatever the order of heroes.csv", () => {
    fixture.source.statistics.counters.priest.all.strong[0].advantage = 3.2;
    fixture.editTable('heroes.csv', /(archer.*)\n(priest.*)/, '$2\n$1');

    fixture.runImport();

    expect(readRows('measured/matchups.csv')).toEqual(['priest,archer,3.1']);
});

it.each([{released: false}, {release: 'TBA'}])('ignores an announced hero with %j', (releaseFields) => {
    fixture.source.heroes.push({slug: 'knight', name: 'Knight', lanes: ['Exp'], ...releaseFields});

    expect(fixture.runImport()).toContain('Imported version 8');
});

describe('after an import', () => {
    beforeEach(() => {
        fixture.runImport();
    });

    it('changes no file for the same checkout on a later day', () => {
        const expectedFiles = fixture.readAllFiles();

        fixture.runImport('2027-01-20');

        expect(fixture.readAllFiles()).toEqual(expectedFiles);
    });

    it('changes no file when a spreadsheet has only reformatted a table', () => {
        fixture.editTable('measured/matchups.csv', 'priest,archer,3.1', 'Priest,Archer,3.10');
        const expectedFiles = fixture.readAllFiles();

        fixture.runImport();

        expect(fixture.readAllFiles()).toEqual(expectedFiles);
    });

    it('raises the version for one changed figure', () => {
        fixture.source.evolution.duration.archer.all[0].winRate = 42;

        fixture.runImport('2027-01-20');

        expect(readRows('pack.csv')).toEqual(['9,2027-01-20,2027-01-10,1.1.0,retribution,flicker']);
    });

    it('raises the version for a hotfix alone', () => {
        fixture.source.patches.list.unshift({version: '1.1.0a', title: 'Patch 1.1.0a'});

        fixture.runImport();

        expect(readRows('pack.csv')).toEqual(['9,2027-01-12,2027-01-10,1.1.0a,retribution,flicker']);
    });

    it('raises the version for a later match day alone', () => {
        fixture.source.evolution.trends.archer.epic.start = '2027-01-02';

        fixture.runImport();

        expect(readRows('pack.csv')).toEqual(['9,2027-01-12,2027-01-11,1.1.0,retribution,flicker']);
    });
});
