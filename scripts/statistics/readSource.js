import fs from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv/dist/2020';
import {parse as parseYaml} from 'yaml';
import {ContentError} from '../content/ContentError';

const DATA_DIRECTORY = 'src/data/game';
const SCHEMA_PATH = path.join(__dirname, 'source.schema.yaml');

function readJsonFile(filePath) {
    if (!fs.existsSync(filePath)) {
        throw new ContentError(
            filePath,
            'unknown layout: the file does not exist; expected a checkout of achedon12/mlbb from 2026-09-15 or later',
        );
    }

    try {
        return JSON.parse(fs.readFileSync(filePath, 'utf8'));
    } catch (error) {
        throw new ContentError(filePath, `cannot be read as JSON (${error.message})`);
    }
}

/**
 * Reads the files that source.schema.yaml describes.
 *
 * @param {string} checkoutDirectory
 * @returns {object} Each file's content by its base name, and the `location` of their directory.
 * @throws {ContentError} When a file is absent, is not JSON or does not fit the schema.
 */
export function readSource(checkoutDirectory) {
    const location = path.join(checkoutDirectory, DATA_DIRECTORY);
    const getFilePath = (baseName) => path.join(location, `${baseName}.json`);
    const schema = parseYaml(fs.readFileSync(SCHEMA_PATH, 'utf8'));
    const files = Object.fromEntries(
        Object.keys(schema.properties).map((baseName) => [baseName, readJsonFile(getFilePath(baseName))]),
    );

    const ajv = new Ajv();
    if (!ajv.validate(schema, files)) {
        const [{instancePath, message}] = ajv.errors;
        const [, baseName, ...keys] = instancePath.split('/');
        throw new ContentError(getFilePath(baseName), `unknown layout: /${keys.join('/')} ${message}`);
    }

    return {...files, location};
}
