import {StyleSheet, View} from 'react-native';
import {PausableStoreProvider} from 'app/store';

/**
 * Fills its parent. While hidden it keeps its state and its native views, which `display: 'none'` would destroy, and
 * ignores store changes.
 */
export function RetainedView({isHidden, children}) {
    return (
        <View aria-hidden={isHidden} collapsable={false} style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
            <PausableStoreProvider isPaused={isHidden}>{children}</PausableStoreProvider>
        </View>
    );
}

const styles = StyleSheet.create({
    hidden: {opacity: 0, zIndex: -1, pointerEvents: 'none'},
});
