import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppProviders} from 'app/AppProviders';
import {colors, radius} from 'app/theme';
import {LandscapeContext} from './orientation';
import {PanelRouter} from './PanelRouter';

const MIN_LANDSCAPE_WIDTH = 260;

/** The root of the panel's React surface. It fills the native window and takes its layout from that window's width. */
export function OverlayPanel({store}) {
    const [isLandscape, setIsLandscape] = useState(true);
    // The surface stays mounted between openings, so this key returns it to the draft view.
    const panelCloseCount = useStore(store, (state) => state.overlay.panelCloseCount);

    return (
        <View
            testID="overlay-panel"
            onLayout={(event) => setIsLandscape(event.nativeEvent.layout.width >= MIN_LANDSCAPE_WIDTH)}
            style={[styles.panel, isLandscape ? styles.landscape : styles.portrait]}>
            <AppProviders store={store}>
                <LandscapeContext value={isLandscape}>
                    <PanelRouter key={panelCloseCount} />
                </LandscapeContext>
            </AppProviders>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {flex: 1, overflow: 'hidden', borderTopLeftRadius: radius.panel, backgroundColor: colors.background},
    landscape: {borderTopRightRadius: radius.panel},
    portrait: {borderBottomLeftRadius: radius.panel},
});
