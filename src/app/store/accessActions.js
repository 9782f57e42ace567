import {recordClockReading} from 'core/overlayAccess';
import {createTaskQueue} from './createTaskQueue';

export function createAccessActions({store, services, bindStoredValue}) {
    const storedAccess = bindStoredValue({key: 'overlayAccess', field: 'access'});
    // Readings applied out of order would look like a reboot.
    const enqueueUpdate = createTaskQueue();

    async function readClocks() {
        const deviceTimeMs = services.clock.getDeviceTimeMs();
        const elapsedRealtimeMs = await services.clock.getElapsedRealtimeMs();

        return {deviceTimeMs, elapsedRealtimeMs};
    }

    function recordReading(reading) {
        const access = recordClockReading(store.getState().access, reading);
        store.setState({access, deviceTimeMs: reading.deviceTimeMs});
    }

    return {
        loadAccess: storedAccess.synchronize,

        /** Records a clock reading in the state only, for a countdown. */
        refreshAccess: () => enqueueUpdate(async () => recordReading(await readClocks())),

        /** Saves a clock reading, then applies the optional `changeAccess`, which follows from a player's action. */
        updateAccess(changeAccess) {
            return enqueueUpdate(async () => {
                const reading = await readClocks();
                await storedAccess.applyAutomaticChange(() => recordReading(reading));
                if (changeAccess) {
                    await storedAccess.applyPlayerChange(() => {
                        store.setState(({access}) => ({access: changeAccess(access)}));
                    });
                }
            });
        },
    };
}
