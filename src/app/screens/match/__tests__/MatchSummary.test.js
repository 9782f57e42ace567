import {screen, within} from '@testing-library/react-native';
import {colors} from 'app/theme';
import {createPreparation, createVersion1Pack} from 'test/factories';
import {createPackWithOptions, DURATION_SENTENCE_CASES, MATCH_DRAFT} from 'test/matchFixture';
import {pressButtons, pressControl, renderApp} from 'test/renderApp';

async function openMatchTab(options) {
    const result = await renderApp({draft: MATCH_DRAFT, ...options});
    await pressControl('tab', 'Match');

    return result;
}

function getBuildCard() {
    return within(screen.getByRole('button', {name: 'Khufra build'}));
}

function getOpponentCard() {
    return within(screen.getByRole('button', {name: /Roam opponent$/}));
}

describe('the build card', () => {
    it.each([
        ['the first item', 'Swift Boots'],
        ['the last item', 'Malefic Roar'],
        ['the blessing', 'Blessing · Conceal'],
        ['an item to consider', 'Tough Boots'],
        ['the emblem', 'Marksman emblem'],
        ['a talent', 'Weapon Master'],
        ['the second spell', 'Also: Flicker'],
    ])('names %s', async (_, expectedText) => {
        await openMatchTab();

        expect(getBuildCard().getByText(expectedText)).toBeOnTheScreen();
    });

    it('tells TalkBack whom an item counters', async () => {
        await openMatchTab();

        expect(getBuildCard().getByLabelText('Sea Halberd, Counters Estes')).toBeOnTheScreen();
    });

    it.each([
        ['spell', 'Purify'],
        ['note', 'Your preparation'],
    ])('shows the %s of a Preparation', async (_, expectedText) => {
        await openMatchTab({preparations: [createPreparation({heroId: 'khufra', lane: 'roam', spellId: 'purify'})]});

        expect(getBuildCard().getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows no note without a Preparation', async () => {
        await openMatchTab();

        expect(getBuildCard().queryByText('Your preparation')).toBeNull();
    });

    it('names a replacement in gold', async () => {
        await openMatchTab();

        expect(getBuildCard().getByText('Sea Halberd')).toHaveStyle({color: colors.accent});
    });

    it('says when the build is that of another lane', async () => {
        await openMatchTab({draft: {...MATCH_DRAFT, allyLanes: ['exp', 'gold', 'roam', 'mid', 'jungle']}});

        expect(getBuildCard().getByText(/This is the Roam build/)).toBeOnTheScreen();
    });

    it('opens Build', async () => {
        await openMatchTab();

        await pressButtons('Khufra build');

        expect(screen.getByRole('heading', {name: 'Buy order'})).toBeOnTheScreen();
    });
});

describe('an unlisted lane opponent', () => {
    it.each([
        ['as likely', 'Likely Roam opponent'],
        ['by name', 'Estes'],
        ['with no figure', 'No figure'],
        ['with its damage type', 'Magic damage'],
        ['with my item against it', 'Counter with Sea Halberd'],
    ])('is shown %s', async (_, expectedText) => {
        await openMatchTab();

        expect(getOpponentCard().getByText(expectedText)).toBeOnTheScreen();
    });

    it('is selected in the sheet', async () => {
        await openMatchTab();

        await pressButtons('Change');

        expect(screen.getByRole('radio', {name: 'Estes, Roam'})).toBeChecked();
    });
});

describe('choosing another lane opponent', () => {
    let services;

    beforeEach(async () => {
        ({services} = await openMatchTab());
        await pressButtons('Change');
        await pressControl('radio', 'Valir, Mid');
    });

    it('closes the sheet', () => {
        expect(screen.queryByText('Who is in your lane?')).toBeNull();
    });

    it('shows its relation to me', () => {
        expect(getOpponentCard().getByText('Counters you')).toBeOnTheScreen();
    });

    it('shows its points', () => {
        expect(getOpponentCard().getByText('−2.1')).toBeOnTheScreen();
    });

    it('drops "Likely"', () => {
        expect(getOpponentCard().getByText('Roam opponent')).toBeOnTheScreen();
    });

    it('holds over a restart', async () => {
        screen.unmount();

        await openMatchTab({services});

        expect(getOpponentCard().getByText('Valir')).toBeOnTheScreen();
    });
});

describe('the matchups', () => {
    it.each([
        ['Counters', /CountersFanny\+3.4Layla\+1.5$/],
        ['Weak to', /Weak toValir−2.1$/],
        ['No figure', /No figureEstesFranco$/],
    ])('list the enemies under "%s"', async (name, expectedText) => {
        await openMatchTab();

        expect(screen.getByRole('listitem', {name})).toHaveTextContent(expectedText);
    });

    it('omit an empty relation', async () => {
        await openMatchTab({draft: {...MATCH_DRAFT, enemies: ['fanny', 'layla', 'terizla', 'estes', 'franco']}});

        expect(screen.queryByText('Weak to')).toBeNull();
    });

    it('explain their points on a tap', async () => {
        await openMatchTab();

        await pressButtons(/^What points mean/);

        expect(screen.getByText(/wins 3 more matches in 100/)).toBeOnTheScreen();
    });

    it('close the explanation on Done', async () => {
        await openMatchTab();

        await pressButtons(/^What points mean/, 'Done');

        expect(screen.queryByText(/wins 3 more matches in 100/)).toBeNull();
    });
});

describe('the match length', () => {
    it.each(DURATION_SENTENCE_CASES)('says "%s"', async (expectedSentence, winRatesByDuration) => {
        await openMatchTab({pack: createPackWithOptions({khufra: {winRatesByDuration}})});

        expect(screen.getByText(expectedSentence)).toBeOnTheScreen();
    });

    it('has no sentence for equal teams', async () => {
        await openMatchTab();

        expect(screen.queryByText(/wins more/)).toBeNull();
    });

    it('counts the heroes of an incomplete team', async () => {
        await openMatchTab({draft: {...MATCH_DRAFT, allies: ['khufra', 'miya'], allyLanes: ['roam', 'gold']}});

        expect(screen.getByRole('img', {name: '20+ minutes: Your team 2/5 50.0%, Enemy 50.0%'})).toBeOnTheScreen();
    });
});

it.each(['Physical 60%', 'Magic 40%', 'Main threat: Heavy healing'])(
    'describes the enemy team with "%s"',
    async (expectedText) => {
        await openMatchTab();

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
);

it('opens the confirmation of the next match', async () => {
    await openMatchTab();

    await pressButtons('Next match');

    expect(screen.getByRole('button', {name: 'Reset draft'})).toBeOnTheScreen();
});

describe('on a 1.0.0 pack', () => {
    beforeEach(() => openMatchTab({pack: createVersion1Pack()}));

    it('gives a relation without a figure', () => {
        expect(screen.getByRole('listitem', {name: 'Weak to'})).toHaveTextContent(/Weak toValir$/);
    });

    it.each([
        ['the talents', 'Weapon Master'],
        ['the caption of the points', /win rate points/],
        ['the match length', 'Win rate by match length'],
    ])('omits %s', (_, text) => {
        expect(screen.queryByText(text)).toBeNull();
    });

    it('offers the five enemies as the lane opponent', async () => {
        await pressButtons('Change');

        expect(screen.getAllByRole('radio', {name: /^\w+, (Gold|EXP|Mid|Jungle|Roam)$/})).toHaveLength(5);
    });
});
