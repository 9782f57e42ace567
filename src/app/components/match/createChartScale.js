export const BASELINE_RATE = 50;

const MIN_RANGE = 6;

/**
 * Fits `winRates` and the baseline into `height` dp. The range is at least six points, so that a small difference
 * stays small. With `isCompact`, it covers 47% to 53% and ends on whole percentages, which the axis can name.
 */
export function createChartScale({winRates, height, isCompact}) {
    const coveredRates = isCompact
        ? [
              BASELINE_RATE - MIN_RANGE / 2,
              BASELINE_RATE + MIN_RANGE / 2,
              Math.floor(Math.min(...winRates)),
              Math.ceil(Math.max(...winRates)),
          ]
        : [BASELINE_RATE, ...winRates];
    const minRate = Math.min(...coveredRates);
    const maxRate = Math.max(...coveredRates);
    const pointHeight = height / Math.max(maxRate - minRate, MIN_RANGE);
    const getBarHeight = (winRate) => Math.abs(winRate - BASELINE_RATE) * pointHeight;

    return {minRate, maxRate, upperHeight: getBarHeight(maxRate), lowerHeight: getBarHeight(minRate), getBarHeight};
}
