import {useState} from 'react';
import {useStore} from 'zustand';
import {createDoubleTapGuard, DoubleTapGuardContext, ErrorBoundary} from 'app/components';
import {LocalizationProvider} from 'app/i18n';
import {StoreProvider} from 'app/store';

/** What both React surfaces need around them: the store, the language, the double-tap guard and error recovery. */
export function AppProviders({store, children}) {
    const isLoaded = useStore(store, (state) => state.isLoaded);
    const [doubleTapGuard] = useState(createDoubleTapGuard);
    if (!isLoaded) {
        return null;
    }

    return (
        <StoreProvider store={store}>
            <LocalizationProvider>
                <DoubleTapGuardContext value={doubleTapGuard}>
                    <ErrorBoundary>{children}</ErrorBoundary>
                </DoubleTapGuardContext>
            </LocalizationProvider>
        </StoreProvider>
    );
}
