import {screen, within} from '@testing-library/react-native';
import bundledPack from 'core/data/contentPack.json';
import {createPreparation} from 'test/factories';
import {pressButtons, pressControl, renderApp, renderPanel, runAndSettle} from 'test/renderApp';
import {createTestServices} from 'test/startStore';

const MIYA_DRAFT = {allies: ['miya'], allyLanes: ['gold']};

describe('a fresh install offline', () => {
    it('shows twenty empty slots', async () => {
        await renderApp({pack: bundledPack});

        expect(screen.getAllByRole('button', {name: /^(My hero|(Ally|Enemy|Ban) \d+), empty$/})).toHaveLength(20);
    });

    it('offers the bundled heroes', async () => {
        await renderApp({pack: bundledPack});

        await pressButtons('Enemy 1, empty', 'Akai');

        expect(screen.getByRole('button', {name: 'Enemy 1, Akai'})).toBeOnTheScreen();
    });
});

describe('choosing my hero', () => {
    beforeEach(async () => {
        await renderApp();
        await pressButtons('My hero, empty', 'Miya');
    });

    it.each([
        ['emblem', 'Marksman'],
        ['spell', 'Inspire'],
    ])('shows the %s at once', (_, expectedName) => {
        expect(screen.getByText(expectedName)).toBeOnTheScreen();
    });

    it('shows six items, each with a reason', () => {
        expect(screen.getAllByRole('button', {name: /^Reason for/})).toHaveLength(6);
    });
});

describe('adding an enemy healer', () => {
    beforeEach(async () => {
        await renderApp({draft: MIYA_DRAFT});
        await pressButtons('Enemy 1, empty', 'Estes', 'My hero, Miya');
    });

    it('badges an anti-heal item', () => {
        expect(
            within(screen.getByRole('button', {name: 'Sea Halberd'})).getByText('Counter · Estes'),
        ).toBeOnTheScreen();
    });

    it('leaves the two core items unchanged', () => {
        const [firstCard, secondCard] = screen.getAllByRole('button', {name: /^Reason for/});

        expect(firstCard).toHaveTextContent(/Swift Boots/);
        expect(secondCard).toHaveTextContent(/Corrosion Scythe/);
    });
});

describe('adding a second Gold-only ally', () => {
    beforeEach(async () => {
        await renderApp({draft: MIYA_DRAFT});
        await pressButtons('Ally 2, empty', 'Layla');
    });

    it('flags both lane chips', () => {
        expect(screen.getAllByRole('button', {name: /^Lane for Ally [12], Gold lane conflict$/})).toHaveLength(2);
    });

    it('shows a banner that names the lane', () => {
        expect(screen.getByText('Gold lane conflict')).toBeOnTheScreen();
    });
});

it('keeps a manual lane when another ally is added', async () => {
    await renderApp();
    await pressButtons('Ally 2, empty', 'Chou', 'Lane for Ally 2, EXP');
    await pressControl('radio', 'Mid, Open');

    await pressButtons('Ally 3, empty', 'Terizla');

    expect(screen.getByRole('button', {name: 'Lane for Ally 2, Mid, set by you'})).toBeOnTheScreen();
});

describe.each([
    ['the app', renderApp, 2],
    ['the panel', renderPanel, 1],
])('a prepared build in %s', (_, renderSurface, expectedNoteCount) => {
    beforeEach(async () => {
        await renderSurface({draft: {allies: ['kagura'], allyLanes: ['mid']}, preparations: [createPreparation()]});
        await pressButtons('Kagura build');
    });

    it('shows the prepared spell', () => {
        expect(screen.getByText('Purify')).toBeOnTheScreen();
    });

    it('shows the preparation note', () => {
        expect(screen.getAllByText('Your preparation')).toHaveLength(expectedNoteCount);
    });
});

it('suggests five free heroes with reasons after four bans', async () => {
    await renderApp({draft: {...MIYA_DRAFT, bans: ['khufra', 'fanny', 'ling', 'chou']}});

    const labels = screen.getAllByRole('button', {name: /^Pick /}).map((row) => row.props.accessibilityLabel);

    expect(labels.map((label) => label.split('. ').slice(0, 2))).toEqual([
        ['Pick Estes', 'Solid at your rank'],
        ['Pick Franco', 'Solid at your rank'],
        ['Pick Kagura', 'Solid at your rank'],
        ['Pick Valir', 'Solid at your rank'],
        ['Pick Atlas', 'Playable at your rank'],
    ]);
});

describe('an overlay first started 25 h ago', () => {
    let services;

    beforeEach(async () => {
        ({services} = await renderApp({trialAgeHours: 25}));
        await pressControl('tab', 'Overlay');
    });

    it('reads Locked', () => {
        expect(screen.getByText('Locked')).toBeOnTheScreen();
    });

    it('does not start', async () => {
        await pressButtons('Start overlay');

        expect(services.overlay.windows.getState().isHandleVisible).toBe(false);
    });

    it('is unlocked for 3 h by a completed ad', async () => {
        await pressButtons('Watch ad to unlock 3 h');

        expect(screen.getByText('Unlocked until 13:00')).toBeOnTheScreen();
    });

    it('starts after a completed ad', async () => {
        await pressButtons('Watch ad to unlock 3 h');

        expect(services.overlay.windows.getState().isHandleVisible).toBe(true);
    });
});

describe('the panel closing over another app', () => {
    let services;

    beforeEach(async () => {
        ({services} = await renderApp());
        await pressControl('tab', 'Overlay');
        await pressButtons('Start overlay');
        services.appLifecycle.enterBackground();
        await runAndSettle(services.overlay.openPanel);
        await runAndSettle(services.overlay.closePanel);
    });

    it('leaves the handle', () => {
        expect(services.overlay.windows.getState().isHandleVisible).toBe(true);
    });

    it('requests no ad', () => {
        expect(services.adGate.requestCount).toBe(0);
    });
});

describe('an Indonesian phone', () => {
    beforeEach(async () => {
        const services = createTestServices({draft: MIYA_DRAFT});
        services.device.locale = 'id-ID';
        await renderApp({services});
    });

    it('shows Indonesian labels', () => {
        expect(screen.getByText('Tim kamu')).toBeOnTheScreen();
    });

    it('shows Indonesian suggestion reasons', () => {
        expect(screen.getByText('Tier teratas di rank kamu')).toBeOnTheScreen();
    });

    it('shows Indonesian item reasons', async () => {
        await pressButtons('Hero saya, Miya');

        expect(screen.getByText('Alasan swift-boots')).toBeOnTheScreen();
    });
});
