import {rankLikelyHeroes} from 'core/search';
import {createDraft, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'miya', lanes: ['gold'], pickRate: 3, banRate: 10},
        {id: 'layla', lanes: ['gold'], pickRate: 2, banRate: 0},
        {id: 'fanny', lanes: ['jungle'], pickRate: 1, banRate: 90},
        {id: 'kagura', lanes: ['mid'], pickRate: 1.5, banRate: 5},
    ],
});

function rankHeroIds(slot, draftOptions) {
    return rankLikelyHeroes({catalog, draft: createDraft(draftOptions), rankBand: 'high', ...slot}).map(
        (hero) => hero.id,
    );
}

it('ranks a ban by ban rate', () => {
    expect(rankHeroIds({slotGroup: 'bans'})).toEqual(['fanny', 'miya', 'kagura', 'layla']);
});

it('ranks a pick by pick rate when not banned', () => {
    expect(rankHeroIds({slotGroup: 'allies'})).toEqual(['fanny', 'miya', 'layla', 'kagura']);
});

it('favours the lanes that the enemy lacks', () => {
    expect(rankHeroIds({slotGroup: 'enemies'}, {enemies: ['miya']})).toEqual(['fanny', 'kagura', 'layla']);
});

it('favours the lanes that my team lacks', () => {
    const heroIds = rankHeroIds({slotGroup: 'allies', slotIndex: 1}, {allies: ['miya'], allyLanes: ['gold']});

    expect(heroIds).toEqual(['fanny', 'kagura', 'layla']);
});

it('favours the lane of the ally slot', () => {
    expect(rankHeroIds({slotGroup: 'allies', slotIndex: 0}, {allyLanes: ['mid']})[0]).toBe('kagura');
});

it('leaves out a banned hero', () => {
    expect(rankHeroIds({slotGroup: 'bans'}, {bans: ['fanny']})).toEqual(['miya', 'kagura', 'layla']);
});

describe('my heroes', () => {
    const myHeroes = new Map([
        ['kagura', ['mid']],
        ['layla', ['gold']],
    ]);
    const mySlot = {slotGroup: 'allies', slotIndex: 0, myHeroes};

    it('lead for my slot, likeliest first', () => {
        expect(rankHeroIds(mySlot)).toEqual(['layla', 'kagura', 'fanny', 'miya']);
    });

    it('of my lane lead my other heroes', () => {
        const myRoamHeroes = new Map([
            ['fanny', ['jungle']],
            ['kagura', ['mid', 'roam']],
        ]);

        const heroIds = rankHeroIds({...mySlot, myHeroes: myRoamHeroes}, {allyLanes: ['roam'], laneManual: [true]});

        expect(heroIds).toEqual(['kagura', 'fanny', 'miya', 'layla']);
    });

    it('of another lane lead the other heroes of my lane', () => {
        const heroIds = rankHeroIds(mySlot, {allyLanes: ['gold'], laneManual: [true]});

        expect(heroIds).toEqual(['layla', 'kagura', 'miya', 'fanny']);
    });

    it.each([
        ['allies', 1],
        ['enemies', 0],
        ['bans', 0],
    ])('do not lead for %s slot %i', (slotGroup, slotIndex) => {
        expect(rankHeroIds({slotGroup, slotIndex, myHeroes})[0]).toBe('fanny');
    });
});
