import {AppState} from 'react-native';

/** @returns {import('core/ports').AppLifecycle} */
export function createAppLifecycle() {
    return {
        isInForeground: () => AppState.currentState === 'active',
        subscribeToForeground(listener) {
            const subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') {
                    listener();
                }
            });

            return () => subscription.remove();
        },
    };
}
