import fs from 'node:fs';
import path from 'node:path';
import {sortByKey} from 'core/sortByKey';
import {createIdFinder} from '../content/cellParsers';
import {checkTableLayout} from '../content/checkTableLayout';
import {listMeasuredSchemas} from '../content/measuredTables';
import {readCuratedTables} from '../content/readCuratedTables';
import {readPackMetadata} from '../content/readPackMetadata';
import {readTable} from '../content/readTable';

function createUncheckedReferenceParser(rows) {
    const findId = createIdFinder(rows);

    return (cell) => findId(cell) ?? cell;
}

/**
 * Reads the tables as readContentTables does, but tolerates what an import repairs: a measured table may be absent, or
 * cite an id that the maintainer has just removed.
 *
 * @throws {import('../content/ContentError').ContentError}
 */
export function readCurrentTables(contentDirectory) {
    checkTableLayout(contentDirectory);
    const curatedTables = readCuratedTables(contentDirectory);
    const measuredEntries = listMeasuredSchemas(curatedTables, createUncheckedReferenceParser).map((schema) => {
        const filePath = path.join(contentDirectory, schema.fileName);

        return [schema.name, fs.existsSync(filePath) ? readTable(filePath, schema) : []];
    });

    return {
        metadata: readPackMetadata(contentDirectory, curatedTables),
        ...curatedTables,
        // Sorted, so the order of the rows never changes the result.
        heroes: sortByKey(curatedTables.heroes, (hero) => hero.id),
        ...Object.fromEntries(measuredEntries),
    };
}
