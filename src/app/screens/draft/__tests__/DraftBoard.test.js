import {fireEvent, screen} from '@testing-library/react-native';
import {createPack, HERO_OPTIONS} from 'test/factories';
import {getButton, pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

const MIYA_DRAFT = {allies: ['miya'], allyLanes: ['gold']};
const GOLD_CONFLICT = {allies: ['miya', 'layla'], allyLanes: ['gold', 'gold']};

describe('slots', () => {
    it.each(['longPress', 'accessibilityAction'])('clears a slot on %s', async (eventName) => {
        await renderApp({draft: {enemies: ['estes']}});

        await runAndSettle(() => fireEvent(getButton('Enemy 1, Estes'), eventName));

        expect(getButton('Enemy 1, empty')).toBeOnTheScreen();
    });

    it('moves the marker in one tap', async () => {
        await renderApp({draft: MIYA_DRAFT});

        await pressControl('radio', 'I am ally 3');

        expect(screen.getByRole('radio', {name: 'I am ally 3'})).toBeChecked();
    });

    it('returns from the first build to Draft', async () => {
        await renderApp();

        await pressButtons('My hero, empty', 'Miya', 'Back');

        expect(getButton('My hero, Miya')).toBeOnTheScreen();
    });

    it('opens Build from my filled slot', async () => {
        await renderApp({draft: MIYA_DRAFT});

        await pressButtons('My hero, Miya');

        expect(screen.getByText('Reason for windtalker')).toBeOnTheScreen();
    });

    it('names the main enemy threat', async () => {
        await renderApp({draft: {enemies: ['franco', 'estes']}});

        expect(screen.getByText('Heavy healing')).toBeOnTheScreen();
    });
});

describe('lanes', () => {
    it('marks a chosen lane as manual', async () => {
        await renderApp({draft: MIYA_DRAFT});

        await pressButtons('Lane for Ally 1, Gold');
        await pressControl('radio', 'Mid, Open');

        expect(getButton('Lane for Ally 1, Mid, set by you')).toBeOnTheScreen();
    });

    it('restores the automatic lane', async () => {
        await renderApp({draft: {allies: ['miya'], allyLanes: ['mid'], laneManual: [true]}});

        await pressButtons(/^Lane for Ally 1/);
        await pressControl('radio', 'Automatic');

        expect(getButton('Lane for Ally 1, Gold')).toBeOnTheScreen();
    });

    it('fixes a conflict in one tap', async () => {
        await renderApp({draft: {allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp']}});

        await pressButtons('Move Chou to Roam');

        expect(getButton('Lane for Ally 1, Roam')).toBeOnTheScreen();
    });

    it('offers several moves as one fix', async () => {
        const pack = createPack({heroes: [...HERO_OPTIONS, {id: 'baxia', lanes: ['roam', 'jungle']}]});
        await renderApp({pack, draft: {allies: ['chou', 'terizla', 'baxia'], allyLanes: ['exp', 'exp', 'roam']}});

        await pressButtons('Fix lanes');

        expect(getButton('Lane for Ally 3, Jungle')).toBeOnTheScreen();
    });

    it('opens the lanes of the later ally from a conflict without a fix', async () => {
        await renderApp({draft: GOLD_CONFLICT});

        await pressButtons('Move Miya or Layla');

        expect(screen.getByRole('heading', {name: 'Lane for Layla'})).toBeOnTheScreen();
    });

    it('names both lanes of two conflicts', async () => {
        await renderApp({
            draft: {allies: ['miya', 'layla', 'kagura', 'valir'], allyLanes: ['gold', 'gold', 'mid', 'mid']},
        });

        expect(screen.getByText('Gold, Mid conflicts')).toBeOnTheScreen();
    });

    it('names one conflict in Indonesian', async () => {
        await renderApp({draft: GOLD_CONFLICT, settings: {languageOverride: 'id'}});

        expect(screen.getByText('Lane Gold bentrok')).toBeOnTheScreen();
    });
});

describe('Team check', () => {
    const BALANCED_TEAM = {
        allies: [null, 'kagura', 'ling', 'terizla'],
        allyLanes: ['gold', 'mid', 'jungle', 'exp'],
        laneManual: [true],
    };

    it('summarizes the first gap', async () => {
        await renderApp({draft: BALANCED_TEAM});

        expect(getButton('Team check, No frontline, 67% physical')).toBeOnTheScreen();
    });

    it('counts the open lanes when they are the only gap', async () => {
        await renderApp({draft: {allies: ['franco', 'kagura', 'ling'], allyLanes: ['roam', 'mid', 'jungle']}});

        expect(getButton('Team check, 2 lanes open, 67% physical')).toBeOnTheScreen();
    });

    it('adds the offered hero outside my empty Gold slot', async () => {
        await renderApp({draft: BALANCED_TEAM});

        await pressButtons(/^Team check/, 'Nobody can take the first hit');

        expect(getButton('Ally 5, Khufra')).toBeOnTheScreen();
    });

    it('adds the offered hero in the lane that its row names', async () => {
        const draft = {
            allies: ['miya', 'kagura', 'ling'],
            allyLanes: ['gold', 'mid', 'jungle', 'roam'],
            laneManual: [false, false, false, true],
            bans: ['khufra'],
        };
        await renderApp({draft});

        await pressButtons(/^Team check/, 'EXP and Roam are open');

        expect(getButton('Lane for Ally 5, EXP')).toBeOnTheScreen();
    });

    it('calls a mix within 80% balanced', async () => {
        await renderApp({draft: BALANCED_TEAM});

        await pressButtons(/^Team check/);

        expect(screen.getByText('Balanced damage')).toBeOnTheScreen();
    });

    it('does not call a physical team balanced', async () => {
        await renderApp({draft: {allies: ['miya', 'khufra', 'ling'], allyLanes: ['gold', 'roam', 'jungle']}});

        await pressButtons(/^Team check/);

        expect(screen.queryByText('Balanced damage')).toBeNull();
    });
});
