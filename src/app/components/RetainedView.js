import {StyleSheet, View} from 'react-native';
import {PausableStoreProvider} from 'app/store';

/**
 * Fills a parent that is as wide as the window. While hidden it lies outside the window and ignores store changes.
 * That keeps its native views, which `display: 'none'` would destroy.
 */
export function RetainedView({isHidden, children}) {
    return (
        <View aria-hidden={isHidden} style={[StyleSheet.absoluteFill, styles.view, isHidden && styles.hidden]}>
            <PausableStoreProvider isPaused={isHidden}>{children}</PausableStoreProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    view: {overflow: 'hidden', transform: [{translateX: '0%'}]},
    hidden: {transform: [{translateX: '-100%'}]},
});
