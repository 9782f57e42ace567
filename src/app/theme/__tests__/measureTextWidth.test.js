import {measureTextWidth} from '../measureTextWidth';

const STYLE = {fontFamily: 'Barlow-Medium', fontSize: 100};

it('sums the advance widths at the font size', () => {
    expect(measureTextWidth('Miya', STYLE)).toBe(197);
});

it('adds the letter spacing for each character', () => {
    expect(measureTextWidth('Miya', {...STYLE, letterSpacing: 2}) - measureTextWidth('Miya', STYLE)).toBe(8);
});

it('measures capitals for an uppercase style', () => {
    expect(measureTextWidth('Miya', {...STYLE, textTransform: 'uppercase'})).toBe(measureTextWidth('MIYA', STYLE));
});

it('gives an unlisted character the width of an M', () => {
    expect(measureTextWidth('é', STYLE)).toBe(measureTextWidth('M', STYLE));
});
