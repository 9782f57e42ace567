import {createDraft, createPreparation} from 'test/factories';
import {createTestServices, flushPromises, startStore} from 'test/startStore';

const FIRST_ENEMY_SLOT = {slotGroup: 'enemies', slotIndex: 0};

function startWithDraft(draft) {
    return startStore(createTestServices({draft}));
}

describe('Undo', () => {
    it('reverts changes one by one', async () => {
        const {actions} = await startWithDraft();
        ['miya', 'layla', 'chou'].forEach((heroId) => actions.addBan({heroId}));

        actions.undoDraftChange();

        expect(actions.undoDraftChange()).toEqual(createDraft({bans: ['miya']}));
    });

    it('changes nothing without a history', async () => {
        const {actions} = await startWithDraft({bans: ['miya']});

        expect(actions.undoDraftChange()).toEqual(createDraft({bans: ['miya']}));
    });

    it('restores the whole previous match after a Reset', async () => {
        const previousMatch = {enemies: ['ling'], firstPickGroup: 'enemies', laneOpponentId: 'ling'};
        const {actions} = await startWithDraft(previousMatch);
        actions.resetDraft({myIndex: 3, myLane: 'roam', firstPickGroup: 'allies'});

        expect(actions.undoDraftChange()).toEqual(createDraft(previousMatch));
    });

    it('keeps a first-pick team stated after the reverted hero', async () => {
        const {actions} = await startWithDraft();
        actions.addBan({heroId: 'miya'});
        actions.setFirstPickGroup({firstPickGroup: 'enemies'});

        expect(actions.undoDraftChange().firstPickGroup).toBe('enemies');
    });

    it('reopens the bans when it removes a ban entered before they ended', async () => {
        const {actions} = await startWithDraft();
        actions.addBan({heroId: 'miya'});
        actions.endBans();

        expect(actions.undoDraftChange()).toEqual(createDraft());
    });

    it('keeps a lane opponent chosen after the reverted hero', async () => {
        const {actions} = await startWithDraft({enemies: ['ling', 'layla'], laneOpponentId: 'layla'});
        actions.addBan({heroId: 'miya'});
        actions.setLaneOpponent({heroId: 'ling'});

        expect(actions.undoDraftChange().laneOpponentId).toBe('ling');
    });

    it('ends the lane opponent that it removes', async () => {
        const {actions} = await startWithDraft();
        actions.setHero({...FIRST_ENEMY_SLOT, heroId: 'ling'});
        actions.setLaneOpponent({heroId: 'ling'});

        expect(actions.undoDraftChange().laneOpponentId).toBeUndefined();
    });

    it('restores the lane opponent with its cleared slot', async () => {
        const {actions} = await startWithDraft({enemies: ['ling'], laneOpponentId: 'ling'});
        actions.clearSlot(FIRST_ENEMY_SLOT);

        expect(actions.undoDraftChange().laneOpponentId).toBe('ling');
    });
});

describe('the history', () => {
    it.each([
        ['clearSlot', {slotGroup: 'bans', slotIndex: 0}],
        ['setFirstPickGroup', {firstPickGroup: 'allies'}],
        ['setLaneOpponent', {heroId: 'ling'}],
        ['endBans', {}],
    ])('gains no step from %s with %j', async (actionName, options) => {
        const store = await startWithDraft({enemies: ['ling']});

        store.actions[actionName](options);

        expect(store.getState().draftHistory).toEqual([]);
    });

    it('marks a Reset of an empty draft', async () => {
        const store = await startWithDraft();

        store.actions.resetDraft();
        store.actions.addBan({heroId: 'miya'});

        expect(store.getState().draftHistory.map(({isReset}) => isReset)).toEqual([true, false]);
    });

    it('holds at most 200 steps', async () => {
        const store = await startWithDraft();

        for (let stepNumber = 1; stepNumber <= 201; stepNumber++) {
            store.actions.moveMarker({slotIndex: stepNumber % 2});
        }

        expect(store.getState().draftHistory).toHaveLength(200);
    });
});

describe('a chosen lane filter', () => {
    async function getFilterAfter(actionName, options) {
        const store = await startWithDraft();
        store.actions.chooseLaneFilter({lane: 'roam'});
        store.actions[actionName](options);

        return store.getState().chosenFilter;
    }

    it.each([
        ['addPick', {heroId: 'franco', lane: 'roam'}],
        ['setHero', {slotGroup: 'allies', slotIndex: 2, heroId: 'miya'}],
        ['resetDraft', {}],
    ])('ends after %s with %j', async (actionName, options) => {
        expect(await getFilterAfter(actionName, options)).toBeNull();
    });

    it.each([
        ['setHero', {...FIRST_ENEMY_SLOT, heroId: 'miya'}],
        ['addBan', {heroId: 'miya'}],
    ])('stays after %s with %j', async (actionName, options) => {
        expect(await getFilterAfter(actionName, options)).toEqual({lane: 'roam'});
    });
});

it('puts one of my heroes in my slot when I have no lane', async () => {
    const {actions} = await startStore(createTestServices({draft: {myIndex: 3}, preparations: [createPreparation()]}));

    expect(actions.addPick({heroId: 'kagura'}).allies[3]).toBe('kagura');
});

it('keeps what the player stated over a restart', async () => {
    const services = createTestServices({draft: {enemies: ['ling']}});
    const {actions} = await startStore(services);
    actions.endBans();
    actions.setFirstPickGroup({firstPickGroup: 'enemies'});
    actions.setLaneOpponent({heroId: 'ling'});
    await flushPromises();

    const restartedStore = await startStore(services);

    expect(restartedStore.getState().draft).toMatchObject({
        areBansEnded: true,
        firstPickGroup: 'enemies',
        laneOpponentId: 'ling',
    });
});
