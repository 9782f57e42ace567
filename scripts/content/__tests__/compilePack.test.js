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

function findBuild(heroId) {
    return compileFixture().baseBuilds.find((build) => build.heroId === heroId);
}

function getItemReason(heroId, itemId) {
    return findBuild(heroId).items.find((item) => item.itemId === itemId).reason;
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

    it('gives a build its measured loadout', () => {
        expect(findBuild('archer')).toMatchObject({
            emblemId: 'common',
            talentIds: ['swift', 'weapon-master', 'war-cry'],
            spellId: 'flicker',
            secondSpellId: 'purify',
        });
    });

    it('omits the talents of a loadout without any', () => {
        expect(findBuild('priest').talentIds).toBeUndefined();
    });

    it('compiles a talent with its tier', () => {
        expect(compileFixture().talents[3]).toEqual({
            id: 'war-cry',
            names: {en: 'War Cry', id: 'War Cry'},
            tier: 3,
            summary: {en: 'Damage', id: 'Damage'},
        });
    });

    it('gives an item its recipe', () => {
        const bow = compileFixture().items.find((item) => item.id === 'bow');

        expect(bow).toMatchObject({price: 2000, componentIds: ['steel', 'iron']});
    });

    it("accepts a hero's own item without a recipe", () => {
        editTable(directory, 'recipes.csv', /lantern.*/, '');

        expect(compileFixture().items.find((item) => item.id === 'lantern').price).toBeUndefined();
    });

    it('keeps a repeated component', () => {
        expect(compileFixture().itemComponents[1]).toMatchObject({price: 300, componentIds: ['iron', 'iron']});
    });

    it('orders the win rates by match length', () => {
        expect(compileFixture().heroMeta[0].winRatesByDuration).toEqual([44.5, 47, 50, 52, 53, 54]);
    });

    it('marks only the heroes that the patch changed', () => {
        expect(compileFixture().heroMeta.map((meta) => meta.patchChange)).toEqual(['buffed', undefined]);
    });

    it('accepts a patch that changed no hero', () => {
        editTable(directory, 'measured/patch-changes.csv', 'archer,buffed', '');

        expect(compileFixture().heroMeta[0].patchChange).toBeUndefined();
    });

    it('ignores the order of the hero rows', () => {
        const tables = readContentTables(directory);

        const pack = compilePack({...tables, heroes: [...tables.heroes].reverse()});

        expect(pack.heroes.map((hero) => hero.id)).toEqual(['archer', 'priest']);
    });
});

describe('a table as a person types it', () => {
    it.each([
        ['measured/rates.csv', '52.5', '52.50%'],
        ['measured/rates.csv', '52.5', '52.499999999'],
        ['measured/rates.csv', 'archer,low', 'Archer,Low'],
        ['measured/rates.csv', 'hero_id', 'Hero Id'],
        ['measured/loadouts.csv', 'weapon-master', 'Weapon Master'],
        ['heroes.csv', 'archer,', 'Archer,'],
        ['heroes.csv', 'healer,', 'healer'],
        ['recipes.csv', '2000', '"2,000"'],
        ['pack.csv', '2026-12-30', '30/12/2026'],
    ])('gives the same pack when %s has %s as %s', (fileName, searchText, replacementText) => {
        const expectedPack = compileFixture();

        editTable(directory, fileName, searchText, replacementText);

        expect(compileFixture()).toEqual(expectedPack);
    });
});
