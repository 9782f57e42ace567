import {findPreparation, getPreparationKey} from 'core/preparation';

// One key an entry, so a failed read or a corrupt value cannot overwrite the other entries.
const KEY_PREFIX = 'preparation/';

function getStorageKey(preparation) {
    return KEY_PREFIX + getPreparationKey(preparation);
}

function haveSameKey(preparation, otherPreparation) {
    return getPreparationKey(preparation) === getPreparationKey(otherPreparation);
}

export function createPreparationActions({store, services, repository, showToast}) {
    function listOtherPreparations(preparation) {
        return store.getState().preparations.filter((entry) => !haveSameKey(entry, preparation));
    }

    async function writePreparation(preparation) {
        await repository.writeValue(getStorageKey(preparation), preparation);

        // A pending Undo for this hero and lane would overwrite the entry just written.
        const {toast} = store.getState();
        const cancelsUndo = toast?.deletedPreparation && haveSameKey(toast.deletedPreparation, preparation);
        store.setState({
            preparations: [...listOtherPreparations(preparation), preparation],
            toast: cancelsUndo ? null : toast,
        });
    }

    async function removePreparation(preparation) {
        await repository.removeValue(getStorageKey(preparation));
        store.setState({preparations: listOtherPreparations(preparation)});
    }

    /** Runs a storage change and resolves to whether it succeeded. A failure is shown to the player. */
    async function reportFailure(changeStorage) {
        try {
            await changeStorage();

            return true;
        } catch {
            showToast('saveFailed');

            return false;
        }
    }

    return {
        async loadPreparations() {
            const keys = await repository.listKeys(KEY_PREFIX).catch(() => []);
            const entries = await Promise.all(keys.map(repository.readValueOrNull));
            store.setState({preparations: entries.filter((entry) => entry !== null)});
        },

        /** Saves the choices. `editedPreparation` is removed afterwards when its hero or lane has changed. */
        savePreparation({heroId, lane, emblemId, spellId}, editedPreparation) {
            const previousEntry = editedPreparation ?? findPreparation(store.getState().preparations, {heroId, lane});
            const updatedAt = new Date(services.clock.getDeviceTimeMs()).toISOString();
            const preparation = {
                id: previousEntry?.id ?? services.createId(),
                heroId,
                lane,
                emblemId,
                spellId,
                updatedAt,
            };

            return reportFailure(async () => {
                await writePreparation(preparation);
                if (editedPreparation && !haveSameKey(editedPreparation, preparation)) {
                    await removePreparation(editedPreparation);
                }
            });
        },

        deletePreparation(preparation) {
            return reportFailure(async () => {
                await removePreparation(preparation);
                showToast('preparationDeleted', preparation);
            });
        },

        /** A failed restore offers Undo again, since the toast holds the only copy of the entry. */
        restorePreparation(preparation) {
            return writePreparation(preparation).catch(() => showToast('saveFailed', preparation));
        },
    };
}
