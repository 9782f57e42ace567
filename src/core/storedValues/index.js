import {decodeEnvelope, encodeEnvelope} from './envelope';
import {getFormat} from './formats';

/**
 * Serializes `value` with the current format version of `key`.
 *
 * @param {string} key
 * @param {unknown} value
 * @returns {string}
 */
export function encodeStoredValue(key, value) {
    return encodeEnvelope(getFormat(key), value);
}

/**
 * Parses, migrates and validates the text stored under `key`.
 *
 * @param {string} key
 * @param {string | null} storedText
 * @returns {import('./envelope').DecodedValue}
 */
export function decodeStoredValue(key, storedText) {
    return decodeEnvelope(getFormat(key), storedText);
}

/**
 * @param {string} key
 * @returns {unknown}
 */
export function getDefaultValue(key) {
    return getFormat(key).defaultValue;
}
