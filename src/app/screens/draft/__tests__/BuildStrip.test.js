import {screen} from '@testing-library/react-native';
import {pressButtons, renderApp} from 'test/renderApp';

const HINT = 'Tap My hero to get your build';

describe('the build strip', () => {
    it('shows the hint on an empty draft', async () => {
        await renderApp();

        expect(screen.getByText(HINT)).toBeOnTheScreen();
    });

    it('hides the hint once it is dismissed', async () => {
        await renderApp();

        await pressButtons('Dismiss hint');

        expect(screen.queryByText(HINT)).toBeNull();
    });

    it('hides the hint once a lane is set', async () => {
        await renderApp({draft: {allyLanes: ['gold'], laneManual: [true]}});

        expect(screen.queryByText(HINT)).toBeNull();
    });

    it('opens the picker for my empty slot', async () => {
        await renderApp({draft: {enemies: ['estes'], myIndex: 2}});

        await pressButtons('Choose your hero to get a build', 'Miya', 'Back');

        expect(screen.getByRole('button', {name: 'My hero, Miya'})).toBeOnTheScreen();
    });

    it('opens the build of my hero', async () => {
        await renderApp({draft: {allies: ['miya'], allyLanes: ['gold']}});

        await pressButtons('Miya build');

        expect(screen.getByText('Reason for windtalker')).toBeOnTheScreen();
    });
});
