import {fireEvent, screen} from '@testing-library/react-native';
import {createPreparation} from 'test/factories';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const MIYA_DRAFT = {allies: ['miya'], allyLanes: ['gold']};

function expectButton(name) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
}

function listSuggestedPicks() {
    return screen
        .getAllByRole('button', {name: /^Pick /})
        .map((row) => row.props.accessibilityLabel.match(/^Pick (\w+)/)[1]);
}

describe('slots', () => {
    it.each(['longPress', 'accessibilityAction'])('clears a slot on %s', async (eventName) => {
        await renderApp({draft: {enemies: ['estes']}});

        await runAndSettle(() => fireEvent(screen.getByRole('button', {name: 'Enemy 1, Estes'}), eventName));

        expectButton('Enemy 1, empty');
    });

    it('moves the marker in one tap', async () => {
        await renderApp({draft: MIYA_DRAFT});

        await pressControl('radio', 'I am ally 3');

        expectButton('Ally 1, Miya');
    });

    it('returns from the first build to Draft', async () => {
        await renderApp();

        await pressButtons('My hero, empty', 'Miya', 'Back');

        expectButton('My hero, Miya');
    });

    it('fixes a conflict in one tap', async () => {
        await renderApp({draft: {allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp']}});

        await pressButtons('Move Chou to Roam');

        expectButton('Lane for Ally 1, Roam');
    });

    it('names the main enemy threat', async () => {
        await renderApp({draft: {enemies: ['franco', 'estes']}});

        expect(screen.getByText('Heavy healing')).toBeOnTheScreen();
    });
});

describe('reset', () => {
    beforeEach(async () => {
        await renderApp({draft: MIYA_DRAFT});
        await pressButtons('Reset');
    });

    function confirmReset() {
        return runAndSettle(() => fireEvent.press(screen.getAllByRole('button', {name: 'Reset'}).at(-1)));
    }

    it('keeps the draft when declined', async () => {
        await pressButtons('Keep draft');

        expectButton('My hero, Miya');
    });

    it('clears the draft when confirmed', async () => {
        await confirmReset();

        expectButton('My hero, empty');
    });

    it('is reverted by Undo', async () => {
        await confirmReset();

        await pressButtons('Undo');

        expectButton('My hero, Miya');
    });
});

describe('suggestions', () => {
    async function enableMyHeroesFilter() {
        await pressButtons(/^Filter suggestions/);
        await pressControl('switch', 'My heroes only');
        await pressButtons('Done');
    }

    it('fills the next ban slot', async () => {
        await renderApp();

        await pressButtons(/^Ban Fanny/);

        expectButton('Ban 1, Fanny');
    });

    it('fills the next ally slot', async () => {
        await renderApp({draft: MIYA_DRAFT});

        await pressButtons(/^Pick Khufra/);

        expectButton('Ally 2, Khufra');
    });

    it('gives evidence with names', async () => {
        await renderApp({draft: {allies: ['kagura'], allyLanes: ['mid'], enemies: ['fanny', 'layla', 'valir']}});

        expectButton(
            'Pick Khufra. Top tier at your rank. Counters Fanny, Layla. Weak to Valir. Pairs with Kagura. Fills Roam',
        );
    });

    it('filters by the lane of my empty slot', async () => {
        await renderApp({draft: {allyLanes: ['exp'], laneManual: [true], enemies: ['estes']}});

        expect(listSuggestedPicks()).toEqual(['Chou', 'Terizla']);
    });

    it('filters to the prepared heroes', async () => {
        await renderApp({preparations: [createPreparation()]});

        await enableMyHeroesFilter();

        expect(listSuggestedPicks()).toEqual(['Kagura']);
    });

    it('explains "My heroes" when nothing is prepared', async () => {
        await renderApp();

        await enableMyHeroesFilter();

        expect(screen.getByText('“My heroes” are the ones you save in Preparation.')).toBeOnTheScreen();
    });

    it('says when the picks are complete', async () => {
        await renderApp({
            draft: {
                allies: ['miya', 'chou', 'kagura', 'ling', 'franco'],
                allyLanes: ['gold', 'exp', 'mid', 'jungle', 'roam'],
            },
        });

        expect(screen.getByText('Picks are complete')).toBeOnTheScreen();
    });

    it('adds the hero that closes a Team check gap', async () => {
        await renderApp({draft: {allies: ['miya', 'ling', 'kagura'], allyLanes: ['gold', 'jungle', 'mid']}});

        await pressButtons('Team check, No frontline, 67% physical', 'Low crowd control');

        expectButton('Ally 4, Franco');
    });
});
