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

describe('an invalid build', () => {
    it.each([
        ['row 2: expected one pair of boots, got 0', ',boots,bow', ',belt,bow'],
        ['row 3: expected one pair of boots, got 2', 'belt,sword', 'mana-boots,sword'],
        ['row 2: "boots" must be one of the first 2 items', 'boots,bow,armor', 'armor,bow,boots'],
        ['row 2: "armor" is listed twice', 'helmet', 'armor'],
        ['row 2: "wand" shares unique passive "lifebane" with "halberd"', 'armor,helmet', 'halberd,wand'],
        ['row 3: lane "jungle" requires a blessing_id', 'frost', ''],
        ['row 2: "frost" is not a blessing for lane "gold"', 'ranged,', 'ranged,frost'],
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

it('accepts a build that keeps another penetration item', () => {
    editTable(directory, 'items.csv', 'Armor,defense,', 'Armor,defense,flatPenetration');
    editTable(directory, 'builds.csv', 'sword', 'dagger');

    expect(compileFixture).not.toThrow();
});

describe('an invalid counter rule', () => {
    it.each([
        ['row 2: a healer rule requires a buy_position of at most 4, got ""', ',,4,1', ',,,1'],
        ['row 2: a healer rule requires a buy_position of at most 4, got "5"', ',,4,1', ',,5,1'],
        ['row 2: column "buy_position"', ',,4,1', ',,2,1'],
        ["row 3: weight 1 must be below the healer rule's 1", '0.5', '1'],
        ['row 2: an advisory rule replaces nothing', 'attack,,', 'attack,yes,'],
        ['row 3: expected a replaces_category, or "yes" in is_advisory', 'yes', ''],
    ])('is rejected with: %s', (expectedMessage, searchText, replacementText) => {
        editTable(directory, 'counter-rules.csv', searchText, replacementText);

        expect(compileFixture).toThrow(`counter-rules.csv, ${expectedMessage}`);
    });
});
