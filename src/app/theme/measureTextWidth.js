import glyphWidthsByFontFamily from './generated/glyphWidths.json';

/** Returns the width in dp of `text` on one line. Kerning is left out, so the result is slightly too large. */
export function measureTextWidth(text, {fontFamily, fontSize, letterSpacing = 0, paddingRight = 0, textTransform}) {
    const glyphWidths = glyphWidthsByFontFamily[fontFamily];
    const characters = Array.from(textTransform === 'uppercase' ? text.toUpperCase() : text);
    const widthInEms = characters.reduce((sum, character) => sum + (glyphWidths[character] ?? glyphWidths.M), 0);

    return Math.ceil(widthInEms * fontSize + characters.length * letterSpacing + paddingRight);
}
