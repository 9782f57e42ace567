import {recordClockReading} from 'core/overlayAccess';
import {createTaskQueue} from './createTaskQueue';

export function createAccessActions({store, services, bindStoredValue}) {
    const storedAccess = bindStoredValue({key: 'overlayAccess', field: 'access'});
    // Readings applied out of order would look like a reboot.
    const enqueueUpdate = createTaskQueue();

    async function readClocks() {
        const deviceTimeMs = services.clock.getDeviceTimeMs();
        const elapsedRealtimeMs = await services.clock.getElapsedRealtimeMs();

        await storedAccess.applyAutomaticChange(() => {
            const access = recordClockReading(store.getState().access, {deviceTimeMs, elapsedRealtimeMs});
            store.setState({access, deviceTimeMs});
        });
    }

    return {
        loadAccess: storedAccess.synchronize,

        /** Records a clock reading, then applies the optional `changeAccess`, which follows from a player's action. */
        updateAccess(changeAccess) {
            return enqueueUpdate(async () => {
                await readClocks();
                if (changeAccess) {
                    await storedAccess.applyPlayerChange(() => {
                        store.setState(({access}) => ({access: changeAccess(access)}));
                    });
                }
            });
        },
    };
}
