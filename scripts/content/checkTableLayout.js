import fs from 'node:fs';
import path from 'node:path';
import {ContentError} from './ContentError';
import {convertToCamelCase} from './convertCase';
import {readCsvFile} from './readCsvFile';

const RETIRED_FILE_NAMES = ['rates.csv', 'matchups.csv', 'synergies.csv', 'editorial-counters.csv'];
const RETIRED_BUILD_FIELDS = ['emblemId', 'spellId'];

const UPGRADE_STEP =
    "To upgrade, copy this release's content/ and repeat your edits there: rates, matchups and synergies are in " +
    "measured/, each build's emblem and spell are in measured/loadouts.csv, and editorial counters are not used";

/** Throws a ContentError that names the upgrade step when a table of release 1.0.0 would otherwise be ignored. */
export function checkTableLayout(contentDirectory) {
    const retiredPath = RETIRED_FILE_NAMES.map((fileName) => path.join(contentDirectory, fileName)).find(fs.existsSync);
    if (retiredPath) {
        throw new ContentError(retiredPath, `is a table of release 1.0.0. ${UPGRADE_STEP}`);
    }

    const {header} = readCsvFile(path.join(contentDirectory, 'builds.csv'), ['hero_id', 'lane']);
    const retiredColumn = header.cells.find((cell) => RETIRED_BUILD_FIELDS.includes(convertToCamelCase(cell)));
    if (retiredColumn) {
        throw new ContentError(header.location, `"${retiredColumn}" is a column of release 1.0.0. ${UPGRADE_STEP}`);
    }
}
