import {screen, within} from '@testing-library/react-native';
import {createPack, createVersion1Pack, HERO_OPTIONS} from 'test/factories';
import {getButton, pressButtons, pressControl, renderPanel} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

const PICK_PHASE = {enemies: ['valir', 'fanny']};
const THREE_ALLIES = {allies: ['miya', 'ling', 'kagura'], allyLanes: ['gold', 'jungle', 'mid']};
const ROAMER_TO_PICK = {
    ...THREE_ALLIES,
    allyLanes: [...THREE_ALLIES.allyLanes, 'roam'],
    laneManual: [false, false, false, true],
    myIndex: 3,
};

function countButtons(name) {
    return screen.queryAllByRole('button', {name}).length;
}

function getFirstPickRow() {
    return screen.getAllByRole('button', {name: /^Pick \w+\. /})[0];
}

function listRowTexts(name) {
    return within(getButton(name))
        .getAllByText(/\w/)
        .map((text) => text.props.children);
}

describe.each(['landscape', 'portrait'])('in %s', (sizeName) => {
    const openPanel = (options) => renderSizedPanel(sizeName, options);

    it.each([
        ['Ban', {}],
        ['Pick', PICK_PHASE],
    ])('gives three rows to the %s list in its phase', async (action, draft) => {
        await openPanel({draft});

        expect(countButtons(new RegExp(`^${action} \\w+\\. `))).toBe(3);
    });

    it('names three heroes of the other list', async () => {
        await openPanel();

        expect(countButtons(/^Pick \w+$/)).toBe(3);
    });

    it('swaps the lists', async () => {
        await openPanel();

        await pressButtons('Show pick suggestions');

        expect(countButtons(/^Pick \w+\. /)).toBe(3);
    });

    it.each([
        [/^Pick Khufra\./, PICK_PHASE, 'allies'],
        [/^Pick Khufra$/, {}, 'allies'],
        [/^Ban Khufra\./, {}, 'bans'],
        [/^Ban Khufra$/, PICK_PHASE, 'bans'],
    ])('enters the hero of the suggestion %s', async (name, draft, slotGroup) => {
        const {store} = await openPanel({draft});

        await pressButtons(name);

        expect(store.getState().draft[slotGroup][0]).toBe('khufra');
    });

    it('shows a weakness after the best favourable evidence', async () => {
        await openPanel({draft: PICK_PHASE});

        expect(listRowTexts(/^Pick Khufra/).slice(-2)).toEqual(['Counters Fanny', 'Weak to Valir']);
    });

    it('filters the picks by a chosen lane', async () => {
        await openPanel({draft: PICK_PHASE});
        await pressButtons('Lane filter, All lanes');

        await pressControl('radio', 'Gold');

        expect(getFirstPickRow()).toHaveAccessibleName(/^Pick Miya/);
    });

    it('leads with my heroes once the switch is on', async () => {
        await openPanel({draft: PICK_PHASE, poolHeroIds: ['layla']});

        await pressControl('switch', 'My heroes first');

        expect(getFirstPickRow()).toHaveAccessibleName(/^Pick Layla\. My hero/);
    });

    it('offers an open lane as a filter', async () => {
        await openPanel({draft: THREE_ALLIES});

        await pressButtons('EXP is open');

        expect(getButton('Lane filter, EXP')).toBeOnTheScreen();
    });

    it('picks the hero that closes the first gap', async () => {
        await openPanel({draft: ROAMER_TO_PICK});

        await pressButtons('No frontline. Try Khufra · Roam');

        expect(getButton('My hero, Khufra, Roam')).toBeOnTheScreen();
    });

    it('fixes a lane conflict in one tap', async () => {
        await openPanel({draft: {allies: ['chou', 'terizla'], allyLanes: ['exp', 'exp']}});

        await pressButtons('EXP lane conflict. Move Chou to Roam');

        expect(getButton('My hero, Chou, Roam')).toBeOnTheScreen();
    });

    it('opens the slot editor for a conflict without a fix', async () => {
        await openPanel({draft: {allies: ['miya', 'layla'], allyLanes: ['gold', 'gold']}});

        await pressButtons(/^Gold lane conflict/);

        expect(screen.getByText('Shares Gold with Miya')).toBeOnTheScreen();
    });
});

it('closes the lane options after a choice', async () => {
    await renderPanel({draft: ROAMER_TO_PICK});
    await pressButtons('Lane filter, Roam');

    await pressControl('radio', 'All');

    expect(getButton('Lane filter, All lanes')).toBeOnTheScreen();
});

it('shows the filled lane after the tier without a filter', async () => {
    await renderPanel({draft: {enemies: ['estes']}});

    expect(listRowTexts(/^Pick Khufra/)).toEqual(['Khufra', 'S', 'Fills Roam', 'Top tier at your rank']);
});

it('counts the favourable names before those of a weakness in a small panel', async () => {
    const heroes = [...HERO_OPTIONS, {id: 'tigreal', tier: 'S', counters: ['terizla', 'franco', 'estes']}];
    const pack = createPack({heroes: [...heroes, {id: 'diggie', counters: ['tigreal']}]});

    await renderSizedPanel('small', {pack, draft: {enemies: ['terizla', 'franco', 'estes', 'diggie']}});

    expect(listRowTexts(/^Pick Tigreal/).slice(-2)).toEqual(['Counters 3', 'Weak to Diggie']);
});

it('says that a ban counters one of my heroes', async () => {
    await renderPanel({draft: {allyLanes: ['gold'], laneManual: [true]}, poolHeroIds: ['layla']});

    expect(listRowTexts(/^Ban Khufra/)).toContain('Counters your Layla');
});

it('returns to the pick list after a tenth ban from the swapped list', async () => {
    const bans = HERO_OPTIONS.slice(0, 9).map(({id}) => id);
    await renderPanel({draft: {bans, areBansEnded: true}});

    await pressButtons('Show ban suggestions', /^Ban Khufra/);

    expect(getFirstPickRow()).toHaveAccessibleName(/^Pick Franco/);
});

it('shortens a fix that is too long for a small panel', async () => {
    const pack = createPack({heroes: [...HERO_OPTIONS, {id: 'hero-with-a-long-name', lanes: ['exp', 'jungle']}]});
    const draft = {allies: ['hero-with-a-long-name', 'terizla'], allyLanes: ['exp', 'exp']};

    await renderSizedPanel('small', {pack, draft});

    expect(screen.getByText('Fix lanes')).toBeOnTheScreen();
});

it('has no "My heroes first" switch without heroes', async () => {
    await renderPanel();

    expect(screen.queryByRole('switch')).toBeNull();
});

describe('with a full team', () => {
    const draft = {
        allies: [...THREE_ALLIES.allies, 'chou', 'franco'],
        allyLanes: [...THREE_ALLIES.allyLanes, 'exp', 'roam'],
    };

    it('says what to do next', async () => {
        await renderPanel({draft});

        expect(screen.getByText('Tap an empty enemy slot to finish the picks.')).toBeOnTheScreen();
    });

    it.each(['landscape', 'portrait'])('hides the lane filter in %s', async (sizeName) => {
        await renderSizedPanel(sizeName, {draft});

        expect(countButtons(/^Lane filter/)).toBe(0);
    });

    it('closes the lane options on the fifth pick', async () => {
        await renderPanel({draft: {allies: draft.allies.slice(0, 4), allyLanes: draft.allyLanes.slice(0, 4)}});

        await pressButtons(/^Lane filter/, /^Pick Khufra/);

        expect(screen.queryByLabelText('Lane filter')).not.toBeOnTheScreen();
    });
});

it('shows evidence on a 1.0.0 pack', async () => {
    await renderPanel({pack: createVersion1Pack(), draft: PICK_PHASE});

    expect(screen.getByText('Weak to Valir')).toBeOnTheScreen();
});
