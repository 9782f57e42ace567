import {HOUR_MS} from 'core/time';
import {createPack} from 'test/factories';
import {createTestServices, flushPromises, getPackVersion, NOW_MS, startStore} from 'test/startStore';

let services;
let serverVersion;

beforeEach(() => {
    serverVersion = 2;
    services = createTestServices();
    services.contentClient.fetchPack = jest.fn(async (currentVersion) =>
        currentVersion === serverVersion ? null : JSON.stringify(createPack({version: serverVersion})),
    );
});

function enterForegroundAfter(hourCount) {
    services.clock.skippedMs += hourCount * HOUR_MS;
    services.appLifecycle.enterForeground();

    return flushPromises();
}

describe('a return to the foreground', () => {
    let store;

    beforeEach(async () => {
        store = await startStore(services);
        serverVersion = 3;
    });

    it('takes a newer pack after 12 h', async () => {
        await enterForegroundAfter(12);

        expect(getPackVersion(store)).toBe(3);
    });

    it('makes no request after 11 h', async () => {
        await enterForegroundAfter(11);

        expect(services.contentClient.fetchPack).toHaveBeenCalledTimes(1);
    });

    it('makes one request when it happens twice in a row', async () => {
        await Promise.all([enterForegroundAfter(12), enterForegroundAfter(0)]);

        expect(services.contentClient.fetchPack).toHaveBeenCalledTimes(2);
    });
});

describe('within 12 h of the last check', () => {
    beforeEach(() => {
        services.storage.entries.set('contentCheckedAtMs', `{"formatVersion":1,"value":${NOW_MS}}`);
    });

    it.each([
        ['is corrupt', '{"formatVersion":1,"val'],
        ['has a newer format', '{"formatVersion":2,"value":{}}'],
    ])('downloads the pack when the cache %s', async (_, storedText) => {
        services.storage.entries.set('contentPack', storedText);

        expect(getPackVersion(await startStore(services))).toBe(2);
    });

    it('checks only once for a corrupt cache when the server has nothing newer', async () => {
        serverVersion = 1;
        services.storage.entries.set('contentPack', '{"formatVersion":1,"val');

        await startStore(services);
        await startStore(services);

        expect(services.contentClient.fetchPack).toHaveBeenCalledTimes(1);
    });

    it('keeps the download that replaced a corrupt cache', async () => {
        services.storage.entries.set('contentPack', '{"formatVersion":1,"val');
        await startStore(services);

        expect(getPackVersion(await startStore(services))).toBe(2);
    });
});

it('uses the downloaded pack after an offline restart', async () => {
    await startStore(services);
    services.contentClient.fetchPack.mockRejectedValue(new Error('the network is offline'));

    expect(getPackVersion(await startStore(services))).toBe(2);
});

it('records no check time while the downloaded pack is not cached', async () => {
    const {setItem} = services.storage;
    services.storage.setItem = (key, text) =>
        key === 'contentPack' ? Promise.reject(new Error('the disk is full')) : setItem(key, text);

    await startStore(services);

    expect(services.storage.entries.has('contentCheckedAtMs')).toBe(false);
});

it('keeps a higher cached version that was unreadable during a download', async () => {
    serverVersion = 5;
    await startStore(services);
    serverVersion = 2;
    services.storage.failsReads = true;
    const store = await startStore(services);

    services.storage.failsReads = false;
    await enterForegroundAfter(0);

    expect(getPackVersion(store)).toBe(5);
});

describe('after a downloaded pack is rejected', () => {
    let store;

    beforeEach(async () => {
        store = await startStore(services);
        store.actions.rejectPack(store.getState().catalog.pack);
        await flushPromises();
    });

    it('uses the bundled pack', () => {
        expect(getPackVersion(store)).toBe(1);
    });

    it('uses the bundled pack after a restart', async () => {
        expect(getPackVersion(await startStore(services))).toBe(1);
    });

    it('does not download that version again', async () => {
        await enterForegroundAfter(12);

        expect(services.contentClient.fetchPack).toHaveBeenLastCalledWith(2);
    });

    it('takes a later version', async () => {
        serverVersion = 3;

        await enterForegroundAfter(12);

        expect(getPackVersion(store)).toBe(3);
    });
});
