import {parsePack} from 'core/content';
import {checkTextWidths} from './checkTextWidths';
import {compilePack} from './compilePack';
import {ContentError} from './ContentError';

/** Returns JSON with one record per line, so a diff shows which records changed. */
function formatPack(pack) {
    const fields = Object.entries(pack).map(([name, value]) => {
        if (!Array.isArray(value)) {
            return `"${name}":${JSON.stringify(value)}`;
        }

        return `"${name}":[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
    });

    return `{\n${fields.join(',\n')}\n}\n`;
}

/**
 * Runs every check on the result of readContentTables, the app's own included, and returns the text of the pack file.
 *
 * @throws {ContentError}
 */
export function compilePackJson(tables) {
    checkTextWidths(tables);
    const packJson = formatPack(compilePack(tables));

    try {
        parsePack(packJson);
    } catch (error) {
        throw new ContentError('compiled pack', error.message);
    }

    return packJson;
}
