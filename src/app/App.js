import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FontScaleContext} from 'app/hooks/useFontScale';
import {RootNavigator} from 'app/navigation/RootNavigator';
import {Toast} from 'app/screenComponents';
import {colors} from 'app/theme';
import {AppProviders} from './AppProviders';

export function App({store, fontScale = 1}) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle="light-content" />
            <FontScaleContext value={fontScale}>
                <AppProviders store={store}>
                    <RootNavigator />
                    <Toast />
                </AppProviders>
            </FontScaleContext>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1, backgroundColor: colors.background},
});
