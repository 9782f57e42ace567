import fs from 'node:fs';
import {parse as parseCsv} from 'csv-parse/sync';
import {ContentError} from './ContentError';

function readText(filePath) {
    try {
        return new TextDecoder('utf-8', {fatal: true}).decode(fs.readFileSync(filePath));
    } catch (error) {
        throw new ContentError(filePath, `cannot be read as UTF-8 CSV (${error.message})`);
    }
}

/** Removes the differences that editors introduce: decomposed accents, autocorrected quotes and extra whitespace. */
function normalizeCell(cell) {
    return cell.normalize('NFC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
}

/** Returns the non-empty records. Empty ones still count, so a row number equals the spreadsheet's. */
function readRecords(filePath) {
    const text = readText(filePath);
    // Column names contain no delimiter, so the first one in the text is the file's.
    const delimiter = text.match(/[,;\t]/)?.[0] ?? ',';

    try {
        return parseCsv(text, {delimiter, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true})
            .map((cells, index) => ({
                cells: cells.map(normalizeCell),
                location: `${filePath}, row ${index + 1}`,
            }))
            .filter(({cells}) => cells.some((cell) => cell !== ''));
    } catch (error) {
        throw new ContentError(`${filePath}, row ${error.records + 1}`, `invalid CSV (${error.message})`);
    }
}

/** Returns the header's names in lower case, after checking that it has each of `columnNames` once. */
function parseHeader({cells, location}, columnNames) {
    const headerNames = cells.map((cell) => cell.toLowerCase());

    columnNames.forEach((name) => {
        if (!headerNames.includes(name)) {
            throw new ContentError(
                location,
                `the header lacks column "${name}"; got ${cells.filter(Boolean).join(', ')}`,
            );
        }
        if (headerNames.indexOf(name) !== headerNames.lastIndexOf(name)) {
            throw new ContentError(location, `column "${name}" appears twice`);
        }
    });

    return headerNames;
}

function checkAlignment({cells, location}, headerNames) {
    if (cells.length !== headerNames.length) {
        throw new ContentError(location, `has ${cells.length} cells, but the header has ${headerNames.length}`);
    }

    const unnamedCell = cells.find((cell, index) => cell !== '' && headerNames[index] === '');
    if (unnamedCell) {
        throw new ContentError(location, `"${unnamedCell}" is in a column without a header`);
    }
}

function convertToCamelCase(columnName) {
    return columnName.replace(/_(.)/g, (match, character) => character.toUpperCase());
}

function parseRow(record, headerNames, columns) {
    checkAlignment(record, headerNames);

    const fields = Object.entries(columns).map(([columnName, parseCell]) => {
        try {
            return [convertToCamelCase(columnName), parseCell(record.cells[headerNames.indexOf(columnName)])];
        } catch (error) {
            throw new ContentError(record.location, `column "${columnName}": ${error.message}`);
        }
    });

    return {...Object.fromEntries(fields), location: record.location};
}

/** Throws a ContentError at the first row whose values in `keyColumns` repeat an earlier row's. */
export function checkUniqueKeys(rows, keyColumns) {
    const locationsByKey = new Map();

    rows.forEach((row) => {
        const key = keyColumns.map((columnName) => row[convertToCamelCase(columnName)]).join('/');
        if (locationsByKey.has(key)) {
            throw new ContentError(row.location, `"${key}" is already defined in ${locationsByKey.get(key)}`);
        }
        locationsByKey.set(key, row.location);
    });
}

/**
 * Reads a UTF-8 CSV table as a text editor or a spreadsheet saves it: delimited by commas, semicolons or tabs, with
 * the columns in any order. A byte-order mark, empty rows, extra whitespace and other named columns are ignored.
 *
 * @example
 * readTable('content/icons/heroes.csv', {columns: {hero_id: parseId, glyph: parseText}, keyColumns: ['hero_id']});
 * // [{heroId: 'aamon', glyph: 'shard-sword', location: 'content/icons/heroes.csv, row 2'}, ...]
 *
 * @param {string} filePath
 * @param {object} schema
 * @param {Record<string, import('./cellParsers').CellParser>} schema.columns Required columns, by snake_case name.
 * @param {string[]} schema.keyColumns The columns whose combined value is unique in the table.
 * @returns {object[]} One object a row, with camelCase fields and a `location` to pass to ContentError.
 * @throws {ContentError} Names the file, the row and the cause.
 */
export function readTable(filePath, {columns, keyColumns}) {
    const [header, ...records] = readRecords(filePath);
    if (records.length === 0) {
        throw new ContentError(filePath, 'expected a header and at least one row');
    }

    const headerNames = parseHeader(header, Object.keys(columns));
    const rows = records.map((record) => parseRow(record, headerNames, columns));
    checkUniqueKeys(rows, keyColumns);

    return rows;
}
