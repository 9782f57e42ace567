import {Keyboard} from 'react-native';
import {screen} from '@testing-library/react-native';
import {CornerMark, RateBar} from 'app/components';
import {createPack, createPreparation, createVersion1Pack, HERO_OPTIONS} from 'test/factories';
import {pressButtons, pressControl, renderApp, submitQuery, typeQuery} from 'test/renderApp';

const ALICE = {id: 'alice', roles: ['tank', 'mage'], lanes: ['exp'], tiersByBand: {low: 'S'}, winRate: 53};
const PACK_OPTIONS = {heroes: [...HERO_OPTIONS, {...ALICE, patchChange: 'nerfed'}]};

async function openTierList(options) {
    await renderApp({pack: createPack(PACK_OPTIONS), ...options});
    await pressControl('tab', /Tier/);
}

function getRows() {
    return screen.queryAllByRole('button', {name: /, Tier /});
}

function getRowNames() {
    return getRows().map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function selectLane(laneName) {
    await pressButtons(/^Lane, /);
    await pressControl('radio', laneName);
}

describe('the Tier List', () => {
    beforeEach(() => openTierList());

    it('lists the best tier first, with one decimal', () => {
        expect(getRows()[0]).toHaveAccessibleName('Khufra, Tier S, Win 52.3%, Pick 1.0%, Ban 1.0%, Tank');
    });

    it('dates the data with its patch', () => {
        expect(screen.getByText('Data as of 4 Jan 2027 Patch 1.2.3')).toBeOnTheScreen();
    });

    it('shows both roles of a hero', () => {
        expect(screen.getByText('Tank · Mage')).toBeOnTheScreen();
    });

    it('marks the icon of a hero that the patch changed', () => {
        expect(screen.UNSAFE_getByType(CornerMark).props.icon).toBe('arrow-down-bold');
    });

    it("reads out a hero's patch change", () => {
        expect(screen.getByRole('button', {name: /^Alice, .*, Nerfed$/})).toBeOnTheScreen();
    });

    it('explains the patch marks', () => {
        expect(screen.getByText('This patch:')).toBeOnTheScreen();
    });

    it("scales a search result's bar to the whole rank band", async () => {
        await typeQuery('layla');

        expect(screen.UNSAFE_getByType(RateBar).props.share).toBe(0);
    });

    it('moves the bar to the sorted rate', async () => {
        await typeQuery('fanny');

        await pressButtons('Sort by Ban');

        expect(screen.UNSAFE_getByType(RateBar).props.share).toBe(1);
    });

    it('sorts by a rate', async () => {
        await pressButtons('Sort by Win');

        expect(getRowNames()[0]).toBe('Ling');
    });

    it('reverses the sort on a second tap', async () => {
        await pressButtons('Sort by Win', 'Sort by Win, highest first');

        expect(getRowNames()[0]).toBe('Layla');
    });

    it('filters by role', async () => {
        await pressControl('tab', 'Mage');

        expect(getRowNames()).toEqual(['Alice', 'Kagura', 'Valir']);
    });

    it('filters by lane', async () => {
        await selectLane('Jungle');

        expect(getRowNames()).toEqual(['Fanny', 'Ling']);
    });

    it('closes the lane sheet after a choice', async () => {
        await selectLane('Jungle');

        expect(screen.queryByRole('radio', {name: 'All lanes'})).toBeNull();
    });

    it('searches within the selected lane', async () => {
        await selectLane('Jungle');

        await typeQuery('l');

        expect(getRowNames()).toEqual(['Ling']);
    });

    it('opens the best match on submit', async () => {
        await submitQuery('fani');

        expect(screen.getByRole('heading', {name: 'Fanny'})).toBeOnTheScreen();
    });

    it('opens no hero on submitting punctuation', async () => {
        await submitQuery('.');

        expect(screen.queryByRole('heading', {name: 'Hero'})).toBeNull();
    });

    it.each([/^Khufra, /, 'Lane, All lanes'])('closes the keyboard on a tap of %s', async (buttonName) => {
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

        await pressButtons(buttonName);

        expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    });

    it('widens a search without results to all heroes', async () => {
        await selectLane('Roam');
        await typeQuery('fanny');

        await pressButtons('Search all heroes');

        expect(getRowNames()).toEqual(['Fanny']);
    });

    it('clears filters that no hero passes', async () => {
        await selectLane('Gold');
        await pressControl('tab', 'Support');

        await pressButtons('Show all heroes');

        expect(getRowNames()[0]).toBe('Khufra');
    });

    it('ranks by the selected rank band', async () => {
        await pressControl('radio', 'Epic');

        expect(getRowNames()[0]).toBe('Alice');
    });

    it('shares its rank band with Draft', async () => {
        await pressControl('radio', 'Epic');

        await pressControl('tab', 'Draft');

        expect(screen.getByRole('button', {name: 'Your rank, Low, Epic'})).toBeOnTheScreen();
    });
});

it('lists a hero under a lane that I prepared it for', async () => {
    await openTierList({preparations: [createPreparation({heroId: 'miya', lane: 'jungle'})]});

    await selectLane('Jungle');

    expect(getRowNames()).toEqual(['Fanny', 'Ling', 'Miya']);
});

it('uses a decimal comma in Indonesian', async () => {
    await openTierList({settings: {languageOverride: 'id'}});

    expect(screen.getByText('52,3%')).toBeOnTheScreen();
});

it('has no patch legend on a 1.0.0 pack', async () => {
    await openTierList({pack: createVersion1Pack(PACK_OPTIONS)});

    expect(screen.queryByText('This patch:')).toBeNull();
});
