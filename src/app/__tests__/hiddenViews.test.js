import {screen} from '@testing-library/react-native';
import {createCatalog} from 'core/content';
import {createPack, HERO_OPTIONS} from 'test/factories';
import {pressButtons, pressControl, renderApp, runAndSettle} from 'test/renderApp';

function addEnemy(store) {
    return runAndSettle(() => store.actions.setHero({slotGroup: 'enemies', slotIndex: 0, heroId: 'estes'}));
}

describe('behind the game', () => {
    async function addEnemyOverGame({store, services}) {
        await runAndSettle(store.actions.startOverlay);
        services.appLifecycle.enterBackground();
        await runAndSettle(services.overlay.openPanel);
        await addEnemy(store);
    }

    it('does not render a tab on a change from the panel', async () => {
        await addEnemyOverGame(await renderApp());

        expect(screen.getByLabelText('Enemy 1, empty', {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it('does not render a stack screen on a change from the panel', async () => {
        const app = await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}});
        await pressButtons('My hero, Miya');

        await addEnemyOverGame(app);

        expect(screen.queryByText('Sea Halberd', {includeHiddenElements: true})).toBeNull();
    });

    it('closes an open sheet', async () => {
        const app = await renderApp();
        await pressButtons('Reset');
        await addEnemyOverGame(app);

        await runAndSettle(app.services.appLifecycle.enterForeground);

        expect(screen.queryByText('Next match')).toBeNull();
    });

    it('shows changes from the panel on return', async () => {
        const app = await renderApp();
        await addEnemyOverGame(app);

        await runAndSettle(app.services.appLifecycle.enterForeground);

        expect(screen.getByRole('button', {name: 'Enemy 1, Estes'})).toBeOnTheScreen();
    });
});

describe('a hidden tab', () => {
    it('does not render on a store change', async () => {
        const {store} = await renderApp();
        await pressControl('tab', 'Tier List');

        await addEnemy(store);

        expect(screen.getByLabelText('Enemy 1, empty', {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it('shows a missed change although its last render read no new state', async () => {
        const {store} = await renderApp();
        await runAndSettle(() => store.actions.updateSettings({languageOverride: 'id'}));
        await pressControl('tab', 'Overlay');
        await addEnemy(store);

        await pressControl('tab', 'Draft');

        expect(screen.getByRole('button', {name: 'Musuh 1, Estes'})).toBeOnTheScreen();
    });

    it('drops a hero that a new pack lacks', async () => {
        const {store} = await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}});
        const pack = createPack({heroes: HERO_OPTIONS.filter(({id}) => id !== 'miya')});
        await pressControl('tab', 'Overlay');

        await runAndSettle(() => store.actions.replaceCatalog(createCatalog(pack)));

        expect(screen.getByLabelText('My hero, empty', {includeHiddenElements: true})).toBeOnTheScreen();
    });
});
