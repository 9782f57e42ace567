/** A KeyValueStorage over the map `entries`. Set `failsReads` or `failsWrites` to make those operations reject. */
export function createMemoryStorage() {
    const entries = new Map();

    function createOperation(failureField, operate) {
        return async (...parameters) => {
            if (storage[failureField]) {
                throw new Error(`access memory storage: ${failureField} is true`);
            }

            return operate(...parameters);
        };
    }

    const storage = {
        entries,
        failsReads: false,
        failsWrites: false,
        getItem: createOperation('failsReads', (key) => entries.get(key) ?? null),
        getAllKeys: createOperation('failsReads', () => Array.from(entries.keys())),
        setItem: createOperation('failsWrites', (key, value) => entries.set(key, value)),
        removeItem: createOperation('failsWrites', (key) => entries.delete(key)),
    };

    return storage;
}
