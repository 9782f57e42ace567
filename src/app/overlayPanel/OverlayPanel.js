import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppProviders} from 'app/AppProviders';
import {colors, radius} from 'app/theme';
import {PanelRouter} from './PanelRouter';
import {TimeBar} from './TimeBar';
import {getPanelLayout, PanelLayoutContext} from './usePanelLayout';

/** The size assumed before the first layout: a landscape panel on a typical phone. */
const INITIAL_SIZE = {width: 351, height: 320};

/** The root of the panel's React surface. It fills the native window and takes its layout from that window's size. */
export function OverlayPanel({store}) {
    const [{width, height}, setSize] = useState(INITIAL_SIZE);
    const panelLayout = getPanelLayout({width, height});
    // The surface stays mounted between openings, so this key returns it to its opening view.
    const panelCloseCount = useStore(store, (state) => state.overlay.panelCloseCount);

    return (
        <View
            testID="overlay-panel"
            onLayout={(event) => setSize(event.nativeEvent.layout)}
            style={[styles.panel, panelLayout.isLandscape ? styles.landscape : styles.portrait]}>
            <AppProviders store={store}>
                <PanelLayoutContext value={panelLayout}>
                    <TimeBar />
                    <PanelRouter key={panelCloseCount} />
                </PanelLayoutContext>
            </AppProviders>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {flex: 1, overflow: 'hidden', borderTopLeftRadius: radius.panel, backgroundColor: colors.background},
    landscape: {borderTopRightRadius: radius.panel},
    portrait: {borderBottomLeftRadius: radius.panel},
});
