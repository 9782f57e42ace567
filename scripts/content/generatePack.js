// Usage: npm run generate:pack -- [contentDirectory] [outputPath]
import fs from 'node:fs';
import {parsePack} from 'core/content';
import {checkTextWidths} from './checkTextWidths';
import {compilePack} from './compilePack';
import {ContentError} from './ContentError';
import {readContentTables} from './readContentTables';

/** Returns JSON with one record a line, so a diff shows which records changed. */
function formatPack(pack) {
    const fields = Object.entries(pack).map(([name, value]) => {
        if (!Array.isArray(value)) {
            return `"${name}":${JSON.stringify(value)}`;
        }

        return `"${name}":[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
    });

    return `{\n${fields.join(',\n')}\n}\n`;
}

function generatePack(contentDirectory = 'content', outputPath = 'src/core/data/contentPack.json') {
    const tables = readContentTables(contentDirectory);
    checkTextWidths(tables);
    const packJson = formatPack(compilePack(tables));

    try {
        parsePack(packJson);
    } catch (error) {
        throw new ContentError(contentDirectory, error.message);
    }

    fs.writeFileSync(outputPath, packJson);
}

try {
    generatePack(...process.argv.slice(2));
} catch (error) {
    if (!(error instanceof ContentError)) {
        throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
}
