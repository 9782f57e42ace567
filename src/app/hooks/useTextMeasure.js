import {measureTextWidth, scaleTypography} from 'app/theme';
import {useFontScale} from './useFontScale';

/** Returns a function that gives the width in dp that `Text` needs for `text` on one line. */
export function useTextMeasure(maxFontScale) {
    const fontScale = useFontScale(maxFontScale);

    return (text, variant) => measureTextWidth(text, scaleTypography(variant, fontScale));
}
