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

/** Returns the non-empty records. Empty ones still count, so a row number equals the spreadsheet's. */
function readRecords(filePath) {
    const text = readText(filePath);
    // Column names contain no delimiter, so the first one in the text is the file's.
    const delimiter = text.match(/[,;\t]/)?.[0] ?? ',';

    try {
        return parseCsv(text, {delimiter, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true})
            .map((cells, index) => ({
                cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
                location: `${filePath}, row ${index + 1}`,
            }))
            .filter(({cells}) => cells.some((cell) => cell !== ''));
    } catch (error) {
        throw new ContentError(`${filePath}, row ${error.records + 1}`, `invalid CSV (${error.message})`);
    }
}

function checkHeader({cells, location}, columnNames) {
    const headerNames = cells.filter((cell) => cell !== '');

    const missingName = columnNames.find((name) => !headerNames.includes(name));
    if (missingName) {
        throw new ContentError(
            location,
            `the header lacks column "${missingName}"; expected ${columnNames.join(', ')}`,
        );
    }

    headerNames.forEach((name, index) => {
        if (!columnNames.includes(name)) {
            throw new ContentError(location, `unknown column "${name}"; expected ${columnNames.join(', ')}`);
        }
        if (headerNames.indexOf(name) !== index) {
            throw new ContentError(location, `column "${name}" appears twice`);
        }
    });
}

function checkAlignment({cells, location}, header) {
    if (cells.length !== header.cells.length) {
        throw new ContentError(location, `has ${cells.length} cells, but the header has ${header.cells.length}`);
    }

    const unnamedCell = cells.find((cell, index) => cell !== '' && header.cells[index] === '');
    if (unnamedCell) {
        throw new ContentError(location, `"${unnamedCell}" is in a column without a header`);
    }
}

function convertToCamelCase(columnName) {
    return columnName.replace(/_(.)/g, (match, character) => character.toUpperCase());
}

function parseRow(record, header, columns) {
    checkAlignment(record, header);

    const fields = Object.entries(columns).map(([columnName, parseCell]) => {
        try {
            return [convertToCamelCase(columnName), parseCell(record.cells[header.cells.indexOf(columnName)])];
        } catch (error) {
            throw new ContentError(record.location, `column "${columnName}": ${error.message}`);
        }
    });

    return {...Object.fromEntries(fields), location: record.location};
}

function checkUniqueKeys(rows, keyColumns) {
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
 * the columns in any order. A byte-order mark, empty rows and extra whitespace are ignored.
 *
 * @example
 * readTable('content/icons/heroes.csv', {columns: {hero_id: parseId, glyph: parseText}, keyColumns: ['hero_id']});
 * // [{heroId: 'aamon', glyph: 'shard-sword', location: 'content/icons/heroes.csv, row 2'}, ...]
 *
 * @param {string} filePath
 * @param {object} schema
 * @param {Record<string, import('./cellParsers').CellParser>} schema.columns Every column, by its snake_case header.
 * @param {string[]} schema.keyColumns The columns whose combined value is unique in the table.
 * @returns {object[]} One object a row, with camelCase fields and a `location` to pass to ContentError.
 * @throws {ContentError} Names the file, the row and the cause.
 */
export function readTable(filePath, {columns, keyColumns}) {
    const [header, ...records] = readRecords(filePath);
    if (records.length === 0) {
        throw new ContentError(filePath, 'expected a header and at least one row');
    }

    checkHeader(header, Object.keys(columns));
    const rows = records.map((record) => parseRow(record, header, columns));
    checkUniqueKeys(rows, keyColumns);

    return rows;
}
