import {once} from 'node:events';
import http from 'node:http';
import {createAppStore} from 'app/store';
import {encodeStoredValue} from 'core/storedValues';
import {createContentHandler} from 'dev/standIns/createContentHandler';
import {createContentClient} from 'infra/createContentClient';
import {createPack, HERO_OPTIONS} from 'test/factories';
import {createTestServices, getPackVersion, NOW_MS, startStore} from 'test/startStore';

jest.useRealTimers();

const SERVER_PACK = createPack({version: 3, heroes: HERO_OPTIONS.filter(({id}) => id !== 'miya')});
const server = http.createServer(createContentHandler(SERVER_PACK));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

/** Returns services with a cached pack, connected to one scenario of the stand-in server. */
function connectServices(scenario, {cachedVersion = 2, requiresHttps = false, draft} = {}) {
    const serverUrl = `http://127.0.0.1:${server.address().port}/${scenario}`;
    const timeoutMs = scenario === 'delay' ? 50 : undefined;

    return {
        ...createTestServices({draft, storedValues: {contentPack: createPack({version: cachedVersion})}}),
        contentClient: createContentClient({serverUrl, requiresHttps, timeoutMs}),
    };
}

describe.each(['server-error', 'not-found', 'delay', 'html', 'malformed', 'dangling-id', 'oversized'])(
    'after a "%s" response',
    (scenario) => {
        it('uses the cached pack', async () => {
            expect(getPackVersion(await startStore(connectServices(scenario)))).toBe(2);
        });

        it.each(['contentPack', 'contentCheckedAtMs'])('leaves the stored %s unchanged', async (key) => {
            const services = connectServices(scenario);
            const previousText = services.storage.entries.get(key);

            await startStore(services);

            expect(services.storage.entries.get(key)).toBe(previousText);
        });

        it('shows no message', async () => {
            expect((await startStore(connectServices(scenario))).getState().toast).toBeNull();
        });
    },
);

describe('a newer pack', () => {
    it('is used immediately', async () => {
        expect(getPackVersion(await startStore(connectServices('fixture')))).toBe(3);
    });

    it('removes a dropped hero from the draft', async () => {
        const store = await startStore(connectServices('fixture', {draft: {enemies: ['miya', 'estes']}}));

        expect(store.getState().draft.enemies).toEqual([null, 'estes', null, null, null]);
    });

    it('clears the undo history', async () => {
        const services = createTestServices();
        const store = await startStore(services);
        store.actions.addBan({heroId: 'estes'});
        services.contentClient = connectServices('fixture').contentClient;

        await store.actions.refreshContent();

        expect(store.getState().draftHistory).toEqual([]);
    });

    it('is not fetched over HTTP by a release', async () => {
        expect(getPackVersion(await startStore(connectServices('fixture', {requiresHttps: true})))).toBe(2);
    });

    it('is not fetched within 12 h of the last check', async () => {
        const services = connectServices('fixture');
        services.storage.entries.set('contentCheckedAtMs', encodeStoredValue('contentCheckedAtMs', NOW_MS - 1));

        expect(getPackVersion(await startStore(services))).toBe(2);
    });
});

it('keeps the cache when the server has an older version', async () => {
    const services = connectServices('fixture', {cachedVersion: 4});
    await startStore(services);

    expect(getPackVersion(await startStore(services))).toBe(4);
});

it('prefers a bundled pack that is newer than the cache', async () => {
    expect(getPackVersion(await startStore(connectServices('not-modified'), createPack({version: 5})))).toBe(5);
});

it('prefers the bundled pack to a cache of the same version', async () => {
    const bundledPack = createPack({version: 2});

    const store = await startStore(connectServices('not-modified'), bundledPack);

    expect(store.getState().catalog.pack).toBe(bundledPack);
});

it('records the check time after a 304', async () => {
    const services = connectServices('not-modified');

    await startStore(services);

    expect(services.storage.entries.get('contentCheckedAtMs')).toBe(encodeStoredValue('contentCheckedAtMs', NOW_MS));
});

it('sends the current version in If-None-Match', async () => {
    const [[request]] = await Promise.all([once(server, 'request'), startStore(connectServices('not-modified'))]);

    expect(request.headers['if-none-match']).toBe('"2"');
});

it('shows the first screen before it requests the pack', async () => {
    const services = createTestServices();
    const store = createAppStore({services, bundledPack: createPack()});
    let wasLoadedAtRequest = false;
    services.contentClient.fetchPack = async () => {
        wasLoadedAtRequest = store.getState().isLoaded;

        return null;
    };

    await store.actions.startApp();

    expect(wasLoadedAtRequest).toBe(true);
});
