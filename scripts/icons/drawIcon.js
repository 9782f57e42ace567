const WHITE = '#ffffff';
const BLACK = '#000000';
const VIGNETTE_COLOR = '#05070d';
const GLYPH_VIEWBOX_SIZE = 512;

function parseChannels(color) {
    return color.match(/[0-9a-f]{2}/gi).map((channel) => parseInt(channel, 16));
}

function formatChannels(channels) {
    return `#${channels.map((channel) => Math.min(255, Math.round(channel)).toString(16).padStart(2, '0')).join('')}`;
}

function mixColors(color, otherColor, ratio) {
    const otherChannels = parseChannels(otherColor);

    return formatChannels(
        parseChannels(color).map((channel, index) => channel * (1 - ratio) + otherChannels[index] * ratio),
    );
}

function brightenColor(color, factor) {
    return formatChannels(parseChannels(color).map((channel) => channel * factor));
}

/** Returns the dominant colour of a hero icon. */
export function getHeroMidColor({colorFrom, colorTo}) {
    return mixColors(brightenColor(colorTo, 1.4), colorFrom, 0.12);
}

/** Each recipe is drawn on a 100 × 100 canvas. A gradient maps stop offsets, in percent, to colours. */
const RECIPES_BY_KIND = {
    hero: ({colorFrom, colorTo}) => ({
        outline: 'M18 0H82A18 18 0 0 1 100 18V82A18 18 0 0 1 82 100H18A18 18 0 0 1 0 82V18A18 18 0 0 1 18 0Z',
        glyphSize: 66,
        hasOversizedGlyph: true,
        background: {0: colorFrom, 36: getHeroMidColor({colorFrom, colorTo}), 100: colorTo},
        foreground: {0: WHITE, 100: mixColors(colorFrom, WHITE, 0.3)},
        rim: {gradient: {0: mixColors(colorFrom, WHITE, 0.7), 100: colorFrom}, opacity: 0.45, width: 4},
    }),
    item: ({colorFrom, colorTo}) => ({
        outline: 'M20 0H80L100 20V80L80 100H20L0 80V20Z',
        glyphSize: 68,
        background: {0: mixColors(colorTo, colorFrom, 0.1), 100: mixColors(colorTo, VIGNETTE_COLOR, 0.65)},
        foreground: {0: mixColors(colorFrom, WHITE, 0.55), 100: colorFrom},
        rim: {gradient: {0: '#aab6cf', 100: '#39435c'}, opacity: 1, width: 6},
    }),
    emblem: ({colorFrom, colorTo}) => ({
        outline: 'M50 0L95 25V75L50 100L5 75V25Z',
        glyphSize: 54,
        background: {0: colorFrom, 100: colorTo},
        foreground: {0: WHITE, 100: mixColors(colorFrom, WHITE, 0.55)},
        rim: {gradient: {0: '#ffe9a8', 100: '#9a6a1c'}, opacity: 1, width: 9},
    }),
    spell: ({colorFrom, colorTo}) => ({
        outline: 'M50 1A49 49 0 1 1 49.99 1Z',
        glyphSize: 58,
        background: {0: colorFrom, 100: colorTo},
        foreground: {0: WHITE, 100: mixColors(colorFrom, WHITE, 0.55)},
        rim: {gradient: {0: WHITE, 100: colorFrom}, opacity: 0.9, width: 7},
    }),
    talent: ({colorFrom, colorTo}) => ({
        outline: 'M36 6Q50 -6 64 6Q80 20 94 36Q106 50 94 64Q80 80 64 94Q50 106 36 94Q20 80 6 64Q-6 50 6 36Q20 20 36 6Z',
        glyphSize: 52,
        background: {0: colorFrom, 100: colorTo},
        foreground: {0: WHITE, 100: mixColors(colorFrom, WHITE, 0.55)},
        rim: {gradient: {0: mixColors(colorFrom, WHITE, 0.55), 100: colorFrom}, opacity: 0.9, width: 6},
    }),
};

export const ICON_KINDS = Object.keys(RECIPES_BY_KIND);

function drawStops(gradient) {
    return Object.entries(gradient)
        .map(([offset, color]) => `<stop offset="${offset}%" stop-color="${color}"/>`)
        .join('');
}

function drawGlyph(glyph, {size, fill, offsetX = 0, offsetY = 0}) {
    const origin = 50 - size / 2;
    const transform = `translate(${origin + offsetX} ${origin + offsetY}) scale(${size / GLYPH_VIEWBOX_SIZE})`;

    return `<g transform="${transform}">${glyph.replaceAll('currentColor', fill)}</g>`;
}

/** Returns the 256 px SVG of one icon. */
export function drawIcon({kind, glyph, colorFrom, colorTo}) {
    const {outline, glyphSize, hasOversizedGlyph, background, foreground, rim} = RECIPES_BY_KIND[kind]({
        colorFrom,
        colorTo,
    });
    const oversizedGlyph = hasOversizedGlyph ? drawGlyph(glyph, {size: 170, fill: colorTo, offsetX: 8}) : '';
    const glow = drawGlyph(glyph, {size: glyphSize + 6, fill: colorFrom});
    const shadow = drawGlyph(glyph, {size: glyphSize + 1, fill: mixColors(colorTo, BLACK, 0.55), offsetY: 2});

    return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">
        <linearGradient id="background" x1="0" y1="-.05" x2=".7" y2=".9">${drawStops(background)}</linearGradient>
        <linearGradient id="foreground" gradientUnits="userSpaceOnUse" x1="0" y1="60" x2="0" y2="470">
            ${drawStops(foreground)}
        </linearGradient>
        <linearGradient id="rim" x2=".3" y2="1">${drawStops(rim.gradient)}</linearGradient>
        <radialGradient id="vignette" cx=".45" cy=".35" r=".8">
            <stop offset=".5" stop-color="${VIGNETTE_COLOR}" stop-opacity="0"/>
            <stop offset="1" stop-color="${VIGNETTE_COLOR}" stop-opacity=".55"/>
        </radialGradient>
        <filter id="glow" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="7"/></filter>
        <filter id="shadow" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="1.6"/></filter>
        <clipPath id="outline"><path d="${outline}"/></clipPath>
        <g clip-path="url(#outline)">
            <rect width="100" height="100" fill="url(#background)"/>
            <g opacity=".25">${oversizedGlyph}</g>
            <g filter="url(#glow)" opacity=".4">${glow}</g>
            <rect width="100" height="100" fill="url(#vignette)"/>
            <g filter="url(#shadow)" opacity=".9">${shadow}</g>
            ${drawGlyph(glyph, {size: glyphSize, fill: 'url(#foreground)'})}
            <path d="${outline}" fill="none" stroke="url(#rim)" opacity="${rim.opacity}" stroke-width="${rim.width}"/>
        </g>
    </svg>`;
}
