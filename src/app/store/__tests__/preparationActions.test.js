import {createPack, createPreparation, HERO_OPTIONS} from 'test/factories';
import {createTestServices, startStore} from 'test/startStore';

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

    await (await startStore(services)).actions.savePreparation(CHOU);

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

it('cancels the Undo of a deletion when that entry is saved again', async () => {
    const store = await startStore(services);
    await store.actions.deletePreparation(KAGURA);

    await store.actions.savePreparation({...KAGURA, spellId: 'flicker'});

    expect(store.getState().toast).toBeNull();
});
