import {screen} from '@testing-library/react-native';
import {createDraft} from 'test/factories';
import {pressButtons, pressControl, renderPanel} from 'test/renderApp';

const LAST_MATCH = {allies: ['miya'], allyLanes: ['gold'], laneManual: [true], enemies: ['estes'], bans: ['ling']};

it('sets up the next match in four taps', async () => {
    const {store} = await renderPanel({draft: LAST_MATCH});

    await pressButtons('Reset');
    await pressControl('radio', '2');
    await pressControl('radio', 'Enemy');
    await pressButtons('Reset');

    expect(store.getState().draft).toEqual(
        createDraft({myIndex: 1, allyLanes: [null, 'gold'], laneManual: [false, true], firstPickGroup: 'enemies'}),
    );
});

it('sets my lane on an empty draft', async () => {
    await renderPanel();
    await pressButtons('Reset');

    await pressControl('radio', 'Roam');
    await pressButtons('Start');

    expect(screen.getByRole('button', {name: 'My hero, empty, Roam'})).toBeOnTheScreen();
});

it('says what it clears', async () => {
    await renderPanel({draft: LAST_MATCH});

    await pressButtons('Reset');

    expect(screen.getByText('2 picks and 1 ban')).toBeOnTheScreen();
});

it('keeps the draft on Back', async () => {
    await renderPanel({draft: LAST_MATCH});

    await pressButtons('Reset', 'Back');

    expect(screen.getByRole('button', {name: 'Enemy 1, Estes'})).toBeOnTheScreen();
});

it('opens the ban suggestions, also after the lists were swapped', async () => {
    await renderPanel();

    await pressButtons('Show pick suggestions', 'Reset', 'Start');

    expect(screen.getByRole('button', {name: 'Enter bans'})).toBeOnTheScreen();
});
