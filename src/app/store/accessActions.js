import {mergeAccess, recordClockReading} from 'core/overlayAccess';
import {createTaskQueue} from './createTaskQueue';

const STORAGE_KEY = 'overlayAccess';

export function createAccessActions({store, services, repository}) {
    // Readings applied out of order would look like a reboot.
    const enqueueUpdate = createTaskQueue();
    let hasReadStorage = false;

    async function loadAccess() {
        const {access} = store.getState();
        if (hasReadStorage) {
            return access;
        }

        try {
            const storedAccess = await repository.readValue(STORAGE_KEY);
            hasReadStorage = true;

            return storedAccess === null ? access : mergeAccess(storedAccess, access);
        } catch {
            return access;
        }
    }

    return {
        /** Reads the clocks, applies the optional `changeAccess`, and saves the result. */
        updateAccess(changeAccess = (access) => access) {
            return enqueueUpdate(async () => {
                const previousAccess = await loadAccess();
                const deviceTimeMs = services.clock.getDeviceTimeMs();
                const elapsedRealtimeMs = await services.clock.getElapsedRealtimeMs();
                const access = changeAccess(recordClockReading(previousAccess, {deviceTimeMs, elapsedRealtimeMs}));
                store.setState({access, deviceTimeMs});

                // Writing before a successful read could overwrite an earned unlock. The next update retries a
                // failed read or write.
                if (hasReadStorage) {
                    await repository.writeValue(STORAGE_KEY, access).catch(() => {});
                }
            });
        },
    };
}
