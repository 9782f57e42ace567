import {ContentError} from './ContentError';
import {convertToCamelCase} from './convertCase';
import {readCsvFile} from './readCsvFile';

/** Returns the header's cells as field names, after checking that it has each of `columnNames` once. */
function parseHeader({cells, location}, columnNames) {
    const fieldNames = cells.map(convertToCamelCase);

    columnNames.forEach((columnName) => {
        const count = fieldNames.filter((fieldName) => fieldName === convertToCamelCase(columnName)).length;
        if (count === 0) {
            const headerText = cells.filter(Boolean).join(', ');
            throw new ContentError(location, `the header lacks column "${columnName}"; got ${headerText}`);
        }
        if (count > 1) {
            throw new ContentError(location, `column "${columnName}" appears twice`);
        }
    });

    return fieldNames;
}

function checkAlignment({cells, location}, header) {
    const unnamedCell = cells.find((cell, index) => cell !== '' && !header.cells[index]);
    if (unnamedCell) {
        throw new ContentError(location, `"${unnamedCell}" is in a column without a header`);
    }
}

function parseRow({cells, location}, fieldNames, columns) {
    const fields = Object.entries(columns).map(([columnName, parseCell]) => {
        const fieldName = convertToCamelCase(columnName);
        try {
            return [fieldName, parseCell(cells[fieldNames.indexOf(fieldName)] ?? '')];
        } catch (error) {
            throw new ContentError(location, `column "${columnName}": ${error.message}`);
        }
    });

    return {...Object.fromEntries(fields), location};
}

function isValidRow(record, fieldNames, columns) {
    try {
        parseRow(record, fieldNames, columns);

        return true;
    } catch {
        return false;
    }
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
 * Reads a CSV table as a text editor or a spreadsheet saves it, with the columns in any order and casing. Title rows,
 * empty rows, trailing empty cells, extra whitespace and other named columns are ignored.
 *
 * @example
 * readTable('content/icons/heroes.csv', {columns: {hero_id: parseId, glyph: parseText}, keyColumns: ['hero_id']});
 * // [{heroId: 'aamon', glyph: 'shard-sword', location: 'content/icons/heroes.csv, row 2'}, ...]
 *
 * @param {string} filePath
 * @param {object} schema
 * @param {Record<string, import('./cellParsers').CellParser>} schema.columns Required columns, by snake_case name.
 * @param {string[]} schema.keyColumns The columns whose combined value is unique in the table.
 * @param {boolean} [schema.allowsNoRows] Whether a header alone is a valid table.
 * @returns {object[]} One object per row, with camelCase fields and a `location` to pass to ContentError.
 * @throws {ContentError} Names the file, the row and the cause.
 */
export function readTable(filePath, {columns, keyColumns, allowsNoRows = false}) {
    const {titleRecords, header, records} = readCsvFile(filePath, Object.keys(columns));
    const fieldNames = parseHeader(header, Object.keys(columns));

    // Sorting a sheet together with its header moves rows above it, which must not be dropped as titles.
    const misplacedRecord = titleRecords.find((record) => isValidRow(record, fieldNames, columns));
    if (misplacedRecord) {
        throw new ContentError(misplacedRecord.location, 'is a data row above the header; move the header to the top');
    }
    if (records.length === 0 && !allowsNoRows) {
        throw new ContentError(filePath, 'expected at least one row below the header');
    }

    records.forEach((record) => checkAlignment(record, header));
    const rows = records.map((record) => parseRow(record, fieldNames, columns));
    checkUniqueKeys(rows, keyColumns);

    return rows;
}
