import {screen} from '@testing-library/react-native';
import {createDraft} from 'test/factories';
import {pressButtons, pressControl, renderApp} from 'test/renderApp';

describe('after a match', () => {
    const MY_GOLD_SLOT = {allyLanes: [null, 'gold'], laneManual: [false, true], myIndex: 1};
    const MATCH = {
        ...MY_GOLD_SLOT,
        allies: [null, 'miya'],
        enemies: ['ling'],
        bans: ['fanny'],
        firstPickGroup: 'allies',
    };

    async function openSheet() {
        const {store} = await renderApp({draft: MATCH});
        await pressButtons('Reset');

        return store;
    }

    it('says what it clears', async () => {
        await openSheet();

        expect(screen.getByText('This clears the draft: 2 picks and 1 ban.')).toBeOnTheScreen();
    });

    it.each(['2', 'Gold', 'Not sure'])('starts with "%s" selected', async (name) => {
        await openSheet();

        expect(screen.getByRole('radio', {name})).toBeChecked();
    });

    it('keeps only my position with its lane when confirmed', async () => {
        const store = await openSheet();

        await pressButtons('Reset draft');

        expect(store.getState().draft).toEqual(createDraft(MY_GOLD_SLOT));
    });

    it('applies the three choices when confirmed', async () => {
        const store = await openSheet();

        await pressControl('radio', '3');
        await pressControl('radio', 'Roam');
        await pressControl('radio', 'Enemy');
        await pressButtons('Reset draft');

        expect(store.getState().draft).toEqual(
            createDraft({
                allyLanes: [null, null, 'roam'],
                laneManual: [false, false, true],
                myIndex: 2,
                firstPickGroup: 'enemies',
            }),
        );
    });

    it('removes my lane for None', async () => {
        const store = await openSheet();

        await pressControl('radio', 'None');
        await pressButtons('Reset draft');

        expect(store.getState().draft).toEqual(createDraft({myIndex: 1}));
    });

    it('closes when confirmed', async () => {
        await openSheet();

        await pressButtons('Reset draft');

        expect(screen.queryByRole('heading', {name: 'Next match'})).toBeNull();
    });

    it('applies no choice when declined', async () => {
        const store = await openSheet();

        await pressControl('radio', '5');
        await pressButtons('Keep draft');

        expect(store.getState().draft).toEqual(createDraft(MATCH));
    });

    it('is reverted by one Undo', async () => {
        const store = await openSheet();
        await pressControl('radio', '5');

        await pressButtons('Reset draft', 'Undo');

        expect(store.getState().draft).toEqual(createDraft(MATCH));
    });
});

describe('on an empty draft', () => {
    it('says that the draft is empty', async () => {
        await renderApp();

        await pressButtons('Reset');

        expect(screen.getByText('The draft is empty')).toBeOnTheScreen();
    });

    it('starts the match with the chosen lane', async () => {
        await renderApp();

        await pressButtons('Reset');
        await pressControl('radio', 'Mid');
        await pressButtons('Start');

        expect(screen.getByRole('button', {name: 'Lane for Ally 1, Mid, set by you'})).toBeOnTheScreen();
    });
});
