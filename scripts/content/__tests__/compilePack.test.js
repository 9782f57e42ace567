import {compilePack} from '../compilePack';
import {readContentTables} from '../readContentTables';
import {createContentDirectory, editTable, removeContentDirectory} from './contentFixture';

let directory;

beforeEach(() => {
    directory = createContentDirectory();
});

afterEach(() => removeContentDirectory(directory));

function compileFixture() {
    return compilePack(readContentTables(directory));
}

function getItemReason(heroId, itemId) {
    const build = compileFixture().baseBuilds.find((baseBuild) => baseBuild.heroId === heroId);

    return build.items.find((item) => item.itemId === itemId).reason;
}

describe('valid tables', () => {
    it("prefers a hero's signature reason", () => {
        expect(getItemReason('archer', 'bow')).toEqual({en: 'Arrows crit.', id: 'Panah jadi crit.'});
    });

    it("prefers an archetype's reason to the default", () => {
        expect(getItemReason('archer', 'boots')).toEqual({en: 'Speed to kite.', id: 'Cepat untuk kiting.'});
    });

    it("falls back to an item's default reason", () => {
        expect(getItemReason('priest', 'boots')).toEqual({en: 'Speed.', id: 'Cepat.'});
    });

    it('gives an advisory rule a category that no replaceable slot has', () => {
        expect(compileFixture().counterRules[1].replacesCategory).toBe('movement');
    });

    it('ignores the order of the hero rows', () => {
        const tables = readContentTables(directory);

        const pack = compilePack({...tables, heroes: [...tables.heroes].reverse()});

        expect(pack.heroes.map((hero) => hero.id)).toEqual(['archer', 'priest']);
    });
});

describe('inconsistent tables', () => {
    it.each([
        ['heroes.csv', 'row 2: builds.csv has no row for "archer" in lane "mid"', 'gold', 'gold|mid'],
        ['heroes.csv', 'row 3: tag "crit" excludes damage type "magic"', 'healer', 'crit'],
        ['measured/rates.csv', 'row 2: pick_rate sums to 46.0 over rank band "low"', ',60,', ',6,'],
        ['measured/rates.csv', 'row 2: column "win_rate": expected a number from 1 to 100', '52.5', '0.52'],
        ['measured/matchups.csv', 'row 3: "priest/archer" contradicts', '2.5', '2.5\npriest,archer,1'],
        ['measured/synergies.csv', 'row 2: "archer" is paired with itself', 'priest', 'archer'],
        ['item-reasons.csv', 'row 3: "boots/ranged" is already defined', 'boots,,', 'boots,melee|ranged,'],
        ['signature-reasons.csv', 'row 3: no build of "priest" has "bow"', 'priest,', 'priest,bow,A.,B.\npriest,'],
        ['pack.csv', 'row 3: expected only one row', '\n7', '\n6,2027-01-01,2026-12-01,0.9,retribution,flicker\n7'],
    ])('are rejected with: %s, %s', (fileName, expectedMessage, searchText, replacementText) => {
        editTable(directory, fileName, searchText, replacementText);

        expect(compileFixture).toThrow(`${fileName}, ${expectedMessage}`);
    });

    it('are rejected when a hero lacks a rank band', () => {
        editTable(directory, 'measured/rates.csv', 'priest,top,47.5,40,55', '');

        expect(compileFixture).toThrow('heroes.csv, row 3: rates.csv has no row for "priest" in rank band "top"');
    });
});
