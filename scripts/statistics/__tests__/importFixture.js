import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createContentDirectory, editTable} from '../../content/__tests__/contentFixture';
import {compilePack} from '../../content/compilePack';
import {importCheckout} from '../importCheckout';
import {createSource, writeCheckout} from './sourceFixture';

/** Creates temporary directories for tables and a checkout. A test may change `source` before `runImport`. */
export function createImportFixture() {
    const contentDirectory = createContentDirectory();
    const checkoutDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lanecall-checkout-'));
    const source = createSource();
    const readFile = (fileName) => fs.readFileSync(path.join(contentDirectory, fileName), 'utf8');

    return {
        contentDirectory,
        checkoutDirectory,
        source,
        readFile,
        editTable: (...tableEdit) => editTable(contentDirectory, ...tableEdit),
        runImport(today = '2027-01-12') {
            writeCheckout(checkoutDirectory, source);

            return importCheckout({checkoutDirectory, contentDirectory, today, checkTables: compilePack});
        },
        /** Returns the name of every entry in the tables directory, with its text if it is a table. */
        readAllFiles() {
            const entryNames = fs.readdirSync(contentDirectory, {recursive: true}).sort();

            return entryNames.map((entryName) => [entryName, entryName.endsWith('.csv') && readFile(entryName)]);
        },
        removeDirectories() {
            [contentDirectory, checkoutDirectory].forEach((directory) => fs.rmSync(directory, {recursive: true}));
        },
    };
}
