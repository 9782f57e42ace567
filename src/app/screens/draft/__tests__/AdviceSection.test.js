import {fireEvent, screen} from '@testing-library/react-native';
import {createPack, createPreparation, HERO_OPTIONS} from 'test/factories';
import {getButton, pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const PICK_PHASE = {enemies: ['estes']};
const MY_GOLD_LANE = {allyLanes: ['gold'], laneManual: [true]};
const MY_HEROES_FIRST = {isMyHeroesFirst: true};

function listSuggestedPicks() {
    return screen
        .getAllByRole('button', {name: /^Pick /})
        .map((row) => row.props.accessibilityLabel.match(/^Pick (\w+)/)[1]);
}

async function chooseFilter(role, name) {
    await pressButtons(/^Filter suggestions/);
    await pressControl(role, name);
    await pressButtons('Done');
}

describe('suggestions', () => {
    it('fills the next ban slot', async () => {
        await renderApp();

        await pressButtons(/^Ban Fanny/);

        expect(getButton('Ban 1, Fanny')).toBeOnTheScreen();
    });

    it('fills the next ally slot', async () => {
        await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}});

        await pressButtons(/^Pick Khufra/);

        expect(getButton('Ally 2, Khufra')).toBeOnTheScreen();
    });

    it('reads the whole evidence to TalkBack', async () => {
        await renderApp({draft: {allies: ['kagura'], allyLanes: ['mid'], enemies: ['fanny', 'layla', 'valir']}});

        expect(
            getButton(
                'Pick Khufra. Top tier at your rank. Counters Fanny, Layla. Weak to Valir. Pairs with Kagura. Fills Roam',
            ),
        ).toBeOnTheScreen();
    });

    it('shows counts for names in a narrow list', async () => {
        await renderApp({draft: {enemies: ['fanny', 'layla', 'valir']}});

        await runAndSettle(() => fireEvent(getButton(/^Pick Khufra/), 'layout', {nativeEvent: {layout: {width: 320}}}));

        expect(screen.getByText('Counters 2')).toBeOnTheScreen();
    });

    it('follows the chosen rank', async () => {
        const pack = createPack({heroes: [{id: 'estes'}, {id: 'layla'}, {id: 'miya', tiersByBand: {low: 'S'}}]});
        await renderApp({pack, draft: PICK_PHASE});

        await pressButtons(/^Your rank/);
        await pressControl('radio', 'Low');

        expect(listSuggestedPicks()).toEqual(['Miya', 'Layla']);
    });

    it('says when the team is complete', async () => {
        await renderApp({
            draft: {
                allies: ['miya', 'chou', 'kagura', 'ling', 'franco'],
                allyLanes: ['gold', 'exp', 'mid', 'jungle', 'roam'],
            },
        });

        expect(screen.getByText('Your team is complete')).toBeOnTheScreen();
    });

    it('says when the bans are complete', async () => {
        await renderApp({draft: {bans: HERO_OPTIONS.slice(0, 10).map(({id}) => id)}});

        await pressControl('tab', 'Ban');

        expect(screen.getByText('Bans are complete')).toBeOnTheScreen();
    });
});

describe('the lane filter', () => {
    it('starts as the lane of my empty slot', async () => {
        await renderApp({draft: {...PICK_PHASE, ...MY_GOLD_LANE}});

        expect(listSuggestedPicks()).toEqual(['Miya', 'Layla']);
    });

    it('can be widened from my lane to all lanes', async () => {
        await renderApp({draft: {...PICK_PHASE, ...MY_GOLD_LANE}});

        await chooseFilter('radio', 'All lanes');

        expect(listSuggestedPicks()).toEqual(['Khufra', 'Fanny', 'Ling', 'Chou', 'Franco']);
    });

    it('shows its picks when chosen during the bans', async () => {
        await renderApp();

        await chooseFilter('radio', 'EXP, Open');

        expect(listSuggestedPicks()).toEqual(['Chou', 'Terizla']);
    });

    it('gives its lane to the picked hero', async () => {
        await renderApp();
        await chooseFilter('radio', 'Roam, Open');

        await pressButtons(/^Pick Chou/);

        expect(getButton('Lane for Ally 1, Roam, set by you')).toBeOnTheScreen();
    });

    it('ends with the pick', async () => {
        await renderApp();
        await chooseFilter('radio', 'Roam, Open');

        await pressButtons(/^Pick Franco/);

        expect(getButton('Filter suggestions, All lanes')).toBeOnTheScreen();
    });

    it('is set by one tap on an offered lane', async () => {
        await renderApp({draft: {allies: ['ling', 'kagura', 'terizla'], allyLanes: ['jungle', 'mid', 'exp']}});

        await pressButtons('Gold is open');

        expect(listSuggestedPicks()).toEqual(['Miya', 'Layla']);
    });

    it('can be cleared when no free hero passes it', async () => {
        await renderApp({draft: {...MY_GOLD_LANE, enemies: ['miya', 'layla']}});

        await pressButtons('Show all heroes');

        expect(listSuggestedPicks()).toHaveLength(5);
    });
});

describe('my heroes', () => {
    it('lead once the switch is on', async () => {
        await renderApp({draft: PICK_PHASE, poolHeroIds: ['layla'], preparations: [createPreparation()]});

        await chooseFilter('switch', 'My heroes first');

        expect(listSuggestedPicks()).toEqual(['Kagura', 'Layla', 'Khufra', 'Fanny', 'Ling']);
    });

    it('are followed by "Other heroes"', async () => {
        await renderApp({draft: PICK_PHASE, poolHeroIds: ['layla'], settings: MY_HEROES_FIRST});

        const texts = screen.getAllByText(/^(Layla|Other heroes|Khufra)$/).map(({props}) => props.children);

        expect(texts).toEqual(['Layla', 'Other heroes', 'Khufra']);
    });

    it.each([
        ['the switch is off', {draft: PICK_PHASE}],
        ['none passes the filter', {draft: {...PICK_PHASE, ...MY_GOLD_LANE}, settings: MY_HEROES_FIRST}],
    ])('leave out "Other heroes" when %s', async (_, options) => {
        await renderApp({...options, poolHeroIds: ['khufra']});

        expect(screen.queryByText('Other heroes')).toBeNull();
    });

    it('are named on the filter chip while they lead', async () => {
        await renderApp({draft: MY_GOLD_LANE, poolHeroIds: ['layla'], settings: MY_HEROES_FIRST});

        expect(getButton('Filter suggestions, Gold, My heroes first')).toBeOnTheScreen();
    });

    it('are marked in a ban row', async () => {
        await renderApp({poolHeroIds: ['fanny']});

        expect(getButton(/^Ban Fanny\. One of my heroes\./)).toBeOnTheScreen();
    });

    it('are named by a ban row that counters them', async () => {
        await renderApp({draft: MY_GOLD_LANE, poolHeroIds: ['layla', 'fanny']});

        expect(screen.getByText('Counters your Layla')).toBeOnTheScreen();
    });

    it('can be edited from the filter sheet', async () => {
        await renderApp();

        await pressButtons(/^Filter suggestions/, 'Edit my heroes');

        expect(screen.getByText('Tap a hero to add or remove it.')).toBeOnTheScreen();
    });
});

describe('the Match tab', () => {
    const NINE_PICKS = {
        allies: ['miya', 'chou', 'kagura', 'ling'],
        allyLanes: ['gold', 'exp', 'mid', 'jungle'],
        enemies: ['layla', 'terizla', 'valir', 'fanny', 'estes'],
    };

    it('is absent before the fifth enemy', async () => {
        await renderApp({draft: {...NINE_PICKS, enemies: ['layla', 'terizla', 'valir', 'fanny']}});

        expect(screen.queryByRole('tab', {name: 'Match'})).toBeNull();
    });

    it('is not selected before the tenth pick', async () => {
        await renderApp({draft: NINE_PICKS});

        expect(screen.getByRole('tab', {name: 'Match'})).not.toBeSelected();
    });

    it('is selected by the tenth pick', async () => {
        await renderApp({draft: NINE_PICKS});

        await pressButtons(/^Pick Khufra/);

        expect(screen.getByRole('tab', {name: 'Match'})).toBeSelected();
    });

    it('replaces the build strip', async () => {
        await renderApp({draft: NINE_PICKS});
        const buildStrip = getButton('Miya build');

        await pressControl('tab', 'Match');

        expect(buildStrip).not.toBeOnTheScreen();
    });

    it('is replaced by Pick when an enemy is cleared', async () => {
        await renderApp({draft: NINE_PICKS});
        await pressControl('tab', 'Match');

        await runAndSettle(() => fireEvent(getButton('Enemy 1, Layla'), 'longPress'));

        expect(screen.getByRole('tab', {name: 'Pick'})).toBeSelected();
    });

    it('leads through Next match to the bans', async () => {
        await renderApp({draft: NINE_PICKS});

        await pressButtons(/^Pick Khufra/, 'Next match', 'Reset draft');

        expect(screen.getByRole('tab', {name: 'Ban'})).toBeSelected();
    });
});
