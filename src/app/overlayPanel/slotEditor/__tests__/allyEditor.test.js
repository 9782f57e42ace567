import {screen} from '@testing-library/react-native';
import {pressButtons, pressControl} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

const DRAFT = {allies: ['miya', 'chou', 'kagura'], allyLanes: ['gold', 'exp', 'mid']};

describe.each(['small', 'portrait'])('in a %s panel', (sizeName) => {
    /** Opens Chou's slot, and returns a function that reads the current draft. */
    async function openEditor(draft) {
        const {store} = await renderSizedPanel(sizeName, {draft: {...DRAFT, ...draft}});
        await pressButtons(/^(Ally 2|My hero), Chou/);

        return () => store.getState().draft;
    }

    it('sets a lane', async () => {
        const getDraft = await openEditor();

        await pressControl('radio', /^Roam/);

        expect(getDraft().allyLanes[1]).toBe('roam');
    });

    it('sets a lane on an empty slot', async () => {
        const getDraft = await openEditor();
        await pressButtons('Next ally', 'Next ally');

        await pressControl('radio', /^Jungle/);

        expect(getDraft().allyLanes[3]).toBe('jungle');
    });

    it('steps to the previous ally', async () => {
        await openEditor();

        await pressButtons('Previous ally');

        expect(screen.getByRole('heading', {name: 'Ally 1'})).toBeOnTheScreen();
    });

    it('restores the automatic lane', async () => {
        const getDraft = await openEditor({allyLanes: ['gold', 'roam', 'mid'], laneManual: [false, true]});

        await pressButtons('Automatic');

        expect(getDraft().allyLanes[1]).toBe('exp');
    });

    it('offers Automatic only for a manual lane', async () => {
        await openEditor();

        expect(screen.queryByRole('button', {name: 'Automatic'})).toBeNull();
    });

    it('moves the marker', async () => {
        const getDraft = await openEditor();

        await pressButtons('This is my hero');

        expect(getDraft().myIndex).toBe(1);
    });

    it('moves my lane with the marker', async () => {
        const getDraft = await openEditor({allyLanes: ['roam', 'exp', 'mid'], laneManual: [true]});

        await pressButtons('This is my hero');

        expect(getDraft().allyLanes[1]).toBe('roam');
    });

    it('does not offer the marker on my own slot', async () => {
        await openEditor({myIndex: 1});

        expect(screen.queryByRole('button', {name: 'This is my hero'})).toBeNull();
    });

    it('clears the slot', async () => {
        const getDraft = await openEditor();

        await pressButtons('Clear slot');

        expect(getDraft().allies[1]).toBeNull();
    });

    it('replaces the hero through the picker', async () => {
        const getDraft = await openEditor();

        await pressButtons('Change hero', 'Terizla');

        expect(getDraft().allies[1]).toBe('terizla');
    });

    it.each([
        ['a lane', 'radio', /^Roam/],
        ['an action', 'button', 'Clear slot'],
    ])('returns to the draft after %s', async (_, role, name) => {
        await openEditor();

        await pressControl(role, name);

        expect(screen.getByRole('button', {name: 'Enemy 1, empty'})).toBeOnTheScreen();
    });
});

it.each([
    ['small', 'Shares EXP with Terizla'],
    ['portrait', 'EXP lane conflict'],
])('words a conflict to fit a %s panel', async (sizeName, expectedText) => {
    await renderSizedPanel(sizeName, {draft: {allies: ['terizla', 'chou'], allyLanes: ['exp', 'exp']}});

    await pressButtons(/^Ally 2, Chou/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
