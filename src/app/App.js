import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {Toast} from 'app/components';
import {RootNavigator} from 'app/navigation/RootNavigator';
import {PausableStoreProvider} from 'app/store';
import {colors} from 'app/theme';
import {AppProviders} from './AppProviders';

export function App({store}) {
    const isAppHidden = useStore(store, (state) => state.isAppHidden);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle="light-content" />
            <AppProviders store={store}>
                <PausableStoreProvider isPaused={isAppHidden}>
                    <RootNavigator />
                    <Toast />
                </PausableStoreProvider>
            </AppProviders>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1, backgroundColor: colors.background},
});
