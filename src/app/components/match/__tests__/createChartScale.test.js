import {createChartScale} from '../createChartScale';

it('spans the height with the range of the rates', () => {
    expect(createChartScale({winRates: [46, 58], height: 48})).toMatchObject({upperHeight: 32, lowerHeight: 16});
});

it('leaves no space under the baseline when every rate is above it', () => {
    expect(createChartScale({winRates: [52, 58], height: 48})).toMatchObject({upperHeight: 48, lowerHeight: 0});
});

it('gives one point at most a sixth of the height', () => {
    expect(createChartScale({winRates: [50, 51], height: 48}).getBarHeight(51)).toBe(8);
});

it('covers 47% to 53% when compact', () => {
    expect(createChartScale({winRates: [50, 51], height: 48, isCompact: true})).toMatchObject({
        minRate: 47,
        maxRate: 53,
    });
});

it('ends on whole percentages when compact', () => {
    expect(createChartScale({winRates: [45.8, 57.2], height: 48, isCompact: true})).toMatchObject({
        minRate: 45,
        maxRate: 58,
    });
});
