import {RANK_BANDS} from 'core/content';
import {HOUR_MS} from 'core/time';
import {ContentError} from '../content/ContentError';
import {formatList} from './formatList';

const SOURCE_RANKS = {low: 'epic', mid: 'legend', high: 'mythic', top: 'honor'};

/** A point of a trend covers the days from its own date to the last, so the seventh from the end covers a week. */
const WINDOW_DAYS = 7;

/** The source downloads one rank after another, so a download across midnight leaves some trends one day behind. */
const MAX_LAG_DAYS = 1;

function addDays(isoDate, dayCount) {
    return new Date(Date.parse(isoDate) + dayCount * 24 * HOUR_MS).toISOString().slice(0, 10);
}

function getEndDate(trend) {
    return addDays(trend.start, trend.winRate.length - 1);
}

/**
 * Returns the first and the last match day of the seven-day rates.
 *
 * @throws {ContentError} When the source has no trend.
 */
export function getRateWindow(source) {
    const endDates = Object.values(source.evolution.trends)
        .flatMap((trendsByRank) => Object.values(SOURCE_RANKS).map((rank) => trendsByRank[rank]))
        .filter(Boolean)
        .map(getEndDate);
    if (endDates.length === 0) {
        throw new ContentError(source.location, 'missing rates: evolution.json has no trend for any rank band');
    }

    const endDate = endDates.sort().at(-1);

    return {startDate: addDays(endDate, 1 - WINDOW_DAYS), endDate};
}

function getWindowRates({winRate, pickRate, banRate}) {
    return {winRate: winRate.at(-WINDOW_DAYS), pickRate: pickRate.at(-WINDOW_DAYS), banRate: banRate.at(-WINDOW_DAYS)};
}

function findTrendError(trend, endDate) {
    if (!trend) {
        return 'has no trend';
    }
    if (!Object.values(getWindowRates(trend)).every(Number.isFinite)) {
        return `has no figure for the last ${WINDOW_DAYS} days`;
    }
    if (getEndDate(trend) < addDays(endDate, -MAX_LAG_DAYS)) {
        return `has a trend that ends on ${getEndDate(trend)}, not on ${endDate}`;
    }

    return null;
}

/**
 * Returns the rows of rates.csv. A missing rate never keeps its old value, since a tier compares heroes in one week.
 *
 * @throws {ContentError} Lists every missing rate.
 */
export function deriveRates(source, {heroes}) {
    const {endDate} = getRateWindow(source);
    const cells = heroes.flatMap(({id: heroId}) =>
        RANK_BANDS.map((rankBand) => {
            const trend = source.evolution.trends[heroId]?.[SOURCE_RANKS[rankBand]];

            return {heroId, rankBand, trend, error: findTrendError(trend, endDate)};
        }),
    );

    const errors = cells
        .filter((cell) => cell.error)
        .map(({heroId, rankBand, error}) => `"${heroId}" in rank "${SOURCE_RANKS[rankBand]}" ${error}`);
    if (errors.length > 0) {
        const title = 'missing rates in evolution.json; import a later commit, or remove a hero that left the game';
        throw new ContentError(source.location, formatList(title, errors));
    }

    return cells.map(({heroId, rankBand, trend}) => ({heroId, rankBand, ...getWindowRates(trend)}));
}
