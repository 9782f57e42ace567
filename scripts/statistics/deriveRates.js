import {RANK_BANDS} from 'core/content';
import {HOUR_MS} from 'core/time';
import {ContentError} from '../content/ContentError';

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
        return 'no trend';
    }
    if (!Object.values(getWindowRates(trend)).every(Number.isFinite)) {
        return `no figure for the last ${WINDOW_DAYS} days`;
    }
    if (getEndDate(trend) < addDays(endDate, -MAX_LAG_DAYS)) {
        return `ends on ${getEndDate(trend)}, not on ${endDate}`;
    }

    return null;
}

/**
 * Returns the ranks in which each hero lacks a rate. An old rate is no substitute: a tier compares heroes in one week.
 *
 * @returns {import('./formatSections').Entry[]}
 */
export function listMissingRates(source, {heroes}) {
    const {endDate} = getRateWindow(source);

    return heroes.map(({id}) => {
        const rankErrors = Object.values(SOURCE_RANKS).flatMap((rank) => {
            const error = findTrendError(source.evolution.trends[id]?.[rank], endDate);

            return error ? [`${rank} (${error})`] : [];
        });

        return [id, rankErrors];
    });
}

/** Returns the rows of rates.csv. Requires that listMissingRates finds none. */
export function deriveRates(source, {heroes}) {
    return heroes.flatMap(({id: heroId}) =>
        RANK_BANDS.map((rankBand) => ({
            heroId,
            rankBand,
            ...getWindowRates(source.evolution.trends[heroId][SOURCE_RANKS[rankBand]]),
        })),
    );
}
