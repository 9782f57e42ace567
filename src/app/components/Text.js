import {memo} from 'react';
import {Text as NativeText} from 'react-native';
import {useFontScale} from 'app/hooks/useFontScale';
import {colors, scaleTypography} from 'app/theme';

/**
 * `variant` is a typography token and `color` a colour token. The font scale is applied here, because Android's
 * `maxFontSizeMultiplier` limits the font size but not the line height or the letter spacing.
 */
export const Text = memo(function Text({variant = 'body', color = 'text', maxFontScale, style, ...textProps}) {
    const fontScale = useFontScale(maxFontScale);

    return (
        <NativeText
            allowFontScaling={false}
            style={[scaleTypography(variant, fontScale), {color: colors[color]}, style]}
            {...textProps}
        />
    );
});
