import {createTestServices, flushPromises, startStore} from 'test/startStore';

let services;
let store;

const getToastType = () => store.getState().toast?.type;

beforeEach(async () => {
    services = createTestServices();
    store = await startStore(services);
});

describe('a failed write', () => {
    beforeEach(async () => {
        services.storage.failsWrites = true;
        store.actions.updateSettings({rankBand: 'low'});
        await flushPromises();
        services.storage.failsWrites = false;
    });

    it('keeps the change in the state', () => {
        expect(store.getState().settings.rankBand).toBe('low');
    });

    it('is still shown after 3.9 s', async () => {
        await jest.advanceTimersByTimeAsync(3900);

        expect(getToastType()).toBe('saveFailed');
    });

    it('is no longer shown after 4 s', async () => {
        await jest.advanceTimersByTimeAsync(4000);

        expect(getToastType()).toBeUndefined();
    });

    it('is shown for another 4 s when it recurs', async () => {
        await jest.advanceTimersByTimeAsync(3000);
        services.storage.failsWrites = true;

        store.actions.updateSettings({rankBand: 'mid'});
        await jest.advanceTimersByTimeAsync(3000);

        expect(getToastType()).toBe('saveFailed');
    });

    it('is no longer shown after a successful retry', async () => {
        store.actions.updateSettings({rankBand: 'low'});
        await flushPromises();

        expect(getToastType()).toBeUndefined();
    });

    it('is still shown after another value is saved', async () => {
        store.actions.addBan({heroId: 'miya'});
        await flushPromises();

        expect(getToastType()).toBe('saveFailed');
    });

    it('is repeated on a return to the foreground', async () => {
        services.appLifecycle.enterForeground();
        await flushPromises();

        expect((await startStore(services)).getState().settings.rankBand).toBe('low');
    });
});

it('reports a write that hangs for 5 s', async () => {
    services.storage.setItem = () => new Promise(() => {});

    store.actions.updateSettings({rankBand: 'low'});
    await jest.advanceTimersByTimeAsync(5000);

    expect(getToastType()).toBe('saveFailed');
});

it('does not report a failed write of a clock reading', async () => {
    services.storage.failsWrites = true;

    await store.actions.checkOverlay();

    expect(getToastType()).toBeUndefined();
});

it('stores an Undo of a change whose write completed after its timeout', async () => {
    const {setItem} = services.storage;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, text) => {
        await new Promise((resolve) => setTimeout(resolve, 6000));
        await setItem(key, text);
    });
    store.actions.resetDraft({myIndex: 3});
    await jest.advanceTimersByTimeAsync(6000);

    store.actions.undoDraftChange();
    await flushPromises();

    expect((await startStore(services)).getState().draft.myIndex).toBe(0);
});

it('does not repeat a successful write', async () => {
    store.actions.updateSettings({rankBand: 'low'});
    await flushPromises();
    const writeSpy = jest.spyOn(services.storage, 'setItem');

    await store.actions.loadSettings();

    expect(writeSpy).not.toHaveBeenCalled();
});
