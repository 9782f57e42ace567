import {PixelRatio} from 'react-native';
import {measureTextWidth, scaleTypography} from 'app/theme';
import {useFontScale} from './useFontScale';

/** Android rounds a font size up to whole pixels. */
function roundUpToPixel(size) {
    return Math.ceil(size * PixelRatio.get()) / PixelRatio.get();
}

/** Returns a function that gives the width in dp that `Text` needs for `text` on one line. */
export function useTextMeasure(maxFontScale) {
    const fontScale = useFontScale(maxFontScale);

    return (text, variant) => {
        const style = scaleTypography(variant, fontScale);

        return measureTextWidth(text, {...style, fontSize: roundUpToPixel(style.fontSize)});
    };
}
