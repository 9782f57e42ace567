import {fireEvent, screen} from '@testing-library/react-native';
import {createCatalog} from 'core/content';
import {createDraft, createPack, HERO_OPTIONS} from 'test/factories';
import {pressAndroidBack, pressButtons, pressControl, renderApp, renderPanel, runAndSettle} from 'test/renderApp';

describe('navigation', () => {
    function pressTwice(name) {
        const [button] = screen.getAllByRole('button', {name});

        return runAndSettle(() => {
            fireEvent.press(button);
            fireEvent.press(button);
        });
    }

    it('returns from another tab to Draft on Back', async () => {
        await renderApp();
        await pressControl('tab', 'Tier List');

        await pressAndroidBack();

        expect(screen.getByRole('tab', {name: 'Draft'})).toBeSelected();
    });

    it('opens one picker on a double tap', async () => {
        await renderApp();
        await pressTwice('Enemy 1, empty');

        await pressAndroidBack();

        expect(screen.getByText('Your team')).toBeOnTheScreen();
    });

    it('leaves one screen on a double tap of Back', async () => {
        await renderApp();
        await pressButtons('About', 'Credits and licenses');

        await pressTwice('Back');

        expect(screen.getByText('Unofficial and fan-made')).toBeOnTheScreen();
    });
});

describe.each([
    ['the app', renderApp],
    ['the panel', renderPanel],
])('a render error in %s', (_, renderSurface) => {
    beforeEach(async () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        const {store} = await renderSurface();
        await runAndSettle(() => store.setState({draft: createDraft({allies: ['not-in-catalog']})}));
    });

    afterEach(() => console.error.mockRestore());

    it('shows the recovery view', () => {
        expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    });

    it('recovers by resetting the draft', async () => {
        await pressButtons('Reset draft');

        expect(screen.getByRole('button', {name: 'My hero, empty'})).toBeOnTheScreen();
    });
});

describe('a new pack', () => {
    const heroes = [...HERO_OPTIONS.filter(({id}) => id !== 'miya'), {id: 'new-hero'}];
    let applyPack;

    beforeEach(async () => {
        const {store} = await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}});
        applyPack = () => runAndSettle(() => store.actions.replaceCatalog(createCatalog(createPack({heroes}))));
    });

    it('offers the picker when it drops the hero of the open build', async () => {
        await pressButtons('My hero, Miya');

        await applyPack();

        expect(screen.getByRole('button', {name: 'Choose hero'})).toBeOnTheScreen();
    });

    it('says so when it drops the hero of the open detail screen', async () => {
        await pressControl('tab', 'Tier List');
        await pressControl('tab', 'Marksman');
        await pressButtons(/^Miya, Tier/);

        await applyPack();

        expect(screen.getByText('This hero is no longer listed')).toBeOnTheScreen();
    });

    it('returns to the hero step when it drops the hero being prepared', async () => {
        await pressControl('tab', 'Preparation');
        await pressButtons('Add preparation', 'Miya');

        await applyPack();

        expect(screen.getByRole('tab', {name: 'Hero'})).toBeSelected();
    });

    it('lets the player pick a hero that has no bundled icon', async () => {
        await applyPack();

        await pressButtons('My hero, empty', 'New Hero');

        expect(screen.getByRole('heading', {name: 'New Hero'})).toBeOnTheScreen();
    });
});
