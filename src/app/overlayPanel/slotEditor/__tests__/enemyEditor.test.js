import {screen} from '@testing-library/react-native';
import {createVersion1Pack} from 'test/factories';
import {MATCH_DRAFT} from 'test/matchFixture';
import {pressButtons} from 'test/renderApp';
import {renderSizedPanel} from 'test/renderSizedPanel';

describe.each(['small', 'portrait'])('in a %s panel', (sizeName) => {
    /** Opens Fanny's slot, and returns a function that reads the current draft. */
    async function openEditor({draft, ...options} = {}) {
        const {store} = await renderSizedPanel(sizeName, {draft: {...draft, enemies: ['fanny']}, ...options});
        await pressButtons('Enemy 1, Fanny');

        return () => store.getState().draft;
    }

    it.each([
        ['that fills a lane', {}, 'Khufra, Tier S, +3.4, Fills Roam'],
        ['whose lane is taken', {draft: {allies: ['estes'], allyLanes: ['roam']}}, 'Khufra, Tier S, +3.4, Roam taken'],
        ['that is one of my heroes', {poolHeroIds: ['khufra']}, 'Khufra, My hero, Tier S, +3.4, Fills Roam'],
        ['on a 1.0.0 pack', {pack: createVersion1Pack()}, 'Khufra, Tier S, Fills Roam'],
    ])('lists a counter %s', async (_, options, expectedName) => {
        await openEditor(options);

        expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
    });

    it('hints that a tap picks', async () => {
        await openEditor();

        expect(screen.getByText('Tap a hero to pick it')).toBeOnTheScreen();
    });

    it.each(['This is my hero', 'Automatic', 'Next ally'])('omits the ally’s "%s"', async (name) => {
        await openEditor({draft: {allyLanes: ['gold'], laneManual: [true]}});

        expect(screen.queryByRole('button', {name})).toBeNull();
    });

    it('picks a counter into the slot of its lane', async () => {
        const getDraft = await openEditor({draft: {allyLanes: [null, null, 'roam'], laneManual: [false, false, true]}});

        await pressButtons(/^Khufra/);

        expect(getDraft().allies).toEqual([null, null, 'khufra', null, null]);
    });

    it('returns to the draft after a pick', async () => {
        await openEditor();

        await pressButtons(/^Khufra/);

        expect(screen.getByRole('button', {name: 'Enemy 1, Fanny'})).toBeOnTheScreen();
    });

    it('goes to the match view when a counter is the tenth pick', async () => {
        const draft = {
            ...MATCH_DRAFT,
            allies: MATCH_DRAFT.allies.with(0, null),
            allyLanes: MATCH_DRAFT.allyLanes.with(0, null),
        };
        await renderSizedPanel(sizeName, {draft});

        await pressButtons('Enemy 1, Fanny', /^Khufra/);

        expect(screen.getByRole('tab', {name: 'Build'})).toBeSelected();
    });

    it('says when no counter is free', async () => {
        await openEditor({draft: {bans: ['khufra']}});

        expect(screen.getByText('No hero that counters Fanny is free.')).toBeOnTheScreen();
    });

    it('clears the slot', async () => {
        const getDraft = await openEditor();

        await pressButtons('Clear slot');

        expect(getDraft().enemies[0]).toBeNull();
    });

    describe('with a full ally team', () => {
        beforeEach(() => openEditor({draft: {...MATCH_DRAFT, allies: MATCH_DRAFT.allies.with(0, 'atlas')}}));

        it('lists a counter that cannot be picked', () => {
            expect(screen.getByRole('button', {name: 'Khufra, Tier S, +3.4'})).toBeDisabled();
        });

        it('drops the hint', () => {
            expect(screen.queryByText('Tap a hero to pick it')).toBeNull();
        });
    });
});
