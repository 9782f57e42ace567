import {fireEvent, screen} from '@testing-library/react-native';
import {createPreparation} from 'test/factories';
import {getButton, pressButtons, renderPanel, runAndSettle} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

const NINE_PICKS = {
    allies: ['miya', 'chou', 'kagura', 'ling'],
    allyLanes: ['gold', 'exp', 'mid', 'jungle'],
    enemies: ['layla', 'terizla', 'valir', 'fanny', 'estes'],
};
const TEN_PICKS = {
    ...NINE_PICKS,
    allies: [...NINE_PICKS.allies, 'franco'],
    allyLanes: [...NINE_PICKS.allyLanes, 'roam'],
};

function getBuildTab() {
    return screen.getByRole('tab', {name: 'Build'});
}

describe.each(['landscape', 'portrait'])('in %s', (sizeName) => {
    const openPanel = (options) => renderSizedPanel(sizeName, options);

    it('reopens on the draft view', async () => {
        const {services} = await openPanel();
        await pressButtons('Enemy 1, empty');

        await runAndSettle(services.overlay.closePanel);

        expect(getButton('Enemy 1, empty')).toBeOnTheScreen();
    });

    it('shows the build on a tenth pick from the picker', async () => {
        await openPanel({draft: NINE_PICKS});

        await pressButtons('Ally 5, empty', 'Franco');

        expect(getBuildTab()).toBeSelected();
    });

    it('shows the build on a tenth pick from the suggestions', async () => {
        await openPanel({draft: NINE_PICKS});

        await pressButtons(/^Pick Khufra/);

        expect(getBuildTab()).toBeSelected();
    });

    it('reopens on the build after the tenth pick', async () => {
        const {services} = await openPanel({draft: TEN_PICKS});
        await pressButtons('Draft');

        await runAndSettle(services.overlay.closePanel);

        expect(getBuildTab()).toBeSelected();
    });

    it('suggests nothing after the tenth pick', async () => {
        await openPanel({draft: TEN_PICKS});

        await pressButtons('Draft');

        expect(screen.queryByRole('button', {name: /^(Pick|Ban) [A-Z]/})).toBeNull();
    });

    it('says that the picks are complete', async () => {
        await openPanel({draft: TEN_PICKS});

        await pressButtons('Draft');

        expect(screen.getByRole('heading', {name: 'Picks are complete'})).toBeOnTheScreen();
    });

    it('opens the match from the complete draft', async () => {
        await openPanel({draft: TEN_PICKS});

        await pressButtons('Draft', 'Open match');

        expect(getBuildTab()).toBeSelected();
    });

    it('opens the next match from the complete draft', async () => {
        await openPanel({draft: TEN_PICKS});

        await pressButtons('Draft', 'Next match');

        expect(screen.getByText('This clears the draft')).toBeOnTheScreen();
    });

    it('returns from Reset to the view that opened it', async () => {
        await openPanel({draft: TEN_PICKS});

        await pressButtons('Next match', 'Back');

        expect(getBuildTab()).toBeSelected();
    });

    it('opens the build from the strip', async () => {
        await openPanel({draft: NINE_PICKS});

        await pressButtons('Miya build');

        expect(getBuildTab()).toBeSelected();
    });

    it('opens the picker for my slot from the empty strip', async () => {
        await openPanel({draft: {myIndex: 2}});

        await pressButtons('Choose your hero');

        expect(screen.getByText('Likely for My hero')).toBeOnTheScreen();
    });

    it('names the countered enemies on the strip', async () => {
        await openPanel({draft: NINE_PICKS});

        expect(screen.getByText('Counters Estes')).toBeOnTheScreen();
    });

    it('notes a Preparation on the strip', async () => {
        await openPanel({draft: NINE_PICKS, preparations: [createPreparation({heroId: 'miya', lane: 'gold'})]});

        expect(screen.getByText('Your preparation')).toBeOnTheScreen();
    });

    it('clears a slot on a long press', async () => {
        await openPanel({draft: {enemies: ['estes']}});

        await runAndSettle(() => fireEvent(getButton('Enemy 1, Estes'), 'longPress'));

        expect(getButton('Enemy 1, empty')).toBeOnTheScreen();
    });

    it('removes an entered ban', async () => {
        await openPanel({draft: {bans: ['fanny']}});

        await pressButtons(/^(1 ban|Bans)$/, 'Remove ban: Fanny');

        expect(getButton('Ban 1, empty')).toBeOnTheScreen();
    });
});

it('shows a lane conflict in the complete draft', async () => {
    await renderPanel({draft: {...TEN_PICKS, allyLanes: ['gold', 'roam', 'mid', 'jungle', 'roam']}});

    await pressButtons('Draft');

    expect(getButton('Roam lane conflict. Move Chou to EXP')).toBeOnTheScreen();
});

it('opens on the draft view after a Reset in the app', async () => {
    const {store} = await renderPanel({draft: TEN_PICKS});

    await runAndSettle(() => store.actions.resetDraft());

    expect(getButton('Enter bans')).toBeOnTheScreen();
});

it('stays in the picker when its Undo removes the tenth pick', async () => {
    await renderPanel({draft: NINE_PICKS});

    await pressButtons(/^Pick Khufra/, 'Draft', '0 bans', 'Undo');

    expect(screen.getByText('Likely for Ally 5')).toBeOnTheScreen();
});
