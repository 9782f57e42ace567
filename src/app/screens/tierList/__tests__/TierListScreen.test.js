import {screen, within} from '@testing-library/react-native';
import {createDraft} from 'test/factories';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

let store;

beforeEach(async () => {
    ({store} = await renderApp());
    await pressControl('tab', 'Tier List');
});

function getFirstRow() {
    return screen.getAllByRole('button', {name: /, Tier /})[0];
}

it('lists the best tier first, with one decimal', () => {
    expect(getFirstRow()).toHaveAccessibleName('Khufra, Tier S, Win 52.3%, Pick 1.0%, Ban 1.0%, Tank');
});

it('uses a decimal comma in Indonesian', async () => {
    await runAndSettle(() => store.actions.updateSettings({languageOverride: 'id'}));

    expect(screen.getByText('52,3%')).toBeOnTheScreen();
});

it('dates the data with its patch', () => {
    expect(screen.getByText('Data as of 4 Jan 2027 Patch 1.2.3')).toBeOnTheScreen();
});

it('sorts by a rate', async () => {
    await pressButtons('Sort by Win');

    expect(getFirstRow()).toHaveAccessibleName(/^Ling/);
});

it('reverses the sort on a second tap', async () => {
    await pressButtons('Sort by Win', 'Sort by Win, highest first');

    expect(getFirstRow()).toHaveAccessibleName(/^Layla/);
});

it('filters by role', async () => {
    await pressControl('tab', 'Support');

    expect(getFirstRow()).toHaveAccessibleName(/^Estes/);
});

it('shares its rank band with Draft', async () => {
    await pressControl('radio', 'Epic');

    await pressControl('tab', 'Draft');

    expect(screen.getByRole('button', {name: 'Your rank, Low, Epic'})).toBeOnTheScreen();
});

describe('a hero opened from a row', () => {
    beforeEach(() => pressButtons(/^Khufra, Tier/));

    it.each([
        ['Beats', 'Fanny'],
        ['Weak to', 'Valir'],
        ['Pairs with', 'Kagura'],
    ])('lists "%s" %s', (sectionName, heroName) => {
        expect(within(screen.getByLabelText(sectionName)).getByText(heroName)).toBeOnTheScreen();
    });

    it('charts the four rank bands', () => {
        expect(screen.getAllByText('52.3%')).toHaveLength(4);
    });

    it('starts a Preparation at the lane step', async () => {
        await pressButtons('Add preparation');

        expect(screen.getByRole('radio', {name: 'Roam'})).toBeChecked();
    });

    it('leaves the draft unchanged when a related hero is opened', async () => {
        await pressButtons('Fanny');

        expect(store.getState().draft).toEqual(createDraft());
    });
});
