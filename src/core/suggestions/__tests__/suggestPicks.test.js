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
        beatenEnemyIds: ['fanny', 'layla'],
        strongerEnemyIds: ['valir'],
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

it('filters by candidate ids', () => {
    expect(suggestHeroIds({candidateHeroIds: ['layla', 'dropped']})).toEqual(['layla']);
});
