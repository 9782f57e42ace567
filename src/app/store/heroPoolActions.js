export function createHeroPoolActions({store, bindStoredValue, updateSettings}) {
    const storedPool = bindStoredValue({key: 'heroPool', field: 'poolHeroIds'});

    return {
        loadHeroPool: storedPool.synchronize,

        /** Adds or removes `heroId`. Adding the pool's first hero turns on "My heroes first". */
        togglePoolHero(heroId) {
            const {catalog, poolHeroIds} = store.getState();
            const isAdding = !poolHeroIds.includes(heroId);
            const hasKnownHero = poolHeroIds.some((poolHeroId) => catalog.heroesById.has(poolHeroId));
            const isFirstHero = !hasKnownHero && storedPool.getStatus() !== 'unread';

            storedPool.applyPlayerChange(() => {
                const otherHeroIds = store.getState().poolHeroIds.filter((poolHeroId) => poolHeroId !== heroId);
                store.setState({poolHeroIds: isAdding ? [...otherHeroIds, heroId] : otherHeroIds});
            });
            if (isFirstHero) {
                updateSettings({isMyHeroesFirst: true});
            }
        },
    };
}
