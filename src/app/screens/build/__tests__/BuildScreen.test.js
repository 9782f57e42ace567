import {fireEvent, screen} from '@testing-library/react-native';
import {colors} from 'app/theme';
import {createCounterRule, createPack, createPreparation, createVersion1Pack} from 'test/factories';
import {getButton, pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const LING_DRAFT = {allies: ['ling'], allyLanes: ['jungle'], enemies: ['estes', 'franco']};
const KAGURA_DRAFT = {allies: ['kagura'], allyLanes: ['mid']};

async function openBuild(options) {
    const {store} = await renderApp(options);
    await pressButtons(/^My hero, /);

    return store;
}

describe('items', () => {
    beforeEach(() => openBuild({draft: LING_DRAFT}));

    it('shows the blessing on the boots', () => {
        expect(getButton('Swift Boots')).toHaveTextContent(/Blessing · Ice Retribution/);
    });

    it('labels the two core items', () => {
        expect(screen.getAllByText('Core')).toHaveLength(2);
    });

    it('names the item that a counter replaced', () => {
        expect(getButton('Sea Halberd')).toHaveTextContent(/ReplacesHaas Claws/);
    });

    it('counts the replaced items', () => {
        expect(screen.getByText('1 item changed for this enemy team')).toBeOnTheScreen();
    });

    it('omits "Buy early" for a replacement that did not move', () => {
        expect(screen.queryByText('Buy early')).not.toBeOnTheScreen();
    });

    it('lists a counter that got no slot', () => {
        expect(getButton('Tough Boots')).toHaveTextContent(/Against Franco/);
    });

    it('says when it falls back to another lane', async () => {
        await pressButtons('Jungle');

        await pressControl('radio', /^Gold/);

        expect(screen.getByText('No Gold build for Ling. This is the Jungle build.')).toBeOnTheScreen();
    });

    it('shows the new build after Change hero', async () => {
        await pressButtons('Change hero', 'Miya');

        expect(screen.getByRole('heading', {name: 'Miya'})).toBeOnTheScreen();
    });
});

describe('counter badges', () => {
    const counterRules = [
        createCounterRule({enemyTag: 'healer', itemId: 'sea-halberd', buyPosition: 3}),
        createCounterRule({enemyTag: 'crowdControl', itemId: 'malefic-roar', buyPosition: 4}),
    ];

    beforeEach(() => openBuild({draft: LING_DRAFT, pack: createPack({counterRules})}));

    it('gives a replacement the gold badge', () => {
        expect(screen.getByText('Counter · Estes')).toHaveStyle({color: colors.onAccent});
    });

    it('gives a base item the outlined badge', () => {
        expect(screen.getByText('Counter · Franco')).toHaveStyle({color: colors.text});
    });

    it('says "Buy early" on a moved base item', () => {
        expect(getButton('Malefic Roar')).toHaveTextContent(/Buy early/);
    });

    it('says "Buy early" on a moved replacement', () => {
        expect(getButton('Sea Halberd')).toHaveTextContent(/3Sea Halberd.*Buy early/);
    });
});

describe('without a preparation', () => {
    beforeEach(() => openBuild({draft: KAGURA_DRAFT}));

    it('shows each talent with its effect', () => {
        expect(screen.getByRole('listitem', {name: 'Weapon Master'})).toHaveTextContent(/Summary of weapon-master/);
    });

    it('names the second spell', () => {
        expect(screen.getByText('Also played: Flicker')).toBeOnTheScreen();
    });

    it('opens the editor from Prepare', async () => {
        await pressButtons('Prepare');

        expect(screen.getByRole('heading', {name: 'Add preparation'})).toBeOnTheScreen();
    });

    it.each([
        [360, 1],
        [320, 0],
    ])('at a width of %i, shows the label of Prepare %i times', async (width, expectedCount) => {
        const title = screen.getByRole('heading', {name: 'Build'});

        await runAndSettle(() => fireEvent(title, 'layout', {nativeEvent: {layout: {width}}}));

        expect(screen.queryAllByText('Prepare')).toHaveLength(expectedCount);
    });
});

describe('with a preparation', () => {
    const preparation = createPreparation({talentIds: ['rupture', 'tenacity', 'killing-spree']});

    beforeEach(() => openBuild({draft: KAGURA_DRAFT, preparations: [preparation]}));

    it('shows the prepared talents', () => {
        expect(screen.getByText('Killing Spree')).toBeOnTheScreen();
    });

    it('notes the preparation under both loadout entries', () => {
        expect(screen.getAllByText('Your preparation')).toHaveLength(2);
    });

    it('omits the second spell', () => {
        expect(screen.queryByText(/^Also played/)).not.toBeOnTheScreen();
    });

    it('opens that entry from Edit', async () => {
        await pressButtons('Edit preparation');

        expect(screen.getByRole('heading', {name: 'Edit preparation'})).toBeOnTheScreen();
    });
});

it('moves the prepared entry when Edit changes its lane', async () => {
    const {store} = await renderApp({draft: KAGURA_DRAFT, preparations: [createPreparation()]});
    await pressButtons('My hero, Kagura', 'Edit preparation');
    await pressControl('tab', 'Lane');
    await pressControl('radio', /^Gold/);

    await pressButtons('Next: emblem', 'Next: spell', 'Save');

    expect(store.getState().preparations.map(({lane}) => lane)).toEqual(['gold']);
});

describe('item sheet', () => {
    beforeEach(() => openBuild({draft: LING_DRAFT}));

    it.each([
        ['shop category', 'In the shop under Attack'],
        ['price', '2,000'],
        ['components', 'Legion Sword'],
        ["components' prices", '910'],
        ["components' own components", 'Dagger + Dagger'],
        ['combine price', '840'],
    ])('shows the %s', async (_, expectedText) => {
        await pressButtons('Sea Halberd');

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('opens for an item under Also consider', async () => {
        await pressButtons('Tough Boots');

        expect(screen.getByRole('heading', {name: 'Tough Boots'})).toBeOnTheScreen();
    });

    it('closes with Done', async () => {
        await pressButtons('Sea Halberd', 'Done');

        expect(screen.queryByText('Built from')).not.toBeOnTheScreen();
    });
});

describe('after my slot is cleared', () => {
    beforeEach(async () => {
        const store = await openBuild({draft: LING_DRAFT});
        await runAndSettle(() => store.actions.clearSlot({slotGroup: 'allies', slotIndex: 0}));
    });

    it('asks for a hero', () => {
        expect(screen.getByRole('heading', {name: 'Choose your hero to get a build'})).toBeOnTheScreen();
    });

    it('opens the picker from "Choose hero"', async () => {
        await pressButtons('Choose hero');

        expect(screen.getByLabelText('Search heroes')).toBeOnTheScreen();
    });
});

describe('with a 1.0.0 pack', () => {
    beforeEach(() => openBuild({draft: LING_DRAFT, pack: createVersion1Pack()}));

    it('omits the talents', () => {
        expect(screen.queryByLabelText('Talents')).not.toBeOnTheScreen();
    });

    it("shows an item's category without a recipe", async () => {
        await pressButtons('Sea Halberd');

        expect(screen.getByText('Attack')).toBeOnTheScreen();
    });
});
