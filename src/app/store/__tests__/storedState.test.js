import {createDraft} from 'test/factories';
import {createTestServices, flushPromises, startStore} from 'test/startStore';
import formatVersion1 from './storageFormatVersion1.json';

it('restores the draft after a restart', async () => {
    const services = createTestServices();
    (await startStore(services)).actions.addBan({heroId: 'miya'});
    await flushPromises();

    expect((await startStore(services)).getState().draft.bans[0]).toBe('miya');
});

it('restores the settings after a restart', async () => {
    const services = createTestServices();
    (await startStore(services)).actions.updateSettings({rankBand: 'low'});
    await flushPromises();

    expect((await startStore(services)).getState().settings.rankBand).toBe('low');
});

it('falls back to defaults when reads fail', async () => {
    const services = createTestServices({draft: {bans: ['miya']}});
    services.storage.failsReads = true;

    expect((await startStore(services)).getState()).toMatchObject({isLoaded: true, draft: createDraft()});
});

it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['JSON null', 'null'],
    ['a value of another shape', '{"formatVersion":1,"value":{"allies":7,"rankBand":"bronze","version":9}}'],
])('falls back to defaults for %s', async (_, storedText) => {
    const services = createTestServices();
    ['draft', 'settings', 'overlayAccess', 'contentPack', 'contentCheckedAtMs'].forEach((key) =>
        services.storage.entries.set(key, storedText),
    );

    expect((await startStore(services)).getState()).toMatchObject({
        draft: createDraft(),
        settings: {rankBand: 'high'},
        catalog: {pack: {version: 1}},
    });
});

// The fixture is what phones hold. When a format changes, add a migration and leave the fixture as it is.
it('opens everything stored in format version 1', async () => {
    const services = createTestServices();
    Object.entries(formatVersion1).forEach(([key, envelope]) =>
        services.storage.entries.set(key, JSON.stringify(envelope)),
    );

    expect((await startStore(services)).getState()).toMatchObject({
        draft: formatVersion1.draft.value,
        settings: formatVersion1.settings.value,
        preparations: [formatVersion1['preparation/kagura/mid'].value],
        access: {firstOverlayUseAt: '2027-01-01T00:00:00.000Z', unlockedUntil: '2027-01-03T03:00:00.000Z'},
    });
});
