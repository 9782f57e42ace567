import {createMemoryStorage} from 'dev/standIns/createMemoryStorage';
import {createRepository} from '../createRepository';

let storage;
let repository;

beforeEach(() => {
    storage = createMemoryStorage();
    repository = createRepository(storage);
});

it('refuses to write a key that it has not read', async () => {
    await expect(repository.writeValue('heroPool', [])).rejects.toThrow('"heroPool": the key has not been read');
});

it('applies writes in call order when the first is slower', async () => {
    const {setItem} = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        await setItem(key, text);
    });
    await repository.loadValue('heroPool', () => {});

    repository.writeValue('heroPool', ['miya']);
    repository.writeValue('heroPool', ['chou']);
    await jest.advanceTimersByTimeAsync(100);

    expect(storage.entries.get('heroPool')).toBe('{"formatVersion":1,"value":["chou"]}');
});

it('delivers a value once to concurrent loads', async () => {
    const onLoad = jest.fn();

    await Promise.all([repository.loadValue('heroPool', onLoad), repository.loadValue('heroPool', onLoad)]);

    expect(onLoad).toHaveBeenCalledTimes(1);
});

it('does not read a loaded key again', async () => {
    await repository.loadValue('heroPool', () => {});
    const readSpy = jest.spyOn(storage, 'getItem');

    await repository.loadValue('heroPool', () => {});

    expect(readSpy).not.toHaveBeenCalled();
});
