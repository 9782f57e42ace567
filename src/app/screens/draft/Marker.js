import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {clamp, Easing, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius} from 'app/theme';
import {TEAM_SIZE} from 'core/draft';
import {SLOT_GAP} from './slotRowStyles';

const SLIDE_TIMING = {duration: 180, easing: Easing.out(Easing.quad)};

export function Marker({slotIndex, width, onMove}) {
    const {t} = useLocalization();
    const columnWidth = width + SLOT_GAP;
    const restingOffset = slotIndex * columnWidth;
    const maxOffset = (TEAM_SIZE - 1) * columnWidth;
    const offset = useSharedValue(restingOffset);
    const positionStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

    useEffect(() => offset.set(withTiming(restingOffset, SLIDE_TIMING)), [offset, restingOffset]);

    const dragGesture = usePanGesture({
        activeOffsetX: [-4, 4],
        onUpdate: (event) => offset.set(clamp(restingOffset + event.translationX, 0, maxOffset)),
        onDeactivate: () => {
            const nearestIndex = Math.round(offset.get() / columnWidth);
            offset.set(withTiming(nearestIndex * columnWidth, SLIDE_TIMING));
            scheduleOnRN(onMove, nearestIndex);
        },
    });

    return (
        <GestureDetector gesture={dragGesture}>
            <Animated.View aria-hidden style={[layout.spreadRow, styles.marker, {width}, positionStyle]}>
                <Icon name="chevron-left" size={iconSizes.sm} color="onAccent" />
                <Text variant="tier" color="onAccent" maxFontScale={1}>
                    {t('slot.marker')}
                </Text>
                <Icon name="chevron-right" size={iconSizes.sm} color="onAccent" />
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    marker: {
        position: 'absolute',
        top: 2,
        left: 0,
        height: 20,
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
    },
});
