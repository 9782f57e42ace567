import {screen} from '@testing-library/react-native';
import {MATCH_DRAFT} from 'test/matchFixture';
import {pressButtons, pressControl, renderPanel, runAndSettle} from 'test/renderApp';

async function openFromDraft(draft) {
    const result = await renderPanel({draft: {...MATCH_DRAFT, allies: ['khufra'], allyLanes: ['roam'], ...draft}});
    await pressButtons(/^Khufra build/);

    return result;
}

it('opens on the build after the tenth pick', async () => {
    await renderPanel({draft: MATCH_DRAFT});

    expect(screen.getByRole('tab', {name: 'Build'})).toBeSelected();
});

it('has the draft one tap away', async () => {
    await renderPanel({draft: MATCH_DRAFT});

    await pressButtons('Draft');

    expect(screen.getByRole('button', {name: 'Enemy 1, Fanny'})).toBeOnTheScreen();
});

it('opens the confirmation of the next match', async () => {
    await renderPanel({draft: MATCH_DRAFT});

    await pressButtons('Next match');

    expect(screen.getByRole('heading', {name: 'Next match'})).toBeOnTheScreen();
});

it('disables the matchup page with four enemies', async () => {
    await openFromDraft({enemies: MATCH_DRAFT.enemies.slice(0, 4)});

    expect(screen.getByRole('tab', {name: 'Matchup'})).toBeDisabled();
});

it('offers the matchup page without the other allies', async () => {
    await openFromDraft();

    await pressControl('tab', 'Matchup');

    expect(screen.getByRole('tab', {name: 'Matchup'})).toBeSelected();
});

it('goes back to the build from the matchup page', async () => {
    await renderPanel({draft: MATCH_DRAFT});
    await pressControl('tab', 'Matchup');

    await pressControl('tab', 'Build');

    expect(screen.getByText('Windtalker')).toBeOnTheScreen();
});

describe('when the app changes the draft', () => {
    function clearSlot(store, slotGroup, slotIndex) {
        return runAndSettle(() => store.actions.clearSlot({slotGroup, slotIndex}));
    }

    it('returns from the matchup page once an enemy is missing', async () => {
        const {store} = await openFromDraft();
        await pressControl('tab', 'Matchup');

        await clearSlot(store, 'enemies', 0);

        expect(screen.getByRole('tab', {name: 'Build'})).toBeSelected();
    });

    it('returns from an item that left the build', async () => {
        const {store} = await openFromDraft();
        await pressButtons(/^Sea Halberd/);

        await clearSlot(store, 'enemies', 3);

        expect(screen.getByRole('tab', {name: 'Build'})).toBeSelected();
    });

    it('leads to the picker for my slot once my hero is missing', async () => {
        const {store} = await openFromDraft();
        await clearSlot(store, 'allies', 0);

        await pressButtons('Choose hero', 'Atlas');

        expect(store.getState().draft.allies[0]).toBe('atlas');
    });
});
