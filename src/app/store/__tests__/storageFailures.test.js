import {createAppStore} from 'app/store';
import {createPack, createPreparation} from 'test/factories';
import {createTestServices, flushPromises, getStoredValue, startStore} from 'test/startStore';

const TRIAL_START = '2027-01-01T00:00:00.000Z';
const NEWER_FORMAT_TEXT = '{"formatVersion":2,"value":{"unknownField":1}}';
const ALL_TIMEOUTS_MS = 60000;

/** For each kind: a player's change, and what it must leave in storage together with the stored value. */
const KINDS = [
    {
        key: 'draft',
        applyChange: (actions) => actions.addBan({heroId: 'layla'}),
        expectedValue: {bans: ['miya', 'layla', ...Array(8).fill(null)]},
    },
    {
        key: 'settings',
        applyChange: (actions) => actions.updateSettings({handleY: 0.9}),
        expectedValue: {languageOverride: 'id', rankBand: 'top', handleY: 0.9},
    },
    {key: 'heroPool', applyChange: (actions) => actions.togglePoolHero('ling'), expectedValue: ['chou', 'ling']},
    {
        key: 'overlayAccess',
        applyChange: (actions) => actions.watchAd(),
        expectedValue: {firstOverlayUseAt: TRIAL_START, unlockedUntil: expect.any(String)},
    },
    {
        key: 'preparation/kagura/mid',
        applyChange: (actions) => actions.savePreparation(createPreparation({spellId: 'inspire'})),
        expectedValue: {spellId: 'purify'},
    },
];

const createPendingPromise = () => new Promise(() => {});
const createRejectedPromise = () => Promise.reject(new Error('storage unavailable'));

let services;

beforeEach(() => {
    services = createTestServices({
        draft: {bans: ['miya']},
        settings: {languageOverride: 'id', rankBand: 'top'},
        poolHeroIds: ['chou'],
        preparations: [createPreparation()],
        storedValues: {
            overlayAccess: {firstOverlayUseAt: TRIAL_START, unlockedUntil: null, maxSeenAt: null, elapsedRealtimeMs: 0},
        },
    });
});

afterEach(() => jest.clearAllTimers());

describe.each([
    ['fail', createRejectedPromise],
    ['hang', createPendingPromise],
])('when reads %s at the start', (_, read) => {
    let store;
    let restoreReads;

    beforeEach(async () => {
        const spies = ['getItem', 'getAllKeys'].map((name) =>
            jest.spyOn(services.storage, name).mockImplementation(read),
        );
        restoreReads = () => spies.forEach((spy) => spy.mockRestore());
        store = createAppStore({services, bundledPack: createPack()});
        store.actions.startApp();
        await jest.advanceTimersByTimeAsync(ALL_TIMEOUTS_MS);
    });

    it('the app opens with defaults', () => {
        expect(store.getState()).toMatchObject({isLoaded: true, settings: {rankBand: 'high'}, preparations: []});
    });

    it('a return to the foreground loads every stored value', async () => {
        restoreReads();

        services.appLifecycle.enterForeground();
        await flushPromises();

        expect(store.getState()).toMatchObject({
            draft: {bans: expect.arrayContaining(['miya'])},
            settings: {rankBand: 'top'},
            poolHeroIds: ['chou'],
            preparations: [{heroId: 'kagura'}],
            access: {firstOverlayUseAt: TRIAL_START},
        });
    });

    it.each(KINDS)('a change leaves $key as stored while it is unreadable', async ({key, applyChange}) => {
        const storedText = services.storage.entries.get(key);

        applyChange(store.actions);
        await jest.advanceTimersByTimeAsync(ALL_TIMEOUTS_MS);

        expect(services.storage.entries.get(key)).toBe(storedText);
    });

    it.each(KINDS)(
        'a change keeps the content of $key once it is readable',
        async ({key, applyChange, expectedValue}) => {
            restoreReads();

            applyChange(store.actions);
            await flushPromises();

            expect(getStoredValue(services, key)).toMatchObject(expectedValue);
        },
    );

    it('a change that cannot be saved tells the player', async () => {
        store.actions.updateSettings({rankBand: 'low'});
        await jest.advanceTimersByTimeAsync(2000);

        expect(store.getState().toast.type).toBe('saveFailed');
    });

    it('an unsaved choice of the default value is saved later', async () => {
        store.actions.updateSettings({rankBand: 'high'});
        await jest.advanceTimersByTimeAsync(ALL_TIMEOUTS_MS);
        restoreReads();

        services.appLifecycle.enterForeground();
        await flushPromises();

        expect(getStoredValue(services, 'settings')).toMatchObject({languageOverride: 'id', rankBand: 'high'});
    });

    it('an undone draft change keeps the stored draft', async () => {
        store.actions.addBan({heroId: 'layla'});
        await jest.advanceTimersByTimeAsync(ALL_TIMEOUTS_MS);
        restoreReads();

        store.actions.undoDraftChange();
        await flushPromises();

        expect(getStoredValue(services, 'draft').bans.slice(0, 2)).toEqual(['miya', null]);
    });

    it('starring a hero that the stored pool has keeps it there', async () => {
        restoreReads();

        store.actions.togglePoolHero('chou');
        await flushPromises();

        expect(getStoredValue(services, 'heroPool')).toEqual(['chou']);
    });

    it('starring a hero leaves "My heroes first" as stored', async () => {
        restoreReads();

        store.actions.togglePoolHero('ling');
        await flushPromises();

        expect(getStoredValue(services, 'settings').isMyHeroesFirst).toBe(false);
    });
});

describe('when one read of the settings hangs', () => {
    let store;

    beforeEach(async () => {
        const {getItem} = services.storage;
        const readSettings = jest.fn(getItem).mockImplementationOnce(createPendingPromise);
        services.storage.getItem = (key) => (key === 'settings' ? readSettings(key) : getItem(key));
        store = createAppStore({services, bundledPack: createPack()});
        store.actions.startApp();
        await jest.advanceTimersByTimeAsync(2000);
    });

    it('the first screen shows after 2 s', () => {
        expect(store.getState().isLoaded).toBe(true);
    });

    it('the settings are read again immediately', () => {
        expect(store.getState().settings.rankBand).toBe('top');
    });
});

describe.each(KINDS)('$key of a newer format', ({key, applyChange}) => {
    beforeEach(() => {
        services.storage.entries.set(key, NEWER_FORMAT_TEXT);
    });

    it("is not overwritten without the player's action", async () => {
        services.contentClient.fetchPack = async () => JSON.stringify(createPack({version: 2}));
        await startStore(services);

        services.appLifecycle.enterForeground();
        await flushPromises();

        expect(services.storage.entries.get(key)).toBe(NEWER_FORMAT_TEXT);
    });

    it("is replaced by the player's change", async () => {
        applyChange((await startStore(services)).actions);
        await flushPromises();

        expect(JSON.parse(services.storage.entries.get(key)).formatVersion).toBe(1);
    });
});
