import {Pressable, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {OverlayPanel} from 'app/overlayPanel/OverlayPanel';
import {colors} from 'app/theme';
import {GameBackdrop} from './GameBackdrop';

const HANDLE_HEIGHT = 72;

/** Approximates the native module's OverlayGeometry. */
function getPanelFrame(screenWidth, screenHeight) {
    const width = Math.floor(screenWidth * 0.45);

    return screenWidth > screenHeight
        ? {width, height: Math.min(320, screenHeight - 40), left: Math.floor((screenWidth - width) / 2), bottom: 0}
        : {width, height: Math.min(744, screenHeight - 36), right: 0, top: 24};
}

/** The real panel and a handle over a neutral backdrop. Dragging and swiping are native, so they are absent here. */
export function GameScreen({store, overlay, width, height}) {
    const {isHandleVisible, isPanelOpen, handleY, handleLabel} = useStore(overlay.windows);

    return (
        <View testID="game-screen" style={{width, height}}>
            <Pressable aria-label="Game" disabled={!isPanelOpen} onPress={overlay.closePanel}>
                <GameBackdrop width={width} height={height} />
            </Pressable>
            {isHandleVisible && (
                <Pressable
                    role="button"
                    aria-label={handleLabel}
                    onPress={isPanelOpen ? overlay.closePanel : overlay.openPanel}
                    style={[styles.handleWindow, {top: handleY * (height - HANDLE_HEIGHT)}]}>
                    <View style={styles.handle} />
                </Pressable>
            )}
            {isPanelOpen && (
                <View style={[styles.panelWindow, getPanelFrame(width, height)]}>
                    <OverlayPanel store={store} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    handleWindow: {position: 'absolute', right: 0, alignItems: 'flex-end', width: 24},
    handle: {
        width: 6,
        height: HANDLE_HEIGHT,
        borderTopLeftRadius: 6,
        borderBottomLeftRadius: 6,
        backgroundColor: colors.accent,
    },
    panelWindow: {position: 'absolute'},
});
