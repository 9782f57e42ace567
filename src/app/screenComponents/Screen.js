import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from 'app/theme';

/** The root of a screen, clear of the status bar, cutouts and keyboard. The navigator adds the bottom inset. */
export function Screen({children}) {
    const insets = useSafeAreaInsets();

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
});
