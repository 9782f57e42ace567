import {PATCH_CHANGES, TIERS} from 'core/content';
import {listPlayedLanes} from 'core/draft';
import {matchesRole, matchHeroes} from 'core/search';

/** @import {Catalog, Lane, RankBand, Role, TierRow} from 'core/content' */

/** @typedef {{column: 'tier' | 'winRate' | 'pickRate' | 'banRate', isDescending: boolean}} TierListSort */

/** The fields of a TierRow that hold a rate. */
export const RATE_COLUMNS = ['winRate', 'pickRate', 'banRate'];

/** @type {TierListSort} */
export const DEFAULT_SORT = {column: 'tier', isDescending: true};

function getSortValue(tierRow, column) {
    return column === 'tier' ? TIERS.length - TIERS.indexOf(tierRow.tier) : tierRow[column];
}

function compareRows(first, second, {column, isDescending}) {
    const ascendingOrder = getSortValue(first, column) - getSortValue(second, column) || first.winRate - second.winRate;

    return isDescending ? -ascendingOrder : ascendingOrder;
}

/**
 * Returns a rank band's rows that pass every filter. Better matches of `query` come first; `sort` orders equal matches,
 * and win rate orders equal values.
 *
 * @param {object} options
 * @param {Catalog} options.catalog
 * @param {RankBand} options.rankBand
 * @param {string} [options.query]
 * @param {Role | null} [options.role]
 * @param {Lane | null} [options.lane]
 * @param {Map<string, Lane[]>} [options.myHeroes] Supplies the prepared lanes, which also pass `lane`.
 * @param {TierListSort} [options.sort]
 * @returns {TierRow[]}
 */
export function listTierRows({
    catalog,
    rankBand,
    query = '',
    role = null,
    lane = null,
    myHeroes = new Map(),
    sort = DEFAULT_SORT,
}) {
    return matchHeroes({catalog, query})
        .filter(({hero}) => matchesRole(hero, role))
        .filter(({hero}) => lane === null || listPlayedLanes(hero, myHeroes).includes(lane))
        .map(({hero, rank}) => ({rank, tierRow: catalog.tierRowsByBand[rankBand].get(hero.id)}))
        .sort((first, second) => first.rank - second.rank || compareRows(first.tierRow, second.tierRow, sort))
        .map(({tierRow}) => tierRow);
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

/**
 * Returns what the current patch did to a hero, or null. A value that this version does not know counts as null.
 *
 * @param {Catalog} catalog
 * @param {string} heroId
 * @returns {'buffed' | 'nerfed' | 'adjusted' | 'new' | null}
 */
export function getPatchChange(catalog, heroId) {
    const {patchChange} = catalog.metaByHeroId.get(heroId);

    return PATCH_CHANGES.includes(patchChange) ? patchChange : null;
}

/** @param {Catalog} catalog */
export function hasPatchChanges(catalog) {
    return catalog.heroes.some((hero) => getPatchChange(catalog, hero.id) !== null);
}
