import {fireEvent, screen} from '@testing-library/react-native';
import {pressButtons, pressControl, renderPanel, runAndSettle} from 'test/renderApp';

function expectButton(name) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
}

describe.each([
    ['landscape', 351],
    ['portrait', 162],
])('in %s', (_, width) => {
    async function openPanel(options) {
        const result = await renderPanel(options);
        fireEvent(screen.getByTestId('overlay-panel'), 'layout', {nativeEvent: {layout: {width}}});

        return result;
    }

    it.each(['Pick', 'Ban'])('suggests three heroes to %s', async (action) => {
        await openPanel();

        expect(screen.getAllByRole('button', {name: new RegExp(`^${action} \\w+\\. `)})).toHaveLength(3);
    });

    it('shows favourable evidence instead of a tier reason', async () => {
        await openPanel({draft: {enemies: ['valir', 'fanny']}});

        expectButton('Pick Khufra. Beats Fanny');
    });

    it('enters a hero through its initial', async () => {
        const {store} = await openPanel();

        await pressButtons('Enemy 1, empty', 'V', 'Valir');

        expect(store.getState().draft.enemies[0]).toBe('valir');
    });

    it('returns to the suggestions on my turn', async () => {
        await openPanel({draft: {myIndex: 1}});

        await pressButtons('Enemy 1, empty', 'Valir', 'Miya');

        expectButton('Ally 1, Miya, Gold');
    });

    it('steps the picker back on Undo', async () => {
        await openPanel({draft: {myIndex: 4}});

        await pressButtons('Enemy 1, empty', 'Valir', 'Undo');

        expect(screen.getByText('Likely for Enemy 1')).toBeOnTheScreen();
    });

    it('sets a lane on an empty slot', async () => {
        await openPanel();
        await pressButtons('Lanes', 'Next ally');

        await pressControl('radio', 'Roam, Open');

        expectButton('Ally 2, empty, Roam');
    });

    it('moves the marker', async () => {
        await openPanel({draft: {allies: [null, 'miya'], allyLanes: [null, 'gold']}});

        await pressButtons('Ally 2, Miya, Gold', 'This is my hero');

        expectButton('Miya build');
    });

    it('clears a slot from its editor', async () => {
        await openPanel({draft: {enemies: ['estes']}});

        await pressButtons('Enemy 1, Estes', 'Clear slot');

        expectButton('Enemy 1, empty');
    });

    it('opens the slot editor for a conflict without a fix', async () => {
        await openPanel({draft: {allies: ['miya', 'layla'], allyLanes: ['gold', 'gold']}});

        await pressButtons('Gold lane conflict');

        expect(screen.getByText('Shares Gold with Miya')).toBeOnTheScreen();
    });

    it('resets after a confirmation', async () => {
        await openPanel({draft: {enemies: ['estes']}});

        await pressButtons('Reset', 'Reset');

        expectButton('Enemy 1, empty');
    });

    it('shows the time left under 15 minutes', async () => {
        await openPanel({trialAgeHours: 23.8});

        expect(screen.getByText('Overlay: 12 min left')).toBeOnTheScreen();
    });

    it('shows no time at 15 minutes', async () => {
        await openPanel({trialAgeHours: 23.75});

        expect(screen.queryByText(/min left/)).toBeNull();
    });

    it('reopens on the draft view', async () => {
        const {services} = await openPanel();
        await pressButtons('Enemy 1, empty');

        await runAndSettle(services.overlay.closePanel);

        expectButton('Enemy 1, empty');
    });
});

it('ends the bans at any count when a team is chosen', async () => {
    const {store} = await renderPanel();
    await pressButtons('0 bans', 'Fanny', 'Ling');

    await pressControl('tab', 'Enemy');
    await pressButtons('Estes');

    expect(store.getState().draft.enemies[0]).toBe('estes');
});

it('removes a ban from the bans view', async () => {
    await renderPanel({draft: {bans: ['fanny']}});

    await pressButtons('1 ban', 'Remove ban: Fanny');

    expectButton('Ban 1, empty');
});
