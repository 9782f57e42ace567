export const TOAST_DURATION_MS = 4000;

export function createToastActions(store) {
    let dismissTimer;

    function dismissToast() {
        clearTimeout(dismissTimer);
        store.setState({toast: null});
    }

    /** `type` selects the message. The store times the toast, because the app does not render behind a game. */
    function showToast(type, details) {
        clearTimeout(dismissTimer);
        dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
        store.setState({toast: {type, ...details}});
    }

    /** Shows a failed save of `storageKey`, or dismisses that message after a successful one. */
    function reportSaveResult(storageKey, isSaved) {
        if (!isSaved) {
            showToast('saveFailed', {storageKey});
        } else if (store.getState().toast?.storageKey === storageKey) {
            dismissToast();
        }
    }

    return {showToast, reportSaveResult};
}
