import {createCatalog} from 'core/content';
import {summarizeMatch} from 'core/match';
import {
    BASE_ITEM_IDS,
    createDraft,
    createPack,
    createPreparation,
    createTestCatalog,
    createVersion1Pack,
} from 'test/factories';

const PACK_OPTIONS = {
    heroes: [
        {id: 'miya', lanes: ['gold'], counterPoints: {ling: 1.2, estes: 3.4}},
        {id: 'ling', lanes: ['jungle']},
        {id: 'estes', lanes: ['roam'], damageType: 'magic', tags: ['healer']},
        {id: 'terizla', lanes: ['exp'], tags: ['crowdControl']},
        {id: 'valir', lanes: ['mid'], damageType: 'magic', counterPoints: {miya: 1.3}},
        {id: 'layla', lanes: ['gold'], counterPoints: {miya: 2.9}},
        {id: 'bruno', lanes: ['gold']},
        {id: 'fanny', lanes: ['jungle']},
        {id: 'rafaela', lanes: ['roam'], tags: ['healer', 'crowdControl']},
    ],
};
const ENEMY_IDS = ['ling', 'estes', 'terizla', 'valir', 'layla'];

function summarizeDraft(draftOverrides, {pack = createPack(PACK_OPTIONS), preparations} = {}) {
    const draft = createDraft({
        allies: [null, 'miya'],
        allyLanes: [null, 'gold'],
        myIndex: 1,
        enemies: ENEMY_IDS,
        ...draftOverrides,
    });

    return summarizeMatch({catalog: createCatalog(pack), draft, preparations});
}

it('returns null without my hero', () => {
    expect(summarizeDraft({myIndex: 0})).toBeNull();
});

it('returns null with four enemies', () => {
    expect(summarizeDraft({enemies: ENEMY_IDS.slice(0, 4)})).toBeNull();
});

it('applies my Preparation to the build', () => {
    const preparations = [createPreparation({heroId: 'miya', lane: 'gold', spellId: 'purify'})];

    expect(summarizeDraft({}, {preparations}).build.spellId).toBe('purify');
});

it('gives the damage mix of the enemies', () => {
    expect(summarizeDraft().physicalPercent).toBe(60);
});

it('gives the main threat of the enemies', () => {
    expect(summarizeDraft().threatTag).toBe('healer');
});

describe('matchups', () => {
    it('sorts weaknesses, counters, then unlisted pairs, each by size', () => {
        expect(summarizeDraft().matchups).toEqual([
            {heroId: 'layla', lane: 'gold', relation: 'weakTo', points: -2.9},
            {heroId: 'valir', lane: 'mid', relation: 'weakTo', points: -1.3},
            {heroId: 'estes', lane: 'roam', relation: 'counters', points: 3.4},
            {heroId: 'ling', lane: 'jungle', relation: 'counters', points: 1.2},
            {heroId: 'terizla', lane: 'exp', relation: null, points: null},
        ]);
    });

    it('leaves the enemies in slot order', () => {
        expect(summarizeDraft().enemies.map(({heroId}) => heroId)).toEqual(ENEMY_IDS);
    });

    it('has points on a current pack', () => {
        expect(summarizeDraft().hasPoints).toBe(true);
    });
});

describe('lane opponent', () => {
    it('is the enemy inferred for my lane', () => {
        expect(summarizeDraft().laneOpponent).toMatchObject({heroId: 'layla', points: -2.9, isInferred: true});
    });

    it('follows the lane of my slot when my hero does not play it', () => {
        expect(summarizeDraft({allyLanes: [null, 'mid']}).laneOpponent.heroId).toBe('valir');
    });

    it('is the earlier slot when two enemies play only my lane', () => {
        const enemies = ['ling', 'bruno', 'terizla', 'valir', 'layla'];

        expect(summarizeDraft({enemies}).laneOpponent.heroId).toBe('bruno');
    });

    it('is the enemy left over when none plays my lane', () => {
        const enemies = ['ling', 'estes', 'terizla', 'valir', 'fanny'];

        expect(summarizeDraft({enemies}).laneOpponent.heroId).toBe('fanny');
    });

    it('is the enemy that the player chose', () => {
        expect(summarizeDraft({laneOpponentId: 'ling'}).laneOpponent).toMatchObject({
            heroId: 'ling',
            points: 1.2,
            isInferred: false,
        });
    });

    it('has its damage type', () => {
        expect(summarizeDraft({laneOpponentId: 'valir'}).laneOpponent.damageType).toBe('magic');
    });

    it.each([
        ['an item of the build', 'estes', ['sea-halberd']],
        ['no item', 'ling', []],
    ])('can be countered by %s', (_, laneOpponentId, expectedItemIds) => {
        expect(summarizeDraft({laneOpponentId}).laneOpponent.counterItemIds).toEqual(expectedItemIds);
    });

    it('omits an item that is only under "Also consider"', () => {
        expect(summarizeDraft({laneOpponentId: 'terizla'}).laneOpponent.counterItemIds).toEqual([]);
    });

    it('lists a core item after the other counter items', () => {
        const heroes = [
            {id: 'miya', itemIds: BASE_ITEM_IDS.with(0, 'tough-boots')},
            ...ENEMY_IDS.map((id) => ({id, tags: ['healer', 'crowdControl']})),
        ];
        const draft = createDraft({allies: ['miya'], allyLanes: ['gold'], enemies: ENEMY_IDS});

        const {laneOpponent} = summarizeMatch({catalog: createTestCatalog({heroes}), draft});

        expect(laneOpponent.counterItemIds).toEqual(['sea-halberd', 'tough-boots']);
    });
});

describe('on a 1.0.0 pack', () => {
    const pack = createVersion1Pack(PACK_OPTIONS);

    it('keeps the relation without a figure', () => {
        expect(summarizeDraft({}, {pack}).laneOpponent).toMatchObject({relation: 'weakTo', points: null});
    });

    it('has no points', () => {
        expect(summarizeDraft({}, {pack}).hasPoints).toBe(false);
    });

    it('has no match lengths', () => {
        expect(summarizeDraft({}, {pack}).durations).toBeNull();
    });
});
