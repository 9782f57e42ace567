import fs from 'node:fs';
import {parse as parseCsv} from 'csv-parse/sync';
import {ContentError} from './ContentError';
import {convertToCamelCase} from './convertCase';

const DELIMITER_PATTERN = /[,;\t]/;

/**
 * @typedef {object} CsvRecord
 * @property {string[]} cells
 * @property {string} location The file and the row number, to pass to ContentError.
 */

function readBytes(filePath) {
    try {
        return fs.readFileSync(filePath);
    } catch (error) {
        throw new ContentError(filePath, `cannot be read (${error.message})`);
    }
}

function readText(filePath) {
    const text = new TextDecoder().decode(readBytes(filePath));
    // Invalid bytes decode to U+FFFD, and UTF-16 has NUL bytes.
    if (text.includes('\uFFFD') || text.includes('\0')) {
        throw new ContentError(filePath, 'is not UTF-8 text; save it with the file type "CSV UTF-8"');
    }

    return text;
}

/** Removes the differences that editors introduce: decomposed accents, autocorrected quotes and extra whitespace. */
function normalizeCell(cell) {
    return cell.normalize('NFC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
}

/** Returns the non-empty records. Empty ones still count, so a row number equals the spreadsheet's. */
function parseRecords(text, delimiter, filePath) {
    const options = {record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, trim: true};

    try {
        return parseCsv(text, {...options, delimiter})
            .map((cells, index) => ({cells: cells.map(normalizeCell), location: `${filePath}, row ${index + 1}`}))
            .filter(({cells}) => cells.some((cell) => cell !== ''));
    } catch (error) {
        throw new ContentError(`${filePath}, row ${error.records + 1}`, `invalid CSV (${error.message})`);
    }
}

/** Returns the index of the first of `cellLists` that has the most of `columnNames`. */
function findHeaderIndex(cellLists, columnNames) {
    const fieldNames = columnNames.map(convertToCamelCase);
    const matchCounts = cellLists.map(
        (cells) => cells.filter((cell) => fieldNames.includes(convertToCamelCase(cell))).length,
    );

    return matchCounts.indexOf(Math.max(...matchCounts));
}

/**
 * Reads a UTF-8 file that is delimited by commas, semicolons or tabs, and finds its header.
 *
 * @param {string} filePath
 * @param {string[]} columnNames The expected columns, which identify the header and so the delimiter.
 * @returns {{delimiter: string, titleRecords: CsvRecord[], header: CsvRecord, records: CsvRecord[]}}
 * @throws {ContentError}
 */
export function readCsvFile(filePath, columnNames) {
    const text = readText(filePath);
    const lines = text.split(/[\r\n]+/);
    const lineCells = lines.map((line) => line.split(DELIMITER_PATTERN));
    const delimiter = lines[findHeaderIndex(lineCells, columnNames)].match(DELIMITER_PATTERN)?.[0] ?? ',';

    const records = parseRecords(text, delimiter, filePath);
    if (records.length === 0) {
        throw new ContentError(filePath, `is empty; expected the header ${columnNames.join(',')}`);
    }

    const recordCells = records.map((record) => record.cells);
    const headerIndex = findHeaderIndex(recordCells, columnNames);

    return {
        delimiter,
        titleRecords: records.slice(0, headerIndex),
        header: records[headerIndex],
        records: records.slice(headerIndex + 1),
    };
}
