import {decodeStoredValue, encodeStoredValue} from 'core/storedValues';
import {createTaskQueue} from './createTaskQueue';

/**
 * Reads and writes versioned values. Writes reach the storage in call order.
 *
 * @param {import('core/ports').KeyValueStorage} storage
 */
export function createRepository(storage) {
    const enqueueWrite = createTaskQueue();

    /** Resolves to null for a missing or corrupt value, and rejects when the read fails. */
    async function readValue(key) {
        return decodeStoredValue(key, await storage.getItem(key));
    }

    return {
        readValue,
        readValueOrNull: (key) => readValue(key).catch(() => null),
        listKeys: async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
        writeValue: (key, value) => enqueueWrite(() => storage.setItem(key, encodeStoredValue(value))),
        removeValue: (key) => enqueueWrite(() => storage.removeItem(key)),
    };
}
