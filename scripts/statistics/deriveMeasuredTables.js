import {deriveDurations} from './deriveDurations';
import {deriveLoadouts} from './deriveLoadouts';
import {deriveMatchups} from './deriveMatchups';
import {derivePatchChanges} from './derivePatchChanges';
import {deriveRates} from './deriveRates';
import {deriveSynergies} from './deriveSynergies';

/**
 * @typedef {object} DerivedTable
 * @property {object[]} rows
 * @property {string[]} unmeasuredKeys The heroes, builds or patches for which the source has no data.
 */

/**
 * @param {object} source The result of readSource.
 * @param {object} tables The tables before the import, which supply the values that the source lacks.
 * @returns {Record<string, DerivedTable>} Each measured table, by its name.
 * @throws {import('../content/ContentError').ContentError}
 */
export function deriveMeasuredTables(source, tables) {
    const rates = deriveRates(source, tables);

    return {
        rates: {rows: rates, unmeasuredKeys: []},
        matchups: deriveMatchups(source, tables),
        synergies: deriveSynergies(source, {...tables, rates}),
        durations: deriveDurations(source, tables),
        loadouts: deriveLoadouts(source, tables),
        patchChanges: derivePatchChanges(source, tables),
    };
}
