import {createPack, createPreparation, HERO_OPTIONS} from 'test/factories';
import {createTestServices, getStoredValue, startStore} from 'test/startStore';

const KAGURA = createPreparation();
const MIYA = createPreparation({heroId: 'miya', lane: 'gold'});
const CHOU = createPreparation({heroId: 'chou', lane: 'exp'});

let services;

beforeEach(() => {
    services = createTestServices({preparations: [KAGURA, MIYA]});
});

async function listHeroIdsAfterRestart() {
    Object.assign(services.storage, {failsReads: false, failsWrites: false});
    const {preparations} = (await startStore(services)).getState();

    return preparations.map(({heroId}) => heroId).sort();
}

it('loses no entry by saving after a failed read', async () => {
    services.storage.failsReads = true;
    const store = await startStore(services);
    services.storage.failsReads = false;

    await store.actions.savePreparation(CHOU);

    expect(await listHeroIdsAfterRestart()).toEqual(['chou', 'kagura', 'miya']);
});

it('loses no other entry to a corrupt one', async () => {
    services.storage.entries.set('preparation/kagura/mid', '{"formatVersion":1,');

    await (await startStore(services)).actions.savePreparation(CHOU);

    expect(await listHeroIdsAfterRestart()).toEqual(['chou', 'miya']);
});

it('loses no entry to a failed write of an edit', async () => {
    services.storage.failsWrites = true;

    await (await startStore(services)).actions.savePreparation(CHOU, KAGURA);

    expect(await listHeroIdsAfterRestart()).toEqual(['kagura', 'miya']);
});

it('keeps the entry of a hero that a pack drops', async () => {
    const packWithoutMiya = createPack({heroes: HERO_OPTIONS.filter(({id}) => id !== 'miya')});

    await (await startStore(services, packWithoutMiya)).actions.savePreparation(CHOU);

    expect(await listHeroIdsAfterRestart()).toEqual(['chou', 'kagura', 'miya']);
});

it('keeps an entry listed when its deletion fails', async () => {
    const store = await startStore(services);
    services.storage.failsWrites = true;

    await store.actions.deletePreparation(KAGURA);

    expect(store.getState().preparations).toEqual([KAGURA, MIYA]);
});

it('loads the other entries when one read fails', async () => {
    const {getItem} = services.storage;
    services.storage.getItem = (key) =>
        key === 'preparation/kagura/mid' ? Promise.reject(new Error('storage unavailable')) : getItem(key);

    expect((await startStore(services)).getState().preparations).toEqual([MIYA]);
});

it('stores the chosen talents', async () => {
    const store = await startStore(services);

    await store.actions.savePreparation({...CHOU, talentIds: ['rupture', 'tenacity', 'killing-spree']});

    expect(getStoredValue(services, 'preparation/chou/exp').talentIds).toEqual([
        'rupture',
        'tenacity',
        'killing-spree',
    ]);
});

it('opens an entry that was saved without talents', async () => {
    await (await startStore(services)).actions.savePreparation({...CHOU, talentIds: null});

    expect(await listHeroIdsAfterRestart()).toContain('chou');
});

it('keeps the id of an entry that is saved again', async () => {
    await (await startStore(services)).actions.savePreparation({...KAGURA, id: undefined, spellId: 'flicker'});

    expect(getStoredValue(services, 'preparation/kagura/mid').id).toBe('3f0c1f0e-5b1d-4c57-9a53-0d6f3a1c2b7e');
});

describe('saving over an entry that a failed key listing hid', () => {
    const choices = {...KAGURA, spellId: 'inspire'};
    let store;

    beforeEach(async () => {
        services.storage.getAllKeys = () => Promise.reject(new Error('storage unavailable'));
        store = await startStore(services);
    });

    it('reports a conflict', async () => {
        expect(await store.actions.savePreparation(choices)).toBe('conflict');
    });

    it('replaces the entry at the second attempt', async () => {
        await store.actions.savePreparation(choices);
        await store.actions.savePreparation(choices);

        expect(getStoredValue(services, 'preparation/kagura/mid').spellId).toBe('inspire');
    });
});

describe('Undo', () => {
    let store;

    beforeEach(async () => {
        store = await startStore(services);
        await store.actions.deletePreparation(KAGURA);
    });

    it('restores every deletion made while it was offered', async () => {
        await jest.advanceTimersByTimeAsync(3000);
        await store.actions.deletePreparation(MIYA);
        await jest.advanceTimersByTimeAsync(3000);

        await store.actions.restorePreparations();

        expect(await listHeroIdsAfterRestart()).toEqual(['kagura', 'miya']);
    });

    it('does not restore a deletion whose offer has ended', async () => {
        await jest.advanceTimersByTimeAsync(4000);
        await store.actions.deletePreparation(MIYA);

        await store.actions.restorePreparations();

        expect(await listHeroIdsAfterRestart()).toEqual(['miya']);
    });

    it('no longer offers an entry that is saved again', async () => {
        await store.actions.deletePreparation(MIYA);

        await store.actions.savePreparation({...KAGURA, spellId: 'flicker'});

        expect(store.getState().deletedPreparations).toEqual([MIYA]);
    });

    it('is offered for another 4 s when restoring fails', async () => {
        await jest.advanceTimersByTimeAsync(3000);
        services.storage.failsWrites = true;

        await store.actions.restorePreparations();
        await jest.advanceTimersByTimeAsync(3000);

        expect(store.getState().deletedPreparations).toEqual([KAGURA]);
    });
});
