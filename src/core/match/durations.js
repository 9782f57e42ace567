import {listHeroIds} from 'core/draft';

/** @import {Catalog} from 'core/content' */

/** @typedef {'short' | 'long'} MatchLength */

/** Short matches are this many of the first duration buckets, and long matches this many of the last. */
const END_BUCKET_COUNT = 2;
const MIN_TEAM_DIFFERENCE = 1;
const MIN_HERO_DIFFERENCE = 2;
const FLOAT_TOLERANCE = 1e-9;

function getMean(values) {
    return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getShortWinRate(winRates) {
    return getMean(winRates.slice(0, END_BUCKET_COUNT));
}

function getLongWinRate(winRates) {
    return getMean(winRates.slice(-END_BUCKET_COUNT));
}

function hasMagnitude(difference, minMagnitude) {
    return Math.abs(difference) >= minMagnitude - FLOAT_TOLERANCE;
}

/** Returns null when no hero of the team has win rates by duration. */
function averageTeam(catalog, heroIds) {
    const heroWinRates = heroIds.map((heroId) => catalog.metaByHeroId.get(heroId).winRatesByDuration).filter(Boolean);
    if (heroWinRates.length === 0) {
        return null;
    }

    return {
        heroCount: heroWinRates.length,
        winRates: heroWinRates[0].map((_, bucketIndex) => getMean(heroWinRates.map((rates) => rates[bucketIndex]))),
    };
}

function findTeamAdvantage(allyWinRates, enemyWinRates) {
    const shortDifference = getShortWinRate(allyWinRates) - getShortWinRate(enemyWinRates);
    const longDifference = getLongWinRate(allyWinRates) - getLongWinRate(enemyWinRates);
    const isShortLarger = hasMagnitude(shortDifference, Math.abs(longDifference));
    const difference = isShortLarger ? shortDifference : longDifference;
    if (!hasMagnitude(difference, MIN_TEAM_DIFFERENCE)) {
        return null;
    }

    return {slotGroup: difference > 0 ? 'allies' : 'enemies', matchLength: isShortLarger ? 'short' : 'long'};
}

function findBetterLength(winRates) {
    const difference = getShortWinRate(winRates) - getLongWinRate(winRates);
    if (!hasMagnitude(difference, MIN_HERO_DIFFERENCE)) {
        return null;
    }

    return difference > 0 ? 'short' : 'long';
}

/**
 * @typedef {object} TeamWinRates
 * @property {number} heroCount The heroes in the mean: those entered that have win rates by duration.
 * @property {number[]} winRates In percent, one per duration bucket.
 */

/**
 * @typedef {object} TeamDurations
 * @property {number[]} startMinutes The start of each duration bucket.
 * @property {TeamWinRates} allies
 * @property {TeamWinRates} enemies
 * @property {{slotGroup: 'allies' | 'enemies', matchLength: MatchLength} | null} advantage The larger of the teams'
 *     differences in short and in long matches (short on a tie), or null under one point.
 */

/**
 * Compares the teams' mean win rates by match length. Returns null when either team has none.
 *
 * @param {{catalog: Catalog, draft: import('core/draft').DraftState}} options
 * @returns {TeamDurations | null}
 */
export function compareTeamDurations({catalog, draft}) {
    const allies = averageTeam(catalog, listHeroIds(draft, 'allies'));
    const enemies = averageTeam(catalog, listHeroIds(draft, 'enemies'));
    if (allies === null || enemies === null) {
        return null;
    }

    return {
        startMinutes: catalog.pack.durationStartMinutes,
        allies,
        enemies,
        advantage: findTeamAdvantage(allies.winRates, enemies.winRates),
    };
}

/**
 * Returns a hero's win rates by match length, or null when the pack has none. `betterLength` is null when its short
 * and long matches differ by under two points.
 *
 * @param {{catalog: Catalog, heroId: string}} options
 * @returns {{startMinutes: number[], winRates: number[], betterLength: MatchLength | null} | null}
 */
export function summarizeHeroDurations({catalog, heroId}) {
    const winRates = catalog.metaByHeroId.get(heroId).winRatesByDuration;
    if (winRates === undefined) {
        return null;
    }

    return {startMinutes: catalog.pack.durationStartMinutes, winRates, betterLength: findBetterLength(winRates)};
}
