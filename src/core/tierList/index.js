import {TIERS} from 'core/content';

/** @import {Catalog, RankBand, Role, TierRow} from 'core/content' */

/** @typedef {{column: 'tier' | 'winRate' | 'pickRate' | 'banRate', isDescending: boolean}} TierListSort */

/** The fields of a TierRow that hold a rate. */
export const RATE_COLUMNS = ['winRate', 'pickRate', 'banRate'];

/** @type {TierListSort} */
export const DEFAULT_SORT = {column: 'tier', isDescending: true};

function getSortValue(tierRow, column) {
    return column === 'tier' ? TIERS.length - TIERS.indexOf(tierRow.tier) : tierRow[column];
}

/**
 * Returns a rank band's rows, filtered by role. Equal values are ordered by win rate.
 *
 * @param {{catalog: Catalog, rankBand: RankBand, role?: Role | null, sort?: TierListSort}} options
 * @returns {TierRow[]}
 */
export function listTierRows({catalog, rankBand, role = null, sort = DEFAULT_SORT}) {
    const descendingRows = catalog.heroes
        .filter((hero) => role === null || hero.roles.includes(role))
        .map((hero) => catalog.tierRowsByBand[rankBand].get(hero.id))
        .map((tierRow) => ({tierRow, sortValue: getSortValue(tierRow, sort.column)}))
        .sort((first, second) => second.sortValue - first.sortValue || second.tierRow.winRate - first.tierRow.winRate)
        .map(({tierRow}) => tierRow);

    return sort.isDescending ? descendingRows : descendingRows.reverse();
}

/**
 * Returns the sort after a tap on a column header: descending first, reversed on a repeated tap.
 *
 * @param {TierListSort} sort
 * @param {TierListSort['column']} column
 * @returns {TierListSort}
 */
export function toggleSort(sort, column) {
    return {column, isDescending: sort.column !== column || !sort.isDescending};
}

/**
 * Returns a function that scales a row's rate from 0, for the lowest in `tierRows`, to 1, for the highest.
 *
 * @param {TierRow[]} tierRows
 * @param {string} column One of RATE_COLUMNS.
 * @returns {(tierRow: TierRow) => number}
 */
export function createRateScale(tierRows, column) {
    const rates = tierRows.map((tierRow) => tierRow[column]);
    const minRate = Math.min(...rates);
    const rateRange = Math.max(...rates) - minRate;

    return (tierRow) => (rateRange === 0 ? 1 : (tierRow[column] - minRate) / rateRange);
}
