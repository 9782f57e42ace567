// On Android a font family is the name of its file in android/app/src/main/assets/fonts.
const CONDENSED = 'BarlowCondensed-SemiBold';
const SEMI_CONDENSED = 'BarlowSemiCondensed-SemiBold';
const REGULAR = 'Barlow-Medium';

// The padding keeps Android from clipping the slant of the last letter.
const ITALIC_CAPITALS = {fontFamily: 'BarlowCondensed-BoldItalic', textTransform: 'uppercase', paddingRight: 2};

export const typography = {
    display: {...ITALIC_CAPITALS, fontSize: 40, lineHeight: 42},
    displayUnit: {...ITALIC_CAPITALS, fontSize: 24, lineHeight: 42},
    title: {...ITALIC_CAPITALS, fontSize: 24, lineHeight: 28},
    heading: {...ITALIC_CAPITALS, fontSize: 16, lineHeight: 20, letterSpacing: 0.3},
    tier: {...ITALIC_CAPITALS, fontSize: 12, lineHeight: 14},
    figure: {fontFamily: CONDENSED, fontSize: 16, lineHeight: 20},
    micro: {fontFamily: CONDENSED, fontSize: 11, lineHeight: 14},
    overline: {fontFamily: CONDENSED, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase'},
    name: {fontFamily: SEMI_CONDENSED, fontSize: 16, lineHeight: 20},
    label: {fontFamily: SEMI_CONDENSED, fontSize: 13, lineHeight: 16},
    caption: {fontFamily: 'BarlowSemiCondensed-Medium', fontSize: 12, lineHeight: 16},
    body: {fontFamily: REGULAR, fontSize: 14, lineHeight: 20},
    detail: {fontFamily: REGULAR, fontSize: 13, lineHeight: 17},
};

/** Returns the style of a `variant` with its size, line height and letter spacing multiplied by `fontScale`. */
export function scaleTypography(variant, fontScale) {
    const {fontSize, lineHeight, letterSpacing} = typography[variant];

    return {
        ...typography[variant],
        fontSize: fontSize * fontScale,
        lineHeight: lineHeight * fontScale,
        letterSpacing: letterSpacing && letterSpacing * fontScale,
    };
}
