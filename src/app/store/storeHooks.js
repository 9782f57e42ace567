import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

export const StoreContext = createContext(null);

export function useAppStore() {
    return useContext(StoreContext);
}

export function useAppState(selector) {
    return useStore(useAppStore(), selector);
}

export function useActions() {
    return useAppStore().actions;
}

export function useCatalog() {
    return useAppState((state) => state.catalog);
}

export function useDraft() {
    return useAppState((state) => state.draft);
}

export function useMySlot() {
    return {slotGroup: 'allies', slotIndex: useAppState((state) => state.draft.myIndex)};
}

export function useRankBand() {
    return useAppState((state) => state.settings.rankBand);
}

/** Returns the arguments that core's draft functions share, as one object that changes only when one of them does. */
export function useDraftContext() {
    return useAppState(useShallow(({catalog, draft, settings}) => ({catalog, draft, rankBand: settings.rankBand})));
}
