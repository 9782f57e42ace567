import {createTestServices, startStore} from 'test/startStore';

async function toggleHero(heroId, poolHeroIds) {
    const store = await startStore(createTestServices({poolHeroIds}));
    store.actions.togglePoolHero(heroId);

    return store.getState();
}

it('adds a hero that the pool lacks', async () => {
    expect((await toggleHero('miya', ['chou'])).poolHeroIds).toEqual(['chou', 'miya']);
});

it('removes a hero that the pool has', async () => {
    expect((await toggleHero('miya', ['miya', 'chou'])).poolHeroIds).toEqual(['chou']);
});

it('keeps an id that the catalog lacks', async () => {
    expect((await toggleHero('miya', ['removed-hero'])).poolHeroIds).toEqual(['removed-hero', 'miya']);
});

it.each([
    ['an empty pool', []],
    ['a pool of unknown ids', ['removed-hero']],
])('turns on "My heroes first" with the first hero of %s', async (_, poolHeroIds) => {
    expect((await toggleHero('miya', poolHeroIds)).settings.isMyHeroesFirst).toBe(true);
});

it('leaves "My heroes first" off with a second hero', async () => {
    expect((await toggleHero('miya', ['chou'])).settings.isMyHeroesFirst).toBe(false);
});
