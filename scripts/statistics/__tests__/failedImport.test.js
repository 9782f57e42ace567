import fs from 'node:fs';
import path from 'node:path';
import {readSource} from '../readSource';
import {createImportFixture} from './importFixture';
import {writeCheckout} from './sourceFixture';

let fixture;

beforeEach(() => {
    fixture = createImportFixture();
});

afterEach(() => fixture.removeDirectories());

function getCombination() {
    return fixture.source.statistics.builds.archer.Gold.all[1];
}

function getTrends() {
    return fixture.source.evolution.trends;
}

describe.each([
    {
        cause: 'a new hero',
        arrange: () =>
            fixture.source.heroes.push({slug: 'knight', name: 'Knight', lanes: ['Exp', 'Roam'], released: true}),
        expectedMessage: 'hero "knight": heroes.csv, builds.csv (exp), builds.csv (roam), signature-reasons.csv',
    },
    {
        cause: 'a new hero that only the statistics have',
        arrange: () => (getTrends().knight = getTrends().archer),
        expectedMessage: 'hero "knight"',
    },
    {
        cause: 'a new lane',
        arrange: () => fixture.source.heroes[0].lanes.push('Mid'),
        expectedMessage: 'lane "mid" of "archer": heroes.csv (column "lanes"), builds.csv',
    },
    {
        cause: 'a new lane that only the statistics have',
        arrange: () => (fixture.source.statistics.builds.archer.Exp = {}),
        expectedMessage: 'lane "exp" of "archer"',
    },
    {
        cause: 'a new item',
        arrange: () => getCombination().items.push("Giant's Spear"),
        expectedMessage: 'item "giants-spear": items.csv, recipes.csv, icons/equipment.csv',
    },
    {
        cause: 'two new talents',
        arrange: () => (getCombination().talents = ['Haste', 'Weapons Master', 'Last Stand']),
        expectedMessage: /talent "haste": talents\.csv.*\n {2}talent "last-stand"/,
    },
    {
        cause: 'a new emblem',
        arrange: () => (getCombination().emblem = 'Scout'),
        expectedMessage: 'emblem "scout": emblems.csv',
    },
    {
        cause: 'a new spell',
        arrange: () => (getCombination().spell = 'Blink'),
        expectedMessage: 'spell "blink": spells.csv',
    },
    {
        cause: 'an absent trend',
        arrange: () => delete getTrends().priest.honor,
        expectedMessage: /Missing rates.*\n {2}priest: honor \(no trend\)/,
    },
    {
        cause: 'a null rate',
        arrange: () => (getTrends().priest.epic.banRate[3] = null),
        expectedMessage: 'priest: epic (no figure for the last 7 days)',
    },
    {
        cause: 'a trend that is two days behind the others',
        arrange: () => (getTrends().priest.epic.start = '2026-12-30'),
        expectedMessage: 'priest: epic (ends on 2027-01-08, not on 2027-01-10)',
    },
    {
        cause: 'no trend at all',
        arrange: () => (fixture.source.evolution.trends = {}),
        expectedMessage: 'missing rates: evolution.json has no trend',
    },
    {
        cause: 'an implausible rate',
        arrange: () => (getTrends().archer.mythic.winRate[3] = 0),
        expectedMessage: 'imported measured/rates.csv, row 2: win_rate 0 of "archer" is implausible',
    },
    {
        cause: 'older statistics',
        arrange: () => fixture.editTable('pack.csv', '2027-01-08,2026-12-30', '2027-01-11,2027-01-11'),
        expectedMessage: 'the statistics end on 2027-01-10, so they are older than statistics_date 2027-01-11',
    },
    {
        cause: 'an absent file',
        arrange: () => delete fixture.source.duos,
        expectedMessage: 'duos.json: unknown layout: the file does not exist',
    },
    {
        cause: 'an absent key',
        arrange: () => delete fixture.source.statistics.counters,
        expectedMessage: "statistics.json: unknown layout: / must have required property 'counters'",
    },
    {
        cause: 'other ranges of match lengths',
        arrange: () => (fixture.source.evolution.duration.archer.all[0].from = 8),
        expectedMessage: 'evolution.json: unknown layout: /duration/archer/all/0/from',
    },
    {
        cause: 'only Advanced Server patches',
        arrange: () => (fixture.source.patches.list[0].title = 'Patch Notes 1.1.0 (Advanced Server)'),
        expectedMessage: 'patches.json lists no patch of the live game',
    },
    {
        cause: 'a build with neither a measured nor an old loadout',
        arrange: () => {
            delete fixture.source.statistics.builds.priest;
            fixture.editTable('measured/loadouts.csv', /priest.*/, '');
        },
        expectedMessage: 'no loadout for priest/jungle; add a row for each to measured/loadouts.csv',
    },
    {
        cause: 'a curated table that the generator refuses',
        arrange: () => fixture.editTable('builds.csv', 'helmet', 'armor'),
        expectedMessage: /the generator would refuse the result: .*builds\.csv, row 2: "armor" is listed twice/,
    },
    {
        cause: 'tables of release 1.0.0',
        arrange: () => fixture.editTable('builds.csv', 'item_6', 'item_6,spell_id'),
        expectedMessage: 'release 1.0.0. To upgrade',
    },
])('with $cause', ({arrange, expectedMessage}) => {
    beforeEach(() => {
        arrange();
    });

    it('names the cause', () => {
        expect(() => fixture.runImport()).toThrow(expectedMessage);
    });

    it('changes no file', () => {
        const expectedFiles = fixture.readAllFiles();

        expect(() => fixture.runImport()).toThrow();

        expect(fixture.readAllFiles()).toEqual(expectedFiles);
    });
});

it('refuses statistics that end after today', () => {
    expect(() => fixture.runImport('2027-01-09')).toThrow(
        'statistics_date 2027-01-10 is after published_at 2027-01-09',
    );
});

it('names a file that is not JSON', () => {
    writeCheckout(fixture.checkoutDirectory, fixture.source);
    fs.writeFileSync(path.join(fixture.checkoutDirectory, 'src/data/game/duos.json'), '{"heroes":');

    expect(() => readSource(fixture.checkoutDirectory)).toThrow('duos.json: cannot be read as JSON');
});
