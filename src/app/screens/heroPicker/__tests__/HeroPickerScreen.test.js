import {fireEvent, screen, within} from '@testing-library/react-native';
import {pressButtons, pressControl, renderApp, runAndSettle, submitQuery, typeQuery} from 'test/renderApp';

function getLikelyLabels() {
    return within(screen.getByLabelText('Likely'))
        .getAllByRole('button')
        .map((cell) => cell.props.accessibilityLabel);
}

describe('the picker of a filled slot', () => {
    let store;

    beforeEach(async () => {
        ({store} = await renderApp({draft: {enemies: ['estes'], bans: ['fanny']}}));
        await pressButtons('Enemy 1, Estes');
    });

    it('disables a hero that is in the draft', () => {
        expect(screen.getByRole('button', {name: 'Fanny, Banned'})).toBeDisabled();
    });

    it('filters the likely heroes by role', async () => {
        await pressControl('tab', 'Mage');

        expect(getLikelyLabels()).toEqual(['Kagura', 'Valir']);
    });

    it('hides the likely heroes during a search', async () => {
        await typeQuery('k');

        expect(screen.queryByLabelText('Likely')).toBeNull();
    });

    it('chooses the best match on submit', async () => {
        await submitQuery('kufra');

        expect(screen.getByRole('button', {name: 'Enemy 1, Khufra'})).toBeOnTheScreen();
    });

    it.each([
        ['punctuation', 'All', '.'],
        ['a banned hero', 'All', 'fanny'],
        ['a name of another role', 'Tank', 'ling'],
    ])('stays open on submitting %s', async (_, roleName, query) => {
        await pressControl('tab', roleName);

        await submitQuery(query);

        expect(screen.getByRole('heading', {name: 'Choose hero'})).toBeOnTheScreen();
        expect(store.getState().draft.enemies[0]).toBe('estes');
    });

    it('widens a search without results to all roles', async () => {
        await pressControl('tab', 'Mage');
        await typeQuery('franco');

        await pressButtons('Search all roles');

        expect(screen.getByRole('button', {name: 'Franco'})).toBeOnTheScreen();
    });

    it.each([0, 1])('clears the query with "Clear search" button %i', async (buttonIndex) => {
        await typeQuery('nobody');

        await runAndSettle(() => fireEvent.press(screen.getAllByRole('button', {name: 'Clear search'})[buttonIndex]));

        expect(screen.getByLabelText('Search heroes')).toHaveDisplayValue('');
    });

    it.each(['$t(common.back)', '{{role}}', '<b>$&</b>'])('shows the query %s as typed', async (query) => {
        await typeQuery(query);

        expect(screen.getByText(`No hero named “${query}”`)).toBeOnTheScreen();
    });

    it('clears the slot without a long press', async () => {
        await pressButtons('Clear slot');

        expect(screen.getByRole('button', {name: 'Enemy 1, empty'})).toBeOnTheScreen();
    });

    it("opens the page of the slot's hero", async () => {
        await pressButtons('Open the page of Estes');

        expect(screen.getByRole('heading', {name: 'Items against Estes'})).toBeOnTheScreen();
    });
});

describe('the picker of my slot', () => {
    beforeEach(async () => {
        await renderApp({draft: {allyLanes: ['mid'], laneManual: [true]}, poolHeroIds: ['atlas', 'valir']});
        await pressButtons('My hero, empty');
    });

    it('leads the likely heroes with my heroes, starred', () => {
        expect(getLikelyLabels()).toEqual(['Valir, In my heroes', 'Atlas, In my heroes', 'Kagura', 'Fanny', 'Layla']);
    });

    it('says that my heroes lead', () => {
        expect(screen.getByText('My heroes first')).toBeOnTheScreen();
    });
});

it.each([
    ['Ban 1, empty', 'Most banned at your rank'],
    ['Ally 2, empty', 'Most picked at your rank'],
    ['Enemy 3, empty', 'The enemy still needs EXP, Mid, Jungle'],
])('describes the likely heroes of "%s" as "%s"', async (slotLabel, expectedNote) => {
    await renderApp({draft: {enemies: ['estes', 'miya']}, poolHeroIds: ['fanny']});

    await pressButtons(slotLabel);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});
