import fs from 'node:fs';
import path from 'node:path';
import {ContentError} from '../content/ContentError';
import {listMeasuredSchemas, readMeasuredTables} from '../content/measuredTables';
import {METADATA_FILE_NAME, readPackMetadata} from '../content/readPackMetadata';
import {formatMeasuredTable, formatUpdatedMetadata, isTableUnchanged} from './formatTables';

function writeStagedFiles(stagingDirectory, {contentDirectory, tables, derivedTables, metadataFields}) {
    fs.mkdirSync(path.join(stagingDirectory, 'measured'));
    listMeasuredSchemas(tables).forEach((schema) => {
        const text = formatMeasuredTable(schema, derivedTables[schema.name].rows);
        fs.writeFileSync(path.join(stagingDirectory, schema.fileName), text);
    });

    const metadataText = formatUpdatedMetadata(contentDirectory, metadataFields);
    fs.writeFileSync(path.join(stagingDirectory, METADATA_FILE_NAME), metadataText);
}

/** Returns `tables` with the staged ones in place of the old, after the generator has accepted them. */
function readStagedTables(stagingDirectory, {contentDirectory, tables, checkTables}) {
    try {
        const stagedTables = {
            ...tables,
            metadata: readPackMetadata(stagingDirectory, tables),
            ...readMeasuredTables(stagingDirectory, tables),
        };
        checkTables(stagedTables);

        return stagedTables;
    } catch (error) {
        if (!(error instanceof ContentError)) {
            throw error;
        }
        const cause = error.message.replaceAll(stagingDirectory + path.sep, 'imported ');
        throw new ContentError(contentDirectory, `the generator would refuse the result: ${cause}`);
    }
}

function hasSameValues(tables, stagedTables) {
    return (
        tables.metadata.statisticsDate === stagedTables.metadata.statisticsDate &&
        tables.metadata.gamePatch === stagedTables.metadata.gamePatch &&
        listMeasuredSchemas(tables).every((schema) => isTableUnchanged(schema, tables, stagedTables))
    );
}

function moveStagedFiles(stagingDirectory, {contentDirectory, tables}) {
    const fileNames = [...listMeasuredSchemas(tables).map((schema) => schema.fileName), METADATA_FILE_NAME];

    fs.mkdirSync(path.join(contentDirectory, 'measured'), {recursive: true});
    fileNames.forEach((fileName) => {
        fs.renameSync(path.join(stagingDirectory, fileName), path.join(contentDirectory, fileName));
    });
}

/**
 * Writes the imported tables to a staging directory, runs the generator's checks on them, and only then moves them into
 * `contentDirectory`. When no value differs, it moves none, so the version stays.
 *
 * @param {object} update
 * @param {string} update.contentDirectory
 * @param {object} update.tables The result of readCurrentTables.
 * @param {object} update.derivedTables The result of deriveMeasuredTables.
 * @param {object} update.metadataFields The new values for pack.csv.
 * @param {(tables: object) => void} update.checkTables
 * @returns {object} The tables that `contentDirectory` now holds.
 * @throws {ContentError}
 */
export function updateTables(update) {
    const {contentDirectory, tables} = update;
    // On the same file system, so each move is an atomic rename.
    const stagingDirectory = fs.mkdtempSync(path.join(contentDirectory, '.import-'));

    try {
        writeStagedFiles(stagingDirectory, update);
        const stagedTables = readStagedTables(stagingDirectory, update);
        if (hasSameValues(tables, stagedTables)) {
            return tables;
        }
        moveStagedFiles(stagingDirectory, update);

        return stagedTables;
    } finally {
        fs.rmSync(stagingDirectory, {recursive: true});
    }
}
