import {createDraft, createPack} from 'test/factories';
import version1Pack from 'test/fixtures/pack-1.0.0.json';
import {createTestServices, flushPromises, startStore} from 'test/startStore';
import version1Storage from './storageRelease1.0.0.json';
import storageWithHeroPool from './storageRelease1.1.0.json';

function createServicesWith(envelopesByKey) {
    const services = createTestServices();
    Object.entries(envelopesByKey).forEach(([key, envelope]) =>
        services.storage.entries.set(key, JSON.stringify(envelope)),
    );

    return services;
}

describe('a restart', () => {
    async function restartAfter(runAction) {
        const services = createTestServices();
        runAction((await startStore(services)).actions);
        await flushPromises();

        return (await startStore(services)).getState();
    }

    it('restores the draft', async () => {
        const {draft} = await restartAfter((actions) => actions.addBan({heroId: 'miya'}));

        expect(draft.bans[0]).toBe('miya');
    });

    it('restores the settings', async () => {
        const {settings} = await restartAfter((actions) => actions.updateSettings({rankBand: 'low'}));

        expect(settings.rankBand).toBe('low');
    });

    it('restores the hero pool', async () => {
        const {poolHeroIds} = await restartAfter((actions) => actions.togglePoolHero('miya'));

        expect(poolHeroIds).toEqual(['miya']);
    });
});

it('starts with the default settings', async () => {
    expect((await startStore(createTestServices())).getState().settings).toEqual({
        languageOverride: null,
        rankBand: 'high',
        handleY: 0.33,
        isHintDismissed: false,
        isMyHeroesFirst: false,
    });
});

it.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['JSON null', 'null'],
    ['a value of another shape', '{"formatVersion":1,"value":{"allies":7,"rankBand":"bronze","version":9}}'],
])('falls back to defaults for %s', async (_, storedText) => {
    const services = createTestServices();
    [...Object.keys(storageWithHeroPool), 'contentPack'].forEach((key) =>
        services.storage.entries.set(key, storedText),
    );

    expect((await startStore(services)).getState()).toMatchObject({
        draft: createDraft(),
        settings: {rankBand: 'high'},
        poolHeroIds: [],
        preparations: [],
        access: {firstOverlayUseAt: null},
        catalog: {pack: {version: 1}},
    });
});

// The fixtures are what phones hold. When a format changes, add a migration and leave them as they are.
describe.each([
    ['1.0.0', version1Storage],
    ['1.1.0', storageWithHeroPool],
])('the storage of release %s', (_, fixture) => {
    it('opens whole', async () => {
        const store = await startStore(createServicesWith(fixture));

        expect(store.getState()).toMatchObject({
            draft: fixture.draft.value,
            settings: fixture.settings.value,
            poolHeroIds: fixture.heroPool?.value ?? [],
            preparations: [fixture['preparation/kagura/mid'].value],
            access: {firstOverlayUseAt: '2027-01-01T00:00:00.000Z', unlockedUntil: '2027-01-03T03:00:00.000Z'},
        });
    });

    it.each(['draft', 'settings', 'preparation/kagura/mid'])('keeps its %s unchanged by a start', async (key) => {
        const services = createServicesWith(fixture);

        await startStore(services);

        expect(JSON.parse(services.storage.entries.get(key))).toEqual(fixture[key]);
    });
});

it('has "My heroes first" off in the settings of release 1.0.0', async () => {
    const store = await startStore(createServicesWith(version1Storage));

    expect(store.getState().settings.isMyHeroesFirst).toBe(false);
});

it('opens a pack that release 1.0.0 cached', async () => {
    const services = createServicesWith({contentPack: {formatVersion: 1, value: {...version1Pack, version: 9}}});

    const store = await startStore(services, createPack({version: 8}));

    expect(store.getState().catalog.pack.version).toBe(9);
});
