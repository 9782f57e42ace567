import {compileTierRows} from '../compileTierRows';

/** Returns one tier letter a rate, in order. */
function computeTiers(rateOverrides) {
    const defaultRate = {rankBand: 'high', winRate: 50, pickRate: 1, banRate: 1};
    const rates = rateOverrides.map((overrides, index) => ({heroId: `hero-${index}`, ...defaultRate, ...overrides}));

    return compileTierRows({rates}).map((tierRow) => tierRow.tier);
}

it('cuts 100 heroes into tiers of 10, 20, 35, 23, 12', () => {
    const tiers = computeTiers(Array.from({length: 100}, (_, index) => ({winRate: 55 - index / 10})));

    expect(tiers.join('')).toMatch(/^S{10}A{20}B{35}C{23}D{12}$/);
});

it('ranks a contested hero above a rarely played one with a slightly higher win rate', () => {
    const specialist = {winRate: 54, pickRate: 0.05, banRate: 0};
    const contestedHero = {winRate: 53, pickRate: 2, banRate: 60};

    const tiers = computeTiers([specialist, contestedHero, {winRate: 47}, {winRate: 46}, {winRate: 45}]);

    expect(tiers.slice(0, 2)).toEqual(['B', 'S']);
});

it('weighs one point of pick rate as ten points of ban rate', () => {
    const tiers = computeTiers([{pickRate: 2, banRate: 0}, {pickRate: 1, banRate: 10}, {}, {}, {}]);

    expect(tiers.slice(0, 2)).toEqual(['S', 'S']);
});

it('ranks each band separately', () => {
    const lowRates = [45, 44, 43, 42, 41].map((winRate) => ({rankBand: 'low', winRate}));
    const highRates = [55, 54, 53, 52, 51].map((winRate) => ({rankBand: 'high', winRate}));

    expect(computeTiers([...lowRates, ...highRates]).join('')).toBe('SABCDSABCD');
});
