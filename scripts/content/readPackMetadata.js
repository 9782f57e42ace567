import path from 'node:path';
import {createIntegerParser, createReferenceParser, parseText} from './cellParsers';
import {ContentError} from './ContentError';
import {parseDate} from './parseDate';
import {readTable} from './readTable';

export const METADATA_FILE_NAME = 'pack.csv';

const MAX_VERSION = 2147483647;

// A spreadsheet can convert the patch 2.2.38 to a date (2/2/2038) or a time (2:02:38, 2.02.38).
const DATE_OR_TIME_PATTERN = /[/:]|\d{4}|\b0\d/;

function parseGamePatch(cell) {
    if (DATE_OR_TIME_PATTERN.test(cell)) {
        throw new Error(`expected a patch such as 2.2.38a, got "${cell}"; format the cell as text`);
    }

    return parseText(cell);
}

function checkMetadata({publishedAt, statisticsDate, jungleSpellId, defaultSpellId, location}) {
    if (statisticsDate > publishedAt) {
        throw new ContentError(location, `statistics_date ${statisticsDate} is after published_at ${publishedAt}`);
    }
    if (defaultSpellId === jungleSpellId) {
        throw new ContentError(
            location,
            `default_spell_id "${defaultSpellId}" equals jungle_spell_id; expected a spell for the other lanes`,
        );
    }
}

/** Reads and checks the only row of pack.csv. */
export function readPackMetadata(contentDirectory, {spells}) {
    const parseSpellId = createReferenceParser(spells, 'spells.csv');
    const [metadata, extraRow] = readTable(path.join(contentDirectory, METADATA_FILE_NAME), {
        keyColumns: ['version'],
        columns: {
            version: createIntegerParser(1, MAX_VERSION),
            published_at: parseDate,
            statistics_date: parseDate,
            game_patch: parseGamePatch,
            jungle_spell_id: parseSpellId,
            default_spell_id: parseSpellId,
        },
    });
    if (extraRow) {
        throw new ContentError(extraRow.location, 'expected only one row below the header');
    }
    checkMetadata(metadata);

    return metadata;
}
