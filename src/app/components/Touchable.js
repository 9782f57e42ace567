import {useId} from 'react';
import {Pressable, StyleSheet} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;
const DOUBLE_TAP_DISTANCE = 16;

let previousTap = null;

/**
 * Returns true for the second half of a double tap whose first half put another control under the finger, such as the
 * next suggestion or a hero of the picker that just opened. A press from TalkBack has no position and always counts.
 */
function isRetargetedDoubleTap(tap) {
    return (
        previousTap !== null &&
        tap.pageX > 0 &&
        tap.controlId !== previousTap.controlId &&
        tap.timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE
    );
}

/** The base of every control: a Pressable with pressed and disabled looks. `onPress` receives no argument. */
export function Touchable({role = 'button', onPress, disabled = false, isDimmed = disabled, style, ...pressableProps}) {
    // The label is part of the identity because list rows are reused for other heroes.
    const controlId = `${useId()} ${pressableProps['aria-label']}`;

    function handlePress(event) {
        const {pageX, pageY} = event?.nativeEvent ?? {};
        const tap = {controlId, pageX, pageY, timeMs: performance.now()};
        if (!isRetargetedDoubleTap(tap)) {
            previousTap = tap;
            onPress();
        }
    }

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={handlePress}
            style={({pressed}) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {opacity: 0.7},
    dimmed: {opacity: 0.45},
});
