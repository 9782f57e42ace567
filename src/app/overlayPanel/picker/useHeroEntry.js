import {useState} from 'react';
import {useStore} from 'zustand';
import {useAppStore} from 'app/store';
import {createHeroEntry} from './createHeroEntry';

/** Returns the state and actions of a `createHeroEntry` store that lasts as long as the calling component. */
export function useHeroEntry(initialSlot, onFinish) {
    const appStore = useAppStore();
    const [entryStore] = useState(() => createHeroEntry({appStore, initialSlot, onFinish}));

    return {...useStore(entryStore), ...entryStore.actions};
}
