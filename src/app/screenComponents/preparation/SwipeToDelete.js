import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout} from 'app/theme';

const DELETE_DISTANCE = 120;
const TOUCH_SLOP = 12;
const SWIPED_ROW_COLOR = colors.raised;

/** Calls `onDelete` when its row is released past 120 dp to the left. The row slides back in case deletion fails. */
export function SwipeToDelete({onDelete, children}) {
    const {t} = useLocalization();
    const offset = useSharedValue(0);
    const rowStyle = useAnimatedStyle(() => ({
        transform: [{translateX: offset.get()}],
        backgroundColor: offset.get() < 0 ? SWIPED_ROW_COLOR : 'transparent',
    }));
    // At rest the area lies beside the row, where a screen's side inset would show it.
    const deleteAreaStyle = useAnimatedStyle(() => ({opacity: offset.get() < 0 ? 1 : 0}));
    const swipeGesture = usePanGesture({
        activeOffsetX: -TOUCH_SLOP,
        failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
        onUpdate: (event) => offset.set(Math.min(0, event.translationX)),
        onDeactivate: (event) => {
            if (!event.canceled && offset.get() < -DELETE_DISTANCE) {
                scheduleOnRN(onDelete);
            }
            offset.set(withTiming(0));
        },
    });

    return (
        <GestureDetector gesture={swipeGesture}>
            <Animated.View style={rowStyle}>
                {children}
                <Animated.View aria-hidden style={[styles.deleteArea, deleteAreaStyle]}>
                    <View style={[layout.center, styles.deleteLabel]}>
                        <Icon name="trash-can-outline" size={iconSizes.xl} color="text" />
                        <Text variant="label">{t('common.delete')}</Text>
                    </View>
                </Animated.View>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    deleteArea: {position: 'absolute', left: '100%', width: '100%', height: '100%', backgroundColor: colors.conflict},
    deleteLabel: {flex: 1, width: 60},
});
