export function createSettingsActions({store, bindStoredValue}) {
    const storedSettings = bindStoredValue({key: 'settings'});

    return {
        loadSettings: storedSettings.synchronize,

        updateSettings(changes) {
            storedSettings.applyPlayerChange(() => {
                store.setState(({settings}) => ({settings: {...settings, ...changes}}));
            });
        },
    };
}
