import {useIsFocused} from '@react-navigation/native';
import {PausableStoreProvider} from 'app/store';

/** Keeps store changes from rendering a screen that another one covers. */
export function StackScreenLayout({children}) {
    const isFocused = useIsFocused();

    return <PausableStoreProvider isPaused={!isFocused}>{children}</PausableStoreProvider>;
}
