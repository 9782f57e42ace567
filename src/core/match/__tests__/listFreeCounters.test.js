import {createCatalog} from 'core/content';
import {listFreeCounters} from 'core/match';
import {createDraft, createPack, createVersion1Pack} from 'test/factories';

const PACK_OPTIONS = {
    heroes: [
        {id: 'fanny', lanes: ['jungle'], counterPoints: {layla: 5}},
        {id: 'layla', lanes: ['gold']},
        {id: 'khufra', lanes: ['roam'], tiersByBand: {top: 'S'}, counterPoints: {fanny: 3.4}},
        {id: 'moskov', lanes: ['gold'], counterPoints: {fanny: 3}},
        {id: 'chou', lanes: ['exp', 'roam'], counterPoints: {fanny: 1.5}},
        {id: 'estes', lanes: ['roam']},
        {id: 'terizla', lanes: ['exp']},
        {id: 'valir', lanes: ['mid']},
        {id: 'ling', lanes: ['jungle']},
    ],
};
const MY_HEROES = new Map([['chou', ['exp', 'roam']]]);

function listCounters({draft, pack = createPack(PACK_OPTIONS), myHeroes} = {}) {
    return listFreeCounters({
        catalog: createCatalog(pack),
        draft: createDraft({enemies: ['fanny'], ...draft}),
        enemyId: 'fanny',
        rankBand: 'top',
        myHeroes,
    });
}

function listCounterIds(options) {
    return listCounters(options).map(({heroId}) => heroId);
}

it('describes a counter from its own side of the matchup', () => {
    expect(listCounters()[0]).toEqual({
        heroId: 'khufra',
        points: 3.4,
        tier: 'S',
        isMyHero: false,
        filledLane: 'roam',
        takenLane: null,
    });
});

it('sorts by points', () => {
    expect(listCounterIds()).toEqual(['khufra', 'moskov', 'chou']);
});

it('leaves out heroes that are in a slot', () => {
    expect(listCounterIds({draft: {bans: ['khufra'], enemies: ['fanny', 'chou']}})).toEqual(['moskov']);
});

it('leads with my heroes', () => {
    expect(listCounterIds({myHeroes: MY_HEROES})).toEqual(['chou', 'khufra', 'moskov']);
});

it('ignores my heroes once my slot is filled', () => {
    const draft = {allies: ['valir'], allyLanes: ['mid']};

    expect(listCounterIds({draft, myHeroes: MY_HEROES})).toEqual(['khufra', 'moskov', 'chou']);
});

it('lists a hero without an open lane last', () => {
    expect(listCounters({draft: {allies: ['estes'], allyLanes: ['roam']}}).at(-1)).toMatchObject({
        heroId: 'khufra',
        filledLane: null,
        takenLane: 'roam',
    });
});

it('lists my hero last when it has no open lane', () => {
    const draft = {allies: [null, 'layla'], allyLanes: [null, 'gold']};

    expect(listCounterIds({draft, myHeroes: new Map([['moskov', ['gold']]])})).toEqual(['khufra', 'chou', 'moskov']);
});

it('fills a second lane when the first is taken', () => {
    expect(listCounters({draft: {allies: ['terizla'], allyLanes: ['exp']}}).at(-1)).toMatchObject({
        heroId: 'chou',
        filledLane: 'roam',
        takenLane: null,
    });
});

it('fills my lane with a hero that I prepared for it', () => {
    const draft = {allyLanes: ['mid'], laneManual: [true]};

    expect(listCounters({draft, myHeroes: new Map([['moskov', ['gold', 'mid']]])})[0].filledLane).toBe('mid');
});

it('fills no lane for a full team', () => {
    const draft = {
        allies: ['layla', 'estes', 'terizla', 'valir', 'ling'],
        allyLanes: ['gold', 'roam', 'exp', 'mid', 'jungle'],
    };

    expect(listCounters({draft}).map(({filledLane}) => filledLane)).toEqual([null, null, null]);
});

it('keeps the best six', () => {
    const counters = [1, 2, 3, 4, 5, 6, 7].map((points) => ({id: `hero-${points}`, counterPoints: {fanny: points}}));
    const pack = createPack({heroes: [{id: 'fanny'}, ...counters]});

    expect(listCounters({pack}).map(({points}) => points)).toEqual([7, 6, 5, 4, 3, 2]);
});

it('sorts by name on a 1.0.0 pack', () => {
    expect(listCounterIds({pack: createVersion1Pack(PACK_OPTIONS)})).toEqual(['chou', 'khufra', 'moskov']);
});
