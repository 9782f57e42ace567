import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Toast} from 'app/components';
import {RootNavigator} from 'app/navigation/RootNavigator';
import {colors} from 'app/theme';
import {AppProviders} from './AppProviders';

export function App({store}) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle="light-content" />
            <AppProviders store={store}>
                <RootNavigator />
                <Toast />
            </AppProviders>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1, backgroundColor: colors.background},
});
