export function createToastActions(store) {
    return {
        /** `type` selects the message. A toast with a `deletedPreparation` offers to restore it. */
        showToast: (type, deletedPreparation = null) => store.setState({toast: {type, deletedPreparation}}),
        dismissToast: () => store.setState({toast: null}),
    };
}
