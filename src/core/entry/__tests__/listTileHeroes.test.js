import {listTileHeroes} from 'core/entry';
import {createDraft, createTestCatalog} from 'test/factories';

const heroes = Array.from({length: 20}, (_, index) => ({id: `hero-${index}`, banRate: 20 - index}));
const catalog = createTestCatalog({heroes});

function listTileIds(slotGroup, draftFields) {
    const slot = {slotGroup, slotIndex: 1};

    return listTileHeroes({catalog, draft: createDraft(draftFields), rankBand: 'high', slot}).map((hero) => hero.id);
}

it('lists 18 heroes', () => {
    expect(listTileIds('enemies')).toHaveLength(18);
});

it('keeps the positions of the ban tiles after a ban', () => {
    expect(listTileIds('bans', {bans: ['hero-0']}).slice(0, 3)).toEqual(['hero-0', 'hero-1', 'hero-2']);
});

it('leaves a banned hero out of the pick tiles', () => {
    expect(listTileIds('enemies', {bans: ['hero-0']})).not.toContain('hero-0');
});
