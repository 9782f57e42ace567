import path from 'node:path';
import {createIntegerParser, createReferenceParser, parseIsoDate, parseText} from './cellParsers';
import {ContentError} from './ContentError';
import {readTable} from './readTable';

const MAX_VERSION = 2147483647;

/** Reads the only row of pack.csv. */
export function readPackMetadata(contentDirectory, {spells}) {
    const parseSpellId = createReferenceParser(spells, 'spells.csv');
    const [metadata, extraRow] = readTable(path.join(contentDirectory, 'pack.csv'), {
        keyColumns: ['version'],
        columns: {
            version: createIntegerParser(1, MAX_VERSION),
            published_at: parseIsoDate,
            statistics_date: parseIsoDate,
            game_patch: parseText,
            jungle_spell_id: parseSpellId,
            default_spell_id: parseSpellId,
        },
    });
    if (extraRow) {
        throw new ContentError(extraRow.location, 'expected only one row below the header');
    }

    return metadata;
}
