import {useStore} from 'zustand';
import {StoreContext} from './storeHooks';

/** Provides the store in a form that stays correct inside a hidden `Activity`, which unsubscribes its children. */
export function StoreProvider({store, children}) {
    // A new catalog changes the context value, so hidden views also drop the heroes that it lacks.
    const catalog = useStore(store, (state) => state.catalog);

    function subscribe(listener) {
        // React resubscribes a revealed view without checking for the changes that it missed.
        listener(store.getState());

        return store.subscribe(listener);
    }

    return <StoreContext value={{...store, subscribe, catalog}}>{children}</StoreContext>;
}
