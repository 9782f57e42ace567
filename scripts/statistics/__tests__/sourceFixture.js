import fs from 'node:fs';
import path from 'node:path';

/** Returns ten daily points that end on 2027-01-10. Only the seventh from the end holds the given rates. */
function createTrend(winRate, pickRate, banRate) {
    const createSeries = (weekRate) => [1, 1, 1, weekRate, 2, 2, 2, 2, 2, 2];

    return {
        start: '2027-01-01',
        winRate: createSeries(winRate),
        pickRate: createSeries(pickRate),
        banRate: createSeries(banRate),
    };
}

function createTrends(epicWinRate, pickRate, banRate) {
    const ranks = ['epic', 'legend', 'mythic', 'honor', 'glory'];

    return Object.fromEntries(ranks.map((rank, index) => [rank, createTrend(epicWinRate + index, pickRate, banRate)]));
}

function createDurationRanges(winRates) {
    return winRates.map((winRate, index) => ({from: 10 + 2 * index, winRate}));
}

export function createCombination(overrides) {
    return {
        items: ['Bow', 'Armor', 'Helmet'],
        emblem: 'All',
        talents: ['Swift', 'Weapons Master', 'War Cry'],
        spell: 'Flicker',
        pickRate: 10,
        ...overrides,
    };
}

export function createOpponents(strongAdvantagesById, weakAdvantagesById) {
    const createList = (advantagesById) =>
        Object.entries(advantagesById).map(([slug, advantage]) => ({slug, advantage}));

    return {all: {strong: createList(strongAdvantagesById), weak: createList(weakAdvantagesById)}};
}

/** Returns the source's files for the two heroes of the content fixture. Its figures are test values. */
export function createSource() {
    return {
        heroes: [
            {slug: 'archer', name: 'Archer', lanes: ['Gold'], released: true},
            {slug: 'priest', name: 'Priest', lanes: ['Jungle'], released: true},
        ],
        statistics: {
            counters: {archer: createOpponents({}, {priest: -3.1}), priest: createOpponents({archer: 3.1}, {})},
            teammates: {archer: {all: [{slug: 'priest'}]}, priest: {all: [{slug: 'archer'}]}},
            builds: {
                archer: {Gold: {all: [createCombination(), createCombination({spell: 'Purify', pickRate: 5})]}},
                priest: {Jungle: {all: [createCombination({items: ['Lantern', 'Belt'], spell: 'Retribution'})]}},
            },
        },
        duos: {heroes: {archer: {all: {best: [{slug: 'priest'}]}}, priest: {all: {best: [{slug: 'archer'}]}}}},
        evolution: {
            trends: {archer: createTrends(45, 30, 50), priest: createTrends(53, 70, 90)},
            duration: {
                archer: {all: createDurationRanges([41, 43, 45, 47, 49, 51])},
                priest: {all: createDurationRanges([58, 57, 56, 55, 54, 53])},
            },
        },
        patches: {
            list: [{version: '1.1.0', title: 'Patch Notes 1.1.0', date: '2027-01-02'}],
            details: {'1.1.0': {adjustments: [{slug: 'archer', type: 'nerf'}], newHeroes: []}},
        },
    };
}

export function writeCheckout(checkoutDirectory, source) {
    const dataDirectory = path.join(checkoutDirectory, 'src/data/game');
    fs.mkdirSync(dataDirectory, {recursive: true});
    Object.entries(source).forEach(([baseName, content]) => {
        fs.writeFileSync(path.join(dataDirectory, `${baseName}.json`), JSON.stringify(content));
    });
}
