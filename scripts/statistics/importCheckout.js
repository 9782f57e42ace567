import {checkSource} from './checkSource';
import {deriveMeasuredTables} from './deriveMeasuredTables';
import {getCurrentPatch} from './derivePatchChanges';
import {getRateWindow} from './deriveRates';
import {formatReport} from './formatReport';
import {readCurrentTables} from './readCurrentTables';
import {readSource} from './readSource';
import {updateTables} from './updateTables';

/**
 * Rewrites the measured tables and the metadata in `contentDirectory` from a checkout of achedon12/mlbb.
 *
 * @param {object} options
 * @param {string} options.checkoutDirectory
 * @param {string} options.contentDirectory
 * @param {string} options.today The publication date, as YYYY-MM-DD.
 * @param {(tables: object) => void} options.checkTables Throws a ContentError for tables that the generator refuses.
 * @returns {string} What the maintainer should review.
 * @throws {import('../content/ContentError').ContentError} Before any table has changed.
 */
export function importCheckout({checkoutDirectory, contentDirectory, today, checkTables}) {
    const source = readSource(checkoutDirectory);
    const tables = readCurrentTables(contentDirectory);
    checkSource(source, tables);

    const derivedTables = deriveMeasuredTables(source, tables);
    const metadataFields = {
        version: tables.metadata.version + 1,
        publishedAt: today,
        statisticsDate: getRateWindow(source).endDate,
        gamePatch: getCurrentPatch(source).version,
    };
    const updatedTables = updateTables({contentDirectory, tables, derivedTables, metadataFields, checkTables});

    return formatReport({source, tables, derivedTables, updatedTables});
}
