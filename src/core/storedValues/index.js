import {findPackErrors} from 'core/content';
import {validateDraft, validateOverlayAccess, validatePreparation, validateSettings} from './generated/validators';

const FORMAT_VERSION = 1;

/** Keyed by the first segment of a storage key. */
const VALIDATORS_BY_KEY_PREFIX = {
    draft: validateDraft,
    settings: validateSettings,
    overlayAccess: validateOverlayAccess,
    preparation: validatePreparation,
    contentCheckedAtMs: Number.isFinite,
    contentPack: (pack) => findPackErrors(pack).length === 0,
};

/**
 * Serializes a value with its format version.
 *
 * @param {unknown} value
 * @returns {string}
 */
export function encodeStoredValue(value) {
    return JSON.stringify({formatVersion: FORMAT_VERSION, value});
}

/**
 * @param {string} key
 * @param {string | null} storedText
 * @returns {unknown} Null when `storedText` is missing, corrupt or of an unknown format version.
 */
export function decodeStoredValue(key, storedText) {
    const isValid = VALIDATORS_BY_KEY_PREFIX[key.split('/')[0]];
    let envelope;
    try {
        envelope = JSON.parse(storedText);
    } catch {
        return null;
    }

    return envelope?.formatVersion === FORMAT_VERSION && isValid(envelope.value) ? envelope.value : null;
}
