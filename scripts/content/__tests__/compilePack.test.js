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

describe('an invalid build', () => {
    it.each([
        ['row 2: expected one pair of boots, got 0', ',boots,bow', ',belt,bow'],
        ['row 3: expected one pair of boots, got 2', 'belt,sword', 'mana-boots,sword'],
        ['row 2: "boots" must be one of the first 2 items', 'boots,bow,armor', 'armor,bow,boots'],
        ['row 2: "armor" is listed twice', 'helmet', 'armor'],
        ['row 2: "wand" shares unique passive "lifebane" with "halberd"', 'armor,helmet', 'halberd,wand'],
        ['row 2: spell "retribution" requires lane "jungle", got "gold"', 'flicker', 'retribution'],
        ['row 3: lane "jungle" requires spell "retribution", got "flicker"', 'retribution', 'flicker'],
        ['row 3: lane "jungle" requires a blessing_id', 'frost', ''],
        ['row 2: "frost" is not a blessing for lane "gold"', 'flicker,', 'flicker,frost'],
        ['row 2: blessing "frost" takes no item slot', 'helmet', 'frost'],
        ['row 2: "mana-boots" has tag "mana", which "archer" excludes', 'boots', 'mana-boots'],
        ['row 3: "cloak" requires role "marksman", which "priest" lacks', 'belt', 'cloak'],
        ['row 2: "lantern" does not list "archer" in allowed_hero_ids', 'helmet', 'lantern'],
        ['row 2: "bow" conflicts with "staff" by excluded_item_tags', 'helmet', 'staff'],
        ['row 2: column "item_4": expected an id from items.csv, got "hat"', 'helmet', 'hat'],
        ['row 2: signature-reasons.csv has no "archer" row for these items', 'bow', 'dagger'],
        ['row 2: item-reasons.csv has no "cloak" row for "ranged"', 'helmet', 'cloak'],
        ['row 2: against healer, no counter rule gives the build an anti-heal item', 'sword', 'belt'],
        ['row 2: against healer, a counter replaces the only penetration item "dagger"', 'sword', 'dagger'],
        [
            'row 2: against healer, a counter replaces the signature item "bow"',
            'bow,armor,helmet,shield,sword',
            'sword,armor,helmet,shield,bow',
        ],
    ])('is rejected with: %s', (expectedMessage, searchText, replacementText) => {
        editTable(directory, 'builds.csv', searchText, replacementText);

        expect(compileFixture).toThrow(`builds.csv, ${expectedMessage}`);
    });

    it('is rejected when another rule can mark its only anti-heal slot', () => {
        editTable(directory, 'counter-rules.csv', 'crit,armor', 'crit,sword');
        editTable(directory, 'counter-reasons.csv', 'crit,armor', 'crit,sword');

        expect(compileFixture).toThrow(
            'row 2: against healer + crit, no counter rule gives the build an anti-heal item',
        );
    });

    it('is rejected when a counter rule offers it a restricted item', () => {
        editTable(directory, 'counter-rules.csv', 'crit,armor', 'crit,cloak');

        expect(compileFixture).toThrow('builds.csv, row 3: counter item "cloak" requires role "marksman"');
    });
});

describe('inconsistent tables', () => {
    it.each([
        ['heroes.csv', 'row 2: builds.csv has no row for "archer" in lane "mid"', 'gold', 'gold|mid'],
        ['heroes.csv', 'row 3: tag "crit" excludes damage type "magic"', 'healer', 'crit'],
        ['rates.csv', 'row 2: pick_rate sums to 46.0 over rank band "low"', ',60,', ',6,'],
        ['rates.csv', 'row 2: column "win_rate": expected a number from 1 to 100', '52.5', '0.52'],
        ['matchups.csv', 'row 3: "priest/archer" contradicts', '2.5', '2.5\npriest,archer,1'],
        ['synergies.csv', 'row 2: "archer" is paired with itself', 'priest', 'archer'],
        ['item-reasons.csv', 'row 3: "boots/ranged" is already defined', 'boots,,', 'boots,melee|ranged,'],
        ['signature-reasons.csv', 'row 3: no build of "priest" has "bow"', 'priest,', 'priest,bow,A.,B.\npriest,'],
        ['pack.csv', 'row 3: expected only one row', '\n7', '\n6,2027-01-01,2026-12-01,0.9,retribution,flicker\n7'],
    ])('are rejected with: %s, %s', (fileName, expectedMessage, searchText, replacementText) => {
        editTable(directory, fileName, searchText, replacementText);

        expect(compileFixture).toThrow(`${fileName}, ${expectedMessage}`);
    });

    it('are rejected when a hero lacks a rank band', () => {
        editTable(directory, 'rates.csv', 'priest,top,47.5,40,5', '');

        expect(compileFixture).toThrow('heroes.csv, row 3: rates.csv has no row for "priest" in rank band "top"');
    });
});
