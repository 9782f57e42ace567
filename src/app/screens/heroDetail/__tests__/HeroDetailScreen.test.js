import {screen, within} from '@testing-library/react-native';
import {RateBar} from 'app/components';
import {createCatalog} from 'core/content';
import {createDraft, createPack, createPreparation, createVersion1Pack} from 'test/factories';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const COUNTER_POINTS = {alice: 1.1, bruno: 4.1, chou: 2, diggie: 3.5, estes: 1.4, fanny: 2.9, gord: 1.2};
const SABER = {
    id: 'saber',
    tier: 'S',
    winRate: 53.6,
    roles: ['assassin', 'fighter'],
    lanes: ['jungle', 'roam'],
    tags: ['crowdControl'],
    counterPoints: COUNTER_POINTS,
    synergies: ['akai'],
    winRatesByDuration: [57, 54, 52, 51, 50, 50],
};
const OTHER_HEROES = [
    {id: 'sun', counterPoints: {saber: 3.5}},
    {id: 'akai', synergies: ['saber']},
    ...Object.keys(COUNTER_POINTS).map((id) => ({id})),
];
const PACK_OPTIONS = {heroes: [SABER, ...OTHER_HEROES]};

let store;

async function openHeroPage(heroName, options) {
    ({store} = await renderApp({pack: createPack(PACK_OPTIONS), ...options}));
    await pressControl('tab', 'Tier List');
    await pressButtons(new RegExp(`^${heroName}, Tier`));
}

function replacePack(heroes) {
    return runAndSettle(() => store.setState({catalog: createCatalog(createPack({heroes}))}));
}

/** Returns the labels of a section's hero cells: a name, with or without points. */
function getCellLabels(sectionTitle) {
    return within(screen.getByLabelText(sectionTitle))
        .queryAllByLabelText(/^\w+(, [+−].+)?$/)
        .map((cell) => cell.props.accessibilityLabel)
        .filter(Boolean);
}

describe('a hero with every kind of data', () => {
    beforeEach(() => openHeroPage('Saber'));

    it('names both roles', () => {
        expect(screen.getByText('Assassin · Fighter · 53.6% win rate')).toBeOnTheScreen();
    });

    it('charts the four rank bands', () => {
        expect(screen.getAllByText('53.6%')).toHaveLength(4);
    });

    it("reads out a rank band's rates by name", () => {
        expect(screen.getByLabelText('Low, Epic, Tier S, Win 53.6%, Pick 1.0%, Ban 1.0%')).toBeOnTheScreen();
    });

    it("fills the bar of the pack's highest win rate", () => {
        const [winRateBar] = within(screen.getByLabelText(/^Low, Epic, Tier/)).UNSAFE_getAllByType(RateBar);

        expect(winRateBar.props.share).toBe(1);
    });

    it('lists the six heroes that it counters by the most points', () => {
        expect(getCellLabels('Counters')).toEqual([
            'Bruno, +4.1',
            'Diggie, +3.5',
            'Fanny, +2.9',
            'Chou, +2.0',
            'Estes, +1.4',
            'Gord, +1.2',
        ]);
    });

    it('expands a longer list in place', async () => {
        await pressButtons('Counters, All 7');

        expect(getCellLabels('Counters').at(-1)).toBe('Alice, +1.1');
    });

    it('offers no expansion for six heroes', async () => {
        const counters = ['alice', 'bruno', 'chou', 'diggie', 'estes', 'fanny'];

        await replacePack([{id: 'saber', counters, synergies: ['akai']}, ...OTHER_HEROES]);

        expect(screen.queryByText('All 6')).toBeNull();
    });

    it('shows negative points under a hero that it is weak to', () => {
        expect(within(screen.getByLabelText('Weak to')).getByRole('button')).toHaveTextContent('Sun−3.5');
    });

    it('lists its pairs without points', () => {
        expect(getCellLabels('Pairs with')).toEqual(['Akai']);
    });

    it('explains the points once', () => {
        expect(screen.getAllByText(/in win rate points/)).toHaveLength(1);
    });

    it("opens a related hero's page", async () => {
        await pressButtons('Sun, −3.5');

        expect(screen.getByRole('heading', {name: 'Sun'})).toBeOnTheScreen();
    });

    it('leaves the draft unchanged when a related hero is opened', async () => {
        await pressButtons('Sun, −3.5');

        expect(store.getState().draft).toEqual(createDraft());
    });

    it.each(['Tough Boots', 'Windtalker'])('opens the item sheet of %s', async (itemName) => {
        await pressButtons(itemName);

        expect(screen.getByRole('heading', {name: itemName})).toBeOnTheScreen();
    });

    it('closes the item sheet', async () => {
        await pressButtons('Tough Boots', 'Done');

        expect(screen.queryByRole('heading', {name: 'Tough Boots'})).toBeNull();
    });

    it('says which match length it wins', () => {
        expect(screen.getByText('Saber wins short matches more often than long ones.')).toBeOnTheScreen();
    });

    it("names its build's talents", () => {
        expect(screen.getByText('Quantum Charge')).toBeOnTheScreen();
    });

    it('shows the build of the selected lane', async () => {
        await pressControl('radio', 'Roam');

        expect(screen.getByText('Inspire')).toBeOnTheScreen();
    });

    it('starts a Preparation for the selected lane', async () => {
        await pressControl('radio', 'Roam');

        await pressButtons('Add preparation');

        expect(screen.getByRole('heading', {name: 'Add preparation'})).toBeOnTheScreen();
        expect(screen.getByRole('radio', {name: 'Roam'})).toBeChecked();
    });

    it('joins the hero pool on a tap of the star', async () => {
        await pressControl('switch', 'Add to my heroes');

        expect(store.getState().poolHeroIds).toEqual(['saber']);
    });

    it('says so when a new pack drops it', async () => {
        await replacePack([{id: 'miya'}]);

        expect(screen.getByText('This hero is no longer listed')).toBeOnTheScreen();
    });

    it('shows its first lane when a new pack drops the selected one', async () => {
        await pressControl('radio', 'Roam');

        await replacePack([{id: 'saber', lanes: ['jungle']}]);

        expect(screen.getByText('Retribution')).toBeOnTheScreen();
    });
});

describe('a hero with Preparations', () => {
    const preparations = [createPreparation({heroId: 'saber', lane: 'mid'}), createPreparation({heroId: 'sun'})];

    beforeEach(() => openHeroPage('Saber', {preparations}));

    it('lists only its own', () => {
        expect(screen.getByRole('button', {name: /, Purify$/})).toHaveAccessibleName('Saber, Mid, Assassin, Purify');
    });

    it('opens one in the editor', async () => {
        await pressButtons('Saber, Mid, Assassin, Purify');

        expect(screen.getByRole('heading', {name: 'Edit preparation'})).toBeOnTheScreen();
    });

    it('is one of my heroes without a star', () => {
        expect(screen.getByRole('switch', {name: 'In my heroes'})).not.toBeChecked();
    });
});

it('removes a starred hero from the pool', async () => {
    await openHeroPage('Saber', {poolHeroIds: ['saber', 'sun']});

    await pressControl('switch', 'In my heroes');

    expect(store.getState().poolHeroIds).toEqual(['sun']);
});

describe('a hero that is only countered', () => {
    beforeEach(() => openHeroPage('Alice'));

    it.each([
        ['Counters', /None stands out in the data/],
        ['Items against Alice', /No particular item counters this hero/],
    ])('says that "%s" is empty', (sectionTitle, expectedText) => {
        expect(screen.getByLabelText(sectionTitle)).toHaveTextContent(expectedText);
    });

    it('explains the points under "Weak to"', () => {
        expect(screen.getByLabelText('Weak to')).toHaveTextContent(/in win rate points/);
    });

    it('says that it has no Preparation', () => {
        expect(screen.getByText(/^None yet/)).toBeOnTheScreen();
    });
});

describe('a hero of a 1.0.0 pack', () => {
    beforeEach(() => openHeroPage('Saber', {pack: createVersion1Pack(PACK_OPTIONS)}));

    it('lists its counters by name, without points', () => {
        expect(getCellLabels('Counters')).toEqual(['Alice', 'Bruno', 'Chou', 'Diggie', 'Estes', 'Fanny']);
    });

    it.each([/in win rate points/, /by match length/, /Quantum Charge/])('leaves out %s', (text) => {
        expect(screen.queryByText(text)).toBeNull();
    });

    it('lists the items against it', () => {
        expect(screen.getByLabelText('Items against Saber')).toHaveTextContent(/Tough Boots/);
    });
});
