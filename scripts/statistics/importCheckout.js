import {ContentError} from '../content/ContentError';
import {deriveMeasuredTables} from './deriveMeasuredTables';
import {getCurrentPatch} from './derivePatchChanges';
import {getRateWindow} from './deriveRates';
import {formatList} from './formatList';
import {formatReport} from './formatReport';
import {listMissingRows} from './listMissingRows';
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
 * @throws {ContentError} Before any table has changed.
 */
export function importCheckout({checkoutDirectory, contentDirectory, today, checkTables}) {
    const source = readSource(checkoutDirectory);
    const tables = readCurrentTables(contentDirectory);

    const statisticsDate = getRateWindow(source).endDate;
    if (statisticsDate < tables.metadata.statisticsDate) {
        throw new ContentError(
            source.location,
            `the statistics end on ${statisticsDate}, so they are older than statistics_date ` +
                `${tables.metadata.statisticsDate} in ${tables.metadata.location}; update the checkout`,
        );
    }

    const missingRows = listMissingRows(source, tables);
    if (missingRows.length > 0) {
        const title = 'the source has new entries; add these rows, then import again';
        throw new ContentError(contentDirectory, formatList(title, missingRows));
    }

    const derivedTables = deriveMeasuredTables(source, tables);
    const metadataFields = {
        version: tables.metadata.version + 1,
        publishedAt: today,
        statisticsDate,
        gamePatch: getCurrentPatch(source).version,
    };
    const updatedTables = updateTables({contentDirectory, tables, derivedTables, metadataFields, checkTables});

    return formatReport({source, tables, derivedTables, updatedTables});
}
