import {useEffect} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppStore} from 'app/store';
import {colors, layout, radius, sizes, spacing} from 'app/theme';
import {Entrance} from './Entrance';

const DISMISS_DISTANCE = 64;

/** A bottom sheet, open while mounted. Back, a tap outside and a downward drag of its header call `onClose`. */
export function Sheet({title, note, description, onClose, children}) {
    const {t} = useLocalization();
    const insets = useSafeAreaInsets();
    const store = useAppStore();
    const dragOffset = useSharedValue(0);
    const dragStyle = useAnimatedStyle(() => ({transform: [{translateY: dragOffset.get()}]}));
    const dragGesture = usePanGesture({
        onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
        onDeactivate: (event) => {
            if (event.translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            } else {
                dragOffset.set(withTiming(0));
            }
        },
    });

    // The panel can change the draft that the sheet describes, so the sheet closes when the panel opens over a game.
    useEffect(() => store.subscribe(({isAppHidden}) => isAppHidden && onClose()), [store, onClose]);

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            <GestureHandlerRootView style={[styles.scrim, {paddingTop: insets.top}]}>
                <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.outside} />
                <Entrance animation="rise" style={layout.shrink}>
                    <Animated.View style={[styles.sheet, {paddingBottom: insets.bottom}, dragStyle]}>
                        <GestureDetector gesture={dragGesture}>
                            <View collapsable={false} style={styles.header}>
                                <View style={styles.dragHandle} />
                                <View style={[layout.spreadRow, styles.titleRow]}>
                                    <Text role="heading" variant="title" style={layout.shrink}>
                                        {title}
                                    </Text>
                                    {note && (
                                        <Text variant="caption" color="secondary" style={layout.shrink}>
                                            {note}
                                        </Text>
                                    )}
                                </View>
                            </View>
                        </GestureDetector>
                        <ScrollView contentContainerStyle={styles.content}>
                            {description && <Text color="secondary">{description}</Text>}
                            {children}
                        </ScrollView>
                    </Animated.View>
                </Entrance>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: {flex: 1, backgroundColor: colors.scrim},
    outside: {flex: 1, minHeight: sizes.touchTarget},
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    header: {gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg},
    dragHandle: {alignSelf: 'center', width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline},
    titleRow: {flexWrap: 'wrap', columnGap: spacing.sm},
    content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
