import {screen} from '@testing-library/react-native';
import {createPreparation} from 'test/factories';
import {pressAndroidBack, pressButtons, pressControl, renderApp} from 'test/renderApp';
import {createTestServices} from 'test/startStore';

const MIYA_GOLD = createPreparation({heroId: 'miya', lane: 'gold'});
const MIYA_MID = createPreparation({heroId: 'miya', lane: 'mid', spellId: 'flicker'});
const GOLD_ROW = 'Miya, Gold, Assassin, Purify';
const MID_ROW = 'Miya, Mid, Assassin, Flicker';

async function openPreparations(preparations, services = createTestServices({preparations})) {
    await renderApp({services});
    await pressControl('tab', 'Preparation');

    return services;
}

function listRowLabels() {
    return screen.queryAllByLabelText(/, (Assassin|Marksman), /).map((row) => row.props.accessibilityLabel);
}

async function selectOption(stepName, optionName) {
    await pressControl('tab', stepName);
    await pressControl('radio', optionName);
}

describe('adding', () => {
    it('takes four steps', async () => {
        await openPreparations([]);

        await pressButtons('Add preparation', 'Miya', 'Next: emblem');
        await pressControl('radio', 'Assassin');
        await pressButtons('Next: spell');
        await pressControl('radio', 'Purify');
        await pressButtons('Save');

        expect(listRowLabels()).toEqual([GOLD_ROW]);
    });

    it('is confirmed with the saved entry', async () => {
        await openPreparations([]);

        await pressButtons('Add preparation', 'Miya', 'Next: emblem', 'Next: spell', 'Save');

        expect(screen.getByText('Saved Miya, Gold')).toBeOnTheScreen();
    });

    it('edits an entry that exists', async () => {
        await openPreparations([MIYA_GOLD]);

        await pressButtons('Add', 'Miya');
        await selectOption('Spell', 'Flicker');
        await pressButtons('Save');

        expect(listRowLabels()).toEqual(['Miya, Gold, Assassin, Flicker']);
    });

    it("does not write one hero's choices over another's entry", async () => {
        await openPreparations([MIYA_GOLD]);
        await pressButtons('Add', 'Estes');
        await selectOption('Emblem', 'Marksman');
        await selectOption('Spell', 'Flicker');

        await pressControl('tab', 'Hero');
        await pressButtons('Miya', 'Next: emblem', 'Next: spell', 'Save');

        expect(listRowLabels()).toEqual([GOLD_ROW]);
    });

    it('asks before replacing an entry that a failed key listing hid', async () => {
        const services = createTestServices({preparations: [MIYA_GOLD]});
        services.storage.getAllKeys = () => Promise.reject(new Error('storage unavailable'));
        await openPreparations([], services);

        await pressButtons('Add preparation', 'Miya', 'Next: emblem', 'Next: spell', 'Save');

        expect(screen.getByText('Replace the saved one?')).toBeOnTheScreen();
    });
});

describe('editing', () => {
    beforeEach(async () => {
        await openPreparations([MIYA_GOLD, MIYA_MID]);
        await pressButtons(GOLD_ROW);
    });

    async function saveInLane(laneName) {
        await selectOption('Lane', laneName);
        await pressButtons('Next: emblem', 'Next: spell', 'Save');
    }

    it('moves the entry to another lane', async () => {
        await saveInLane('Roam');

        expect(listRowLabels()).toEqual([MID_ROW, 'Miya, Roam, Assassin, Purify']);
    });

    it('overwrites another entry after a confirmation', async () => {
        await saveInLane('Mid');

        await pressButtons('Replace');

        expect(listRowLabels()).toEqual(['Miya, Mid, Assassin, Purify']);
    });

    it('stays in the editor when that confirmation is cancelled', async () => {
        await saveInLane('Mid');

        await pressButtons('Cancel');

        expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
    });

    it('keeps the entry when another hero is saved', async () => {
        await pressControl('tab', 'Hero');

        await pressButtons('Estes', 'Next: emblem', 'Next: spell', 'Save');

        expect(listRowLabels()).toEqual(['Estes, Roam, Marksman, Inspire', GOLD_ROW, MID_ROW]);
    });

    it('deletes the entry of the lane that the screen shows', async () => {
        await selectOption('Lane', 'Mid');

        await pressButtons('Delete');

        expect(listRowLabels()).toEqual([GOLD_ROW]);
    });

    it('offers no Delete for a lane without an entry', async () => {
        await selectOption('Lane', 'Roam');

        expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
    });

    it('lists the saved spell first', async () => {
        await pressButtons('Next: spell');

        expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Purify/);
    });

    it('keeps the order of the spells on a tap', async () => {
        await selectOption('Spell', 'Retribution');

        expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Purify/);
    });
});

describe('opening from another screen', () => {
    it("shows the entry's emblem step from Build", async () => {
        await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}, preparations: [MIYA_GOLD]});

        await pressButtons('My hero, Miya', /^Edit/);

        expect(screen.getByRole('radio', {name: 'Assassin'})).toBeChecked();
    });

    it("asks for the lane from a hero's page", async () => {
        await renderApp();
        await pressControl('tab', 'Tier List');

        await pressButtons(/^Khufra, /, 'Add preparation');

        expect(screen.getByText('Choose a lane')).toBeOnTheScreen();
    });
});

describe.each([
    ["Android's Back", pressAndroidBack],
    ["the header's Back", () => pressButtons('Back')],
])('%s', (_, pressBack) => {
    beforeEach(async () => {
        await openPreparations([MIYA_GOLD]);
        await pressButtons(GOLD_ROW);
    });

    it('returns to the previous step', async () => {
        await pressButtons('Next: spell');

        await pressBack();

        expect(screen.getByRole('tab', {name: 'Emblem'})).toBeSelected();
    });

    it('leaves an unchanged entry without asking', async () => {
        await pressBack();

        expect(listRowLabels()).toEqual([GOLD_ROW]);
    });

    it('drops a change after Discard', async () => {
        await pressControl('radio', 'Marksman');

        await pressBack();
        await pressButtons('Discard');

        expect(listRowLabels()).toEqual([GOLD_ROW]);
    });

    it('keeps a change after Keep editing', async () => {
        await pressControl('radio', 'Marksman');

        await pressBack();
        await pressButtons('Keep editing');

        expect(screen.getByRole('radio', {name: 'Marksman'})).toBeChecked();
    });
});

describe('a failed save', () => {
    let services;

    beforeEach(async () => {
        services = await openPreparations([MIYA_GOLD]);
        services.storage.failsWrites = true;
        await pressButtons(GOLD_ROW);
        await selectOption('Spell', 'Flicker');
        await pressButtons('Save');
    });

    it('tells the player', () => {
        expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    });

    it('keeps the choices in the editor', () => {
        expect(screen.getByRole('radio', {name: 'Flicker'})).toBeChecked();
    });

    it('is no longer shown after a successful retry', async () => {
        services.storage.failsWrites = false;

        await pressButtons('Save');

        expect(screen.queryByText(/^Could not save/)).toBeNull();
    });
});
