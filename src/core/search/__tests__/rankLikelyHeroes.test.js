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

it('favours the lane of the ally slot', () => {
    expect(rankHeroIds({slotGroup: 'allies', slotIndex: 0}, {allyLanes: ['mid']})[0]).toBe('kagura');
});
