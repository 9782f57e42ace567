import {Text} from 'react-native';
import {act, render, screen} from '@testing-library/react-native';
import {PausableStoreProvider, StoreContext, useDraft} from 'app/store';
import {createCatalog} from 'core/content';
import {createPack} from 'test/factories';
import {createTestServices, startStore} from 'test/startStore';

function FirstEnemy() {
    return <Text>{useDraft().enemies[0]}</Text>;
}

function createTree(store, isPaused) {
    return (
        <StoreContext value={store}>
            <PausableStoreProvider isPaused={isPaused}>
                <FirstEnemy />
            </PausableStoreProvider>
        </StoreContext>
    );
}

/** Renders with Estes as the first enemy, then replaces him with Layla in the store. */
async function renderAndReplaceEnemy({isPaused}) {
    const store = await startStore(createTestServices({draft: {enemies: ['estes']}}));
    render(createTree(store, isPaused));
    await act(async () => store.actions.setHero({slotGroup: 'enemies', slotIndex: 0, heroId: 'layla'}));

    return store;
}

it('follows the store while active', async () => {
    await renderAndReplaceEnemy({isPaused: false});

    expect(screen.root).toHaveTextContent('layla');
});

it('keeps its state while paused', async () => {
    await renderAndReplaceEnemy({isPaused: true});

    expect(screen.root).toHaveTextContent('estes');
});

it('copies the current state on resume', async () => {
    const store = await renderAndReplaceEnemy({isPaused: true});

    screen.rerender(createTree(store, false));

    expect(screen.root).toHaveTextContent('layla');
});

it('copies the state of a new catalog while paused', async () => {
    const store = await renderAndReplaceEnemy({isPaused: true});

    await act(async () => store.actions.replaceCatalog(createCatalog(createPack())));

    expect(screen.root).toHaveTextContent('layla');
});
