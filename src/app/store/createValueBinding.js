import {createTaskQueue} from './createTaskQueue';

/**
 * Keeps the state's `field` and the storage's `key` equal.
 *
 * A change is a function that updates the store. It runs at once. While `key` is unread, the state holds a default, so
 * the change runs again on top of the stored value when a read succeeds, and only then is the result written.
 *
 * @param {object} options
 * @param {string} options.key
 * @param {string} [options.field]
 * @param {(value: unknown) => void} [options.onLoad] Puts the stored value into the state.
 */
export function createValueBinding({
    store,
    repository,
    reportSaveResult,
    key,
    field = key,
    onLoad = (value) => store.setState({[field]: value}),
}) {
    const enqueueSynchronization = createTaskQueue();
    const changesBeforeLoad = [];
    let hasPlayerChange = false;
    let synchronizedValue;

    const getValue = () => store.getState()[field];
    const getStatus = () => repository.getStatus(key);

    function handleLoad(storedValue) {
        onLoad(storedValue);
        synchronizedValue = getValue();
        changesBeforeLoad.splice(0).forEach((changeState) => changeState());
    }

    async function loadThenWrite() {
        await repository.loadValue(key, handleLoad);

        const value = getValue();
        const canOverwrite = hasPlayerChange || getStatus() !== 'newerFormat';
        if (value !== synchronizedValue && canOverwrite) {
            // After a timeout, the storage may hold either value.
            synchronizedValue = undefined;
            await repository.writeValue(key, value);
            synchronizedValue = value;
        }
    }

    /** Reads the value if it is unread, then writes it if it has changed. Resolves to false when either fails. */
    function synchronize() {
        return enqueueSynchronization(loadThenWrite).then(
            () => true,
            () => false,
        );
    }

    function applyChange(changeState) {
        changeState();
        if (getStatus() === 'unread') {
            changesBeforeLoad.push(changeState);
        }

        return synchronize();
    }

    return {
        getStatus,
        synchronize,

        /** Fails silently, and never replaces a value of a newer format. */
        applyAutomaticChange: applyChange,

        /** Tells the player about a failure, and may replace a value of a newer format. */
        applyPlayerChange(changeState) {
            hasPlayerChange = true;

            return applyChange(changeState).then((isSaved) => reportSaveResult(key, isSaved));
        },
    };
}
