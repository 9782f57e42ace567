import {useContext, useLayoutEffect, useState} from 'react';
import {createStore} from 'zustand/vanilla';
import {StoreContext} from './storeHooks';

/** Gives `children` a replica of the store. While `isPaused` the replica keeps its state, so they do not render. */
export function PausableStoreProvider({isPaused, children}) {
    const store = useContext(StoreContext);
    const [replica] = useState(() => ({...createStore(() => store.getState()), actions: store.actions}));

    useLayoutEffect(() => {
        function copyState(state) {
            // A new catalog is always copied, because it may lack heroes that the paused state names.
            if (!isPaused || state.catalog !== replica.getState().catalog) {
                replica.setState(state, true);
            }
        }
        copyState(store.getState());

        return store.subscribe(copyState);
    }, [store, replica, isPaused]);

    return <StoreContext value={replica}>{children}</StoreContext>;
}
