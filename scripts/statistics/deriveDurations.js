import {DURATION_START_MINUTES} from '../content/measuredTables';

/** Returns undefined unless the source has a win rate for every range of match lengths. */
function findMeasuredRow(source, heroId) {
    const ranges = source.evolution.duration[heroId]?.all ?? [];
    const winRates = DURATION_START_MINUTES.map((minute) => ranges.find((range) => range.from === minute)?.winRate);
    if (!winRates.every(Number.isFinite)) {
        return undefined;
    }

    const fields = DURATION_START_MINUTES.map((minute, index) => [`winRate${minute}`, winRates[index]]);

    return {heroId, ...Object.fromEntries(fields)};
}

/**
 * Derives durations.csv. A hero without measured match lengths keeps its old row, if it has one.
 *
 * @returns {import('./deriveMeasuredTables').DerivedTable}
 */
export function deriveDurations(source, {heroes, durations}) {
    const heroIds = heroes.map((hero) => hero.id);
    const findRow = (heroId) => findMeasuredRow(source, heroId) ?? durations.find((row) => row.heroId === heroId);

    return {
        rows: heroIds.map(findRow).filter(Boolean),
        unmeasuredKeys: heroIds.filter((heroId) => !findMeasuredRow(source, heroId)),
    };
}
