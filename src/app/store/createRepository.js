import {decodeStoredValue, encodeStoredValue} from 'core/storedValues';
import {applyTimeout} from './applyTimeout';
import {createTaskQueue} from './createTaskQueue';

const READ_TIMEOUT_MS = 2000;
const WRITE_TIMEOUT_MS = 5000;

/**
 * The only access to the storage. It refuses to write a key that it has not read, and writes reach the storage in call
 * order. Each asynchronous method rejects on a failure or a timeout.
 *
 * @param {import('core/ports').KeyValueStorage} storage
 */
export function createRepository(storage) {
    const enqueueWrite = createTaskQueue();
    const statusesByKey = new Map();

    /** @returns {'unread' | 'valid' | 'missing' | 'corrupt' | 'newerFormat'} */
    function getStatus(key) {
        return statusesByKey.get(key) ?? 'unread';
    }

    const isUnread = (key) => getStatus(key) === 'unread';

    /** Reads `key` unless a read has succeeded before. The first successful read calls `onLoad` with the value. */
    async function loadValue(key, onLoad) {
        if (!isUnread(key)) {
            return;
        }

        const storedText = await applyTimeout(storage.getItem(key), READ_TIMEOUT_MS);
        // A concurrent read may have finished first.
        if (isUnread(key)) {
            const {status, value} = decodeStoredValue(key, storedText);
            statusesByKey.set(key, status);
            onLoad(value);
        }
    }

    async function listKeys(prefix) {
        const keys = await applyTimeout(storage.getAllKeys(), READ_TIMEOUT_MS);

        return keys.filter((key) => key.startsWith(prefix));
    }

    async function runWrite(key, updatedStatus, write) {
        if (isUnread(key)) {
            throw new Error(`write storage key "${key}": the key has not been read`);
        }

        await applyTimeout(enqueueWrite(write), WRITE_TIMEOUT_MS);
        statusesByKey.set(key, updatedStatus);
    }

    return {
        getStatus,
        loadValue,
        listKeys,
        writeValue: (key, value) => runWrite(key, 'valid', () => storage.setItem(key, encodeStoredValue(key, value))),
        removeValue: (key) => runWrite(key, 'missing', () => storage.removeItem(key)),
    };
}
