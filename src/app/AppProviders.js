import {useStore} from 'zustand';
import {ErrorBoundary} from 'app/components';
import {LocalizationProvider} from 'app/i18n';
import {StoreContext} from 'app/store';

/** What both React surfaces need around them: the store, the language and error recovery. */
export function AppProviders({store, children}) {
    const isLoaded = useStore(store, (state) => state.isLoaded);
    if (!isLoaded) {
        return null;
    }

    return (
        <StoreContext value={store}>
            <LocalizationProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
            </LocalizationProvider>
        </StoreContext>
    );
}
