/** @import {Format} from './formats' */

/**
 * @typedef {object} DecodedValue
 * @property {'valid' | 'missing' | 'corrupt' | 'newerFormat'} status
 * @property {unknown} value The format's default unless `status` is `valid`.
 */

function migrateValue(format, {formatVersion, value}) {
    if (formatVersion === format.version) {
        return value;
    }

    return migrateValue(format, {formatVersion: formatVersion + 1, value: format.migrations[formatVersion](value)});
}

function addDefaultFields({defaultValue}, value) {
    return defaultValue?.constructor === Object ? {...defaultValue, ...value} : value;
}

/**
 * @param {Format} format
 * @param {unknown} value
 * @returns {string}
 */
export function encodeEnvelope(format, value) {
    return JSON.stringify({formatVersion: format.version, value});
}

/**
 * @param {Format} format
 * @param {string | null} storedText
 * @returns {DecodedValue}
 */
export function decodeEnvelope(format, storedText) {
    const createFallback = (status) => ({status, value: format.defaultValue});
    if (storedText === null) {
        return createFallback('missing');
    }

    try {
        const envelope = JSON.parse(storedText);
        if (envelope.formatVersion > format.version) {
            return createFallback('newerFormat');
        }
        const value = migrateValue(format, envelope);

        return format.isValid(value)
            ? {status: 'valid', value: addDefaultFields(format, value)}
            : createFallback('corrupt');
    } catch {
        // `storedText` is not JSON, has no known `formatVersion`, or has a shape that its migration rejects.
        return createFallback('corrupt');
    }
}
