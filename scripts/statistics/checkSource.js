import {ContentError} from '../content/ContentError';
import {getRateWindow, listMissingRates} from './deriveRates';
import {formatSections} from './formatSections';
import {listMissingRows} from './listMissingRows';

/** Throws a ContentError when `source` is older than `tables`, lacks a rate, or has entries that `tables` lack. */
export function checkSource(source, tables) {
    const {endDate} = getRateWindow(source);
    const {statisticsDate, location} = tables.metadata;
    if (endDate < statisticsDate) {
        throw new ContentError(
            source.location,
            `the statistics end on ${endDate}, so they are older than statistics_date ${statisticsDate} in ${location}`,
        );
    }

    const sectionTexts = formatSections([
        ['Missing rates in evolution.json; use a commit that has them', listMissingRates(source, tables)],
        ['New in the source; add these rows, then import again', listMissingRows(source, tables)],
    ]);
    if (sectionTexts.length > 0) {
        throw new ContentError(source.location, ['cannot be imported.', ...sectionTexts].join('\n\n'));
    }
}
