import {suggestPicks} from 'core/suggestions';
import {createDraft, createTestCatalog} from 'test/factories';

function suggestForDraft({heroes, draft, ...options} = {}) {
    return suggestPicks({
        catalog: createTestCatalog({heroes}),
        draft: createDraft(draft),
        rankBand: 'high',
        ...options,
    });
}

function suggestHeroIds(options) {
    return suggestForDraft(options).map((suggestion) => suggestion.heroId);
}

const MID_DRAFT = {allies: ['kagura', 'miya'], allyLanes: ['mid', 'gold'], enemies: ['fanny', 'layla', 'valir']};

it('sums the four weighted terms', () => {
    // 0.4 × 1 + 0.3 × 2/3 + 0.2 × 1/2 + 0.1
    expect(suggestForDraft({draft: MID_DRAFT})[0].score).toBeCloseTo(0.8);
});

it('names the heroes behind each term', () => {
    expect(suggestForDraft({draft: MID_DRAFT})[0]).toMatchObject({
        heroId: 'khufra',
        counteredEnemyIds: ['fanny', 'layla'],
        counteringEnemyIds: ['valir'],
        pairedAllyIds: ['kagura'],
        filledLane: 'roam',
    });
});

it('returns the five best free heroes', () => {
    expect(suggestHeroIds({draft: {bans: ['khufra'], enemies: ['ling']}})).toEqual([
        'fanny',
        'chou',
        'estes',
        'franco',
        'kagura',
    ]);
});

it('ranks equal scores by win rate', () => {
    expect(suggestHeroIds({heroes: [{id: 'layla'}, {id: 'miya', winRate: 51}]})).toEqual(['miya', 'layla']);
});

it('treats scores that differ by a rounding error as equal', () => {
    // In floating point, tier A's 0.4 × 0.8 exceeds tier B's 0.4 × 0.6 plus a synergy of 0.2 × 2/5.
    const allies = ['ally-1', 'ally-2', 'ally-3', 'ally-4', 'ally-5'];
    const heroes = [
        {id: 'layla', tier: 'A'},
        {id: 'miya', winRate: 51, synergies: ['ally-1', 'ally-2']},
        ...allies.map((id) => ({id})),
    ];

    expect(suggestHeroIds({heroes, draft: {allies, allyLanes: ['gold']}})).toEqual(['miya', 'layla']);
});

it('ranks equal win rates by id', () => {
    expect(
        suggestHeroIds({
            heroes: [
                {id: 'miya', name: 'A'},
                {id: 'layla', name: 'B'},
            ],
        }),
    ).toEqual(['layla', 'miya']);
});

it('uses the tiers of the rank band', () => {
    expect(suggestHeroIds({heroes: [{id: 'layla'}, {id: 'miya', tiersByBand: {low: 'S'}}], rankBand: 'low'})).toEqual([
        'miya',
        'layla',
    ]);
});

it('gives the largest term as the reason', () => {
    expect(suggestForDraft({draft: MID_DRAFT})[0].reasonType).toBe('tier');
});

it('prefers another term to the tier on a tie', () => {
    // Tier C weighs 0.4 × 0.4, and synergy with four of five allies 0.2 × 0.8.
    const allies = ['ally-1', 'ally-2', 'ally-3', 'ally-4', 'ally-5'];
    const allyOptions = allies.map((id, index) => ({id, synergies: index < 4 ? ['miya'] : []}));
    const heroes = [{id: 'miya', tier: 'C', synergies: allies.slice(0, 4)}, ...allyOptions];

    expect(suggestForDraft({heroes, draft: {allies}})[0].reasonType).toBe('synergy');
});

it('filters by lane', () => {
    expect(suggestHeroIds({lane: 'exp'})).toEqual(['chou', 'terizla']);
});

it.each([
    ['S', 0.5],
    ['A', 0.42],
    ['B', 0.34],
    ['C', 0.26],
    ['D', 0.18],
])('scores tier %s as %d on an empty draft', (tier, score) => {
    expect(suggestForDraft({heroes: [{id: 'miya', tier}]})[0].score).toBeCloseTo(score, 9);
});

it('gives no lane term to a hero whose lanes are taken', () => {
    const [layla] = suggestForDraft({draft: {allies: ['miya'], allyLanes: ['gold']}, lane: 'gold'});

    expect(layla.score).toBeCloseTo(0.08, 9);
});

it('gives counters as the reason when they outweigh the tier', () => {
    expect(suggestForDraft({draft: {enemies: ['khufra']}})[0]).toMatchObject({heroId: 'valir', reasonType: 'counter'});
});

it('names the lane that the pick would put the hero in', () => {
    const heroes = [{id: 'chou', lanes: ['exp', 'roam']}];

    expect(suggestForDraft({heroes, draft: {allyLanes: [null, 'roam'], laneManual: [false, true]}})[0].filledLane).toBe(
        'roam',
    );
});

it('names the lane of the filter as the filled lane', () => {
    expect(suggestForDraft({heroes: [{id: 'chou', lanes: ['exp', 'roam']}], lane: 'roam'})[0].filledLane).toBe('roam');
});

describe('with my heroes', () => {
    const myHeroes = new Map([
        ['layla', ['gold']],
        ['terizla', ['exp', 'mid']],
    ]);
    const MY_SLOT_FILLED = {allies: ['kagura'], allyLanes: ['mid']};

    it('lists them first, in score order, before the best other heroes', () => {
        expect(suggestHeroIds({myHeroes, isMyHeroesFirst: true})).toEqual([
            'terizla',
            'layla',
            'khufra',
            'fanny',
            'ling',
        ]);
    });

    it('lists only those that pass the lane filter', () => {
        expect(suggestHeroIds({myHeroes, isMyHeroesFirst: true, lane: 'gold'})).toEqual(['layla', 'miya']);
    });

    it('keeps the score order while the setting is off', () => {
        expect(suggestHeroIds({myHeroes, lane: 'gold'})).toEqual(['miya', 'layla']);
    });

    it('keeps the score order once my slot has a hero', () => {
        expect(suggestHeroIds({myHeroes, isMyHeroesFirst: true, lane: 'gold', draft: MY_SLOT_FILLED})).toEqual([
            'miya',
            'layla',
        ]);
    });

    it('marks them while my slot is empty', () => {
        expect(suggestForDraft({myHeroes, lane: 'gold'}).map(({isMyHero}) => isMyHero)).toEqual([false, true]);
    });

    it('marks none once my slot has a hero', () => {
        expect(suggestForDraft({myHeroes, lane: 'gold', draft: MY_SLOT_FILLED}).map(({isMyHero}) => isMyHero)).toEqual([
            false,
            false,
        ]);
    });

    it('passes a prepared lane through the filter', () => {
        expect(suggestHeroIds({myHeroes, lane: 'mid'})).toEqual(['kagura', 'valir', 'terizla']);
    });

    it('names a prepared lane as the filled lane', () => {
        expect(suggestForDraft({myHeroes, isMyHeroesFirst: true, lane: 'mid'})[0].filledLane).toBe('mid');
    });

    it('does not score a prepared lane as an open lane', () => {
        const draft = {allies: [null, 'chou'], allyLanes: [null, 'exp']};

        expect(suggestForDraft({myHeroes, isMyHeroesFirst: true, lane: 'mid', draft})[0].score).toBeCloseTo(0.16, 9);
    });
});
