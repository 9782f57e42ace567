import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {colors, typography} from 'app/theme';

/** The largest factor by which the phone's font size setting enlarges text. */
export const MaxFontScaleContext = createContext(1.3);

/** `variant` is a typography token and `color` a colour token. */
export function Text({variant = 'body', color = 'text', style, ...textProps}) {
    return (
        <NativeText
            maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
            style={[variantStyles[variant], colorStyles[color], style]}
            {...textProps}
        />
    );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, {color}])),
);
