import {screen} from '@testing-library/react-native';
import {createPreparation} from 'test/factories';
import {pressAndroidBack, pressButtons, pressControl, renderApp} from 'test/renderApp';

const SAVED_ROW = 'Kagura, Mid, Assassin, Purify';

async function openPreparations(preparations) {
    const {services} = await renderApp({preparations});
    await pressControl('tab', 'Preparation');

    return services;
}

function listRowLabels() {
    return screen.queryAllByRole('button', {name: /^Kagura, /}).map((row) => row.props.accessibilityLabel);
}

async function moveSavedRowToGold() {
    await pressButtons(SAVED_ROW);
    await pressControl('tab', 'Lane');
    await pressControl('radio', 'Gold');
    await pressButtons('Next: emblem', 'Next: spell', 'Save');
}

it('adds an entry in four steps', async () => {
    await openPreparations([]);

    await pressButtons('Add preparation', 'Kagura', 'Next: emblem');
    await pressControl('radio', 'Assassin');
    await pressButtons('Next: spell');
    await pressControl('radio', 'Purify');
    await pressButtons('Save');

    expect(listRowLabels()).toEqual([SAVED_ROW]);
});

it('returns to the previous step on Android Back', async () => {
    await openPreparations([]);
    await pressButtons('Add preparation', 'Kagura', 'Next: emblem');

    await pressAndroidBack();

    expect(screen.getByText('Choose a lane')).toBeOnTheScreen();
});

it('edits the existing entry when it is added again', async () => {
    await openPreparations([createPreparation()]);

    await pressButtons('Add', 'Kagura', 'Next: emblem', 'Next: spell');
    await pressControl('radio', 'Flicker');
    await pressButtons('Save');

    expect(listRowLabels()).toEqual(['Kagura, Mid, Assassin, Flicker']);
});

it('moves an entry to another lane', async () => {
    await openPreparations([createPreparation()]);

    await moveSavedRowToGold();

    expect(listRowLabels()).toEqual(['Kagura, Gold, Assassin, Purify']);
});

it('overwrites another entry only after a confirmation', async () => {
    await openPreparations([createPreparation(), createPreparation({lane: 'gold', spellId: 'flicker'})]);
    await moveSavedRowToGold();

    await pressButtons('Replace');

    expect(listRowLabels()).toEqual(['Kagura, Gold, Assassin, Purify']);
});

it('shows the empty state after the last entry is deleted without a swipe', async () => {
    await openPreparations([createPreparation()]);

    await pressButtons(SAVED_ROW, 'Delete');

    expect(screen.getByText('No preparations yet')).toBeOnTheScreen();
});

it('restores a deleted entry with Undo', async () => {
    await openPreparations([createPreparation()]);

    await pressButtons(SAVED_ROW, 'Delete', 'Undo');

    expect(listRowLabels()).toEqual([SAVED_ROW]);
});

describe('a failed save', () => {
    beforeEach(async () => {
        const services = await openPreparations([createPreparation()]);
        services.storage.failsWrites = true;
        await pressButtons(SAVED_ROW, 'Next: spell');
        await pressControl('radio', 'Flicker');
        await pressButtons('Save');
    });

    it('tells the player', () => {
        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    });

    it('keeps the choices in the editor', () => {
        expect(screen.getByRole('radio', {name: 'Flicker'})).toBeChecked();
    });
});
