import {checkTableLayout} from './checkTableLayout';
import {readMeasuredTables} from './measuredTables';
import {readCuratedTables} from './readCuratedTables';
import {readPackMetadata} from './readPackMetadata';

/**
 * Reads every table that the pack is compiled from. Each cell is typed and each reference resolves.
 *
 * @param {string} contentDirectory
 * @throws {import('./ContentError').ContentError}
 */
export function readContentTables(contentDirectory) {
    checkTableLayout(contentDirectory);
    const curatedTables = readCuratedTables(contentDirectory);

    return {
        metadata: readPackMetadata(contentDirectory, curatedTables),
        ...curatedTables,
        ...readMeasuredTables(contentDirectory, curatedTables),
    };
}
