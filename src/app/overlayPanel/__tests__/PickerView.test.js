import {fireEvent, screen} from '@testing-library/react-native';
import {createPack, createTestCatalog, HERO_OPTIONS} from 'test/factories';
import {getButton, pressButtons, pressControl, renderPanel, runAndSettle} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

const SIX_BAN_NAMES = ['Layla', 'Chou', 'Terizla', 'Valir', 'Ling', 'Fanny'];

function listTileNames() {
    return screen.getAllByTestId('fitted-name').map((name) => name.props.children);
}

function listPickRows() {
    return screen.queryAllByRole('button', {name: /^Pick \w+\. /});
}

describe.each(['landscape', 'portrait'])('in %s', (sizeName) => {
    it('enters a likely hero in one tap', async () => {
        const {store} = await renderSizedPanel(sizeName);

        await pressButtons('Enemy 2, empty', 'Valir');

        expect(store.getState().draft.enemies[1]).toBe('valir');
    });

    it('lists the heroes of an initial', async () => {
        await renderSizedPanel(sizeName);

        await pressButtons('Enemy 1, empty', 'F');

        expect(listTileNames()).toEqual(['Fanny', 'Franco']);
    });

    it('shows the likely heroes again after an entry through an initial', async () => {
        await renderSizedPanel(sizeName);

        await pressButtons('Enemy 1, empty', 'V', 'Valir');

        expect(screen.getByText('Likely for Enemy 2')).toBeOnTheScreen();
    });

    it('says what it added', async () => {
        await renderSizedPanel(sizeName);

        await pressButtons('Enter bans', 'Fanny');

        expect(screen.getByText('Fanny added as ban 1')).toBeOnTheScreen();
    });

    it('says what Undo removed', async () => {
        await renderSizedPanel(sizeName);

        await pressButtons('Enter bans', 'Fanny', 'Undo');

        expect(screen.getByText('Fanny removed')).toBeOnTheScreen();
    });
});

it('keeps the tiles in position after a ban', async () => {
    await renderPanel();
    await pressButtons('Enter bans');
    const tileNames = listTileNames();

    await pressButtons('Fanny');

    expect(listTileNames()).toEqual(tileNames);
});

it('stays open when a new pack drops the hero that it just added', async () => {
    const {store} = await renderPanel();
    await pressButtons('Enter bans', 'Fanny');

    await runAndSettle(() => store.actions.replaceCatalog(createTestCatalog({heroes: [{id: 'miya'}]})));

    expect(listTileNames()).toEqual(['Miya']);
});

it('disables the tile of an entered ban', async () => {
    await renderPanel();

    await pressButtons('Enter bans', 'Fanny');

    expect(getButton('Fanny, Banned')).toBeDisabled();
});

it('disables a picked hero under its initial', async () => {
    await renderPanel({draft: {enemies: ['fanny']}});

    await pressButtons('Enemy 2, empty', 'F');

    expect(getButton('Fanny, Enemy')).toBeDisabled();
});

it('leads the tiles for my slot with my heroes', async () => {
    await renderPanel({poolHeroIds: ['atlas']});

    await pressButtons('My hero, empty');

    expect(listTileNames()[0]).toBe('Atlas');
});

it('follows the lobby when my hero was entered before the bans', async () => {
    const pack = createPack({heroes: [...HERO_OPTIONS, {id: 'eudora'}, {id: 'tigreal'}]});
    const {store} = await renderPanel({pack});
    await pressButtons('My hero, empty', 'Miya', ...SIX_BAN_NAMES);
    await pressControl('tab', /^Enemy/);

    await pressButtons('Us', 'Estes', 'Eudora', 'Tigreal', 'Kagura');

    expect(store.getState().draft).toMatchObject({
        allies: ['miya', 'tigreal', 'kagura', null, null],
        enemies: ['estes', 'eudora', null, null, null],
    });
});

it.each([
    ['Us', 'Likely for Ally 1'],
    ['Enemy', 'Likely for Enemy 1'],
    ['Not sure', 'Likely for Enemy 3'],
])('follows the answer "%s" to the reopened question', async (answer, expectedCaption) => {
    await renderPanel({draft: {myIndex: 4}});
    await pressButtons('Enemy 3, empty', 'First pick, Not sure');

    // The last match, since the header's button also contains "Not sure".
    await runAndSettle(() => fireEvent.press(screen.getAllByRole('button', {name: answer}).at(-1)));

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

it('corrects the first pick in one tap', async () => {
    await renderPanel({draft: {firstPickGroup: 'allies', myIndex: 4}});

    await pressButtons('Ally 1, empty', 'First pick, Us');

    expect(screen.getByText('Likely for Enemy 1')).toBeOnTheScreen();
});

it('shows the pick suggestions when I open the picks', async () => {
    await renderPanel({draft: {firstPickGroup: 'allies'}});
    await pressButtons('Enter bans', ...SIX_BAN_NAMES);

    await pressControl('tab', /^Ally/);

    expect(listPickRows()).toHaveLength(3);
});

it('shows the pick suggestions when I am second in a paired turn', async () => {
    await renderPanel({draft: {firstPickGroup: 'enemies', myIndex: 1}});

    await pressButtons('Enemy 1, empty', 'Estes');

    expect(listPickRows()).toHaveLength(3);
});

it('closes after a replacement', async () => {
    await renderPanel({draft: {enemies: ['estes']}});

    await pressButtons('Enemy 1, Estes', 'Change hero', 'Valir');

    expect(getButton('Enemy 1, Valir')).toBeOnTheScreen();
});

it('replaces the undone enemy after the panel was reopened on an ally slot', async () => {
    const {store, services} = await renderPanel({draft: {myIndex: 4}});
    await pressButtons('Enemy 1, empty', 'Estes');
    await runAndSettle(services.overlay.closePanel);

    await pressButtons('Ally 2, empty', 'Undo', 'Valir');

    expect(store.getState().draft.enemies[0]).toBe('valir');
});

it('does not undo past a Reset', async () => {
    const {store} = await renderPanel({draft: {enemies: ['estes']}});
    await pressButtons('Reset', 'Reset', 'Enter bans', 'Fanny');

    await pressButtons('Undo', 'Undo');

    expect(store.getState().draft).toMatchObject({bans: Array(10).fill(null), enemies: Array(5).fill(null)});
});

it('keeps the first-pick question on a second tap of the same team', async () => {
    await renderPanel();
    await pressButtons('Enter bans', 'Fanny');
    await pressControl('tab', /^Enemy/);

    await pressControl('tab', /^Enemy/);

    expect(screen.getByText('Who picks first?')).toBeOnTheScreen();
});
