const STORAGE_KEY = 'settings';

export const DEFAULT_SETTINGS = {languageOverride: null, rankBand: 'high', handleY: 0.33, isHintDismissed: false};

export function createSettingsActions({store, repository, showToast}) {
    return {
        async loadSettings() {
            store.setState({settings: (await repository.readValueOrNull(STORAGE_KEY)) ?? DEFAULT_SETTINGS});
        },

        updateSettings(changes) {
            const settings = {...store.getState().settings, ...changes};
            store.setState({settings});
            repository.writeValue(STORAGE_KEY, settings).catch(() => showToast('saveFailed'));
        },
    };
}
