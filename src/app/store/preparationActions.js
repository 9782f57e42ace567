import {findPreparation, getPreparationKey} from 'core/preparation';
import {createTaskQueue} from './createTaskQueue';
import {TOAST_DURATION_MS} from './toastActions';

// One key per entry, so a failed read or a corrupt value cannot overwrite the other entries.
const KEY_PREFIX = 'preparation/';

export const INITIAL_PREPARATION_STATE = {
    preparations: [],
    /** The entries that Undo currently offers to restore. */
    deletedPreparations: [],
};

function getStorageKey(heroAndLane) {
    return KEY_PREFIX + getPreparationKey(heroAndLane);
}

function omitEntry(preparations, heroAndLane) {
    return preparations.filter((entry) => getPreparationKey(entry) !== getPreparationKey(heroAndLane));
}

/** The state changes only after the storage has, so the list never shows an entry that a restart would lose. */
export function createPreparationActions({store, services, repository, showToast, reportSaveResult}) {
    const enqueueChange = createTaskQueue();
    let undoTimer;

    const findEntry = (heroAndLane) => findPreparation(store.getState().preparations, heroAndLane);

    function loadEntry(storageKey) {
        return repository.loadValue(storageKey, (preparation) => {
            if (preparation !== null) {
                store.setState(({preparations}) => ({preparations: [...preparations, preparation]}));
            }
        });
    }

    async function writeEntry(preparation) {
        await repository.writeValue(getStorageKey(preparation), preparation);
        store.setState(({preparations, deletedPreparations}) => ({
            preparations: [...omitEntry(preparations, preparation), preparation],
            deletedPreparations: omitEntry(deletedPreparations, preparation),
        }));
    }

    async function removeEntry(preparation) {
        await repository.removeValue(getStorageKey(preparation));
        store.setState(({preparations}) => ({preparations: omitEntry(preparations, preparation)}));
    }

    function createEntry({heroId, lane, emblemId, talentIds, spellId}, previousEntry) {
        return {
            id: previousEntry?.id ?? services.createId(),
            heroId,
            lane,
            emblemId,
            ...(talentIds && {talentIds}),
            spellId,
            updatedAt: new Date(services.clock.getDeviceTimeMs()).toISOString(),
        };
    }

    /** Adds `preparation` to the Undo offer, and restarts the offer's timer. */
    function offerUndo(preparation) {
        clearTimeout(undoTimer);
        undoTimer = setTimeout(() => store.setState({deletedPreparations: []}), TOAST_DURATION_MS);
        store.setState(({deletedPreparations}) => ({
            deletedPreparations: [...omitEntry(deletedPreparations, preparation), preparation],
        }));
    }

    /** Runs `changeStorage` after the earlier changes, reports the result, and resolves to whether it succeeded. */
    async function changeEntry(heroAndLane, changeStorage) {
        const isSaved = await enqueueChange(changeStorage).then(
            () => true,
            () => false,
        );
        reportSaveResult(getStorageKey(heroAndLane), isSaved);

        return isSaved;
    }

    return {
        async loadPreparations() {
            const storageKeys = await repository.listKeys(KEY_PREFIX).catch(() => []);
            await Promise.allSettled(storageKeys.map(loadEntry));
        },

        /**
         * Saves `choices`, then removes the optional `editedPreparation` if its hero or lane has changed.
         *
         * @returns {Promise<'saved' | 'failed' | 'conflict'>} `conflict` when nothing was written because the storage
         *     had an entry for this hero and lane that no earlier read had loaded. A second call replaces that entry.
         */
        async savePreparation(choices, editedPreparation) {
            const knownEntry = findEntry(choices);
            if (!(await changeEntry(choices, () => loadEntry(getStorageKey(choices))))) {
                return 'failed';
            }
            if (!knownEntry && findEntry(choices)) {
                return 'conflict';
            }

            const preparation = createEntry(choices, editedPreparation ?? knownEntry);
            const isSaved = await changeEntry(preparation, async () => {
                await writeEntry(preparation);
                if (editedPreparation && getPreparationKey(editedPreparation) !== getPreparationKey(preparation)) {
                    await removeEntry(editedPreparation);
                }
                showToast('preparationSaved', {preparation});
            });

            return isSaved ? 'saved' : 'failed';
        },

        /** Resolves to whether `preparation` was deleted. */
        deletePreparation(preparation) {
            return changeEntry(preparation, async () => {
                await removeEntry(preparation);
                offerUndo(preparation);
            });
        },

        /** An entry that fails to be restored is offered again, since the state holds its only copy. */
        async restorePreparations() {
            for (const preparation of store.getState().deletedPreparations) {
                if (!(await changeEntry(preparation, () => writeEntry(preparation)))) {
                    offerUndo(preparation);
                }
            }
        },
    };
}
