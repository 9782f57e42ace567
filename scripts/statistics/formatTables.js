import path from 'node:path';
import {stringify as formatCsv} from 'csv-stringify/sync';
import {sortByKey} from 'core/sortByKey';
import {convertToCamelCase} from '../content/convertCase';
import {readCsvFile} from '../content/readCsvFile';
import {METADATA_FILE_NAME} from '../content/readPackMetadata';

/** Returns the CSV text of a measured table. Equal rows give equal text, in whatever order they come. */
export function formatMeasuredTable(schema, rows) {
    const columnNames = Object.keys(schema.columns);
    const fieldNames = columnNames.map(convertToCamelCase);
    const records = rows.map((row) => fieldNames.map((fieldName) => row[fieldName]));

    return formatCsv([columnNames, ...sortByKey(records, (cells) => cells.join())]);
}

/** Returns true when the measured table of `schema` has the same values in both sets of tables. */
export function isTableUnchanged(schema, oldTables, newTables) {
    return formatMeasuredTable(schema, oldTables[schema.name]) === formatMeasuredTable(schema, newTables[schema.name]);
}

/** Returns the text of pack.csv with the cells of `valuesByField` replaced. Its other cells are the maintainer's. */
export function formatUpdatedMetadata(contentDirectory, valuesByField) {
    const filePath = path.join(contentDirectory, METADATA_FILE_NAME);
    const {delimiter, titleRecords, header, records} = readCsvFile(filePath, Object.keys(valuesByField));
    const updatedCells = header.cells.map(
        (columnName, index) => valuesByField[convertToCamelCase(columnName)] ?? records[0].cells[index],
    );

    return formatCsv([...titleRecords.map((record) => record.cells), header.cells, updatedCells], {delimiter});
}
