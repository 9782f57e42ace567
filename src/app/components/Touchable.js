import {createContext, useContext, useId} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Holds the result of `createDoubleTapGuard`, which all controls of one window share. */
export const DoubleTapGuardContext = createContext(null);

/** The base of every control: a Pressable with pressed and disabled looks. `onPress` receives no argument. */
export function Touchable({role = 'button', onPress, disabled = false, isDimmed = disabled, style, ...pressableProps}) {
    const acceptTap = useContext(DoubleTapGuardContext);
    // The label is part of the identity because a control can be reused for another hero.
    const controlId = `${useId()} ${pressableProps['aria-label']}`;

    function handlePress(event) {
        // `timestamp` is when the finger lifted, however late a busy JavaScript thread handles it. A click has none.
        const {pageX, pageY, timestamp} = event?.nativeEvent ?? {};
        if (acceptTap({controlId, pageX, pageY, timeMs: timestamp ?? event?.timeStamp})) {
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
