import {findPackErrors} from 'core/content';
import {createEmptyDraft} from 'core/draft';
import {INITIAL_ACCESS} from 'core/overlayAccess';
import {
    validateDraft,
    validateHeroPool,
    validateOverlayAccess,
    validatePreparation,
    validateSettings,
} from './generated/validators';

/**
 * @typedef {object} Format
 * @property {number} version
 * @property {(value: unknown) => boolean} isValid Validates a value of `version`.
 * @property {Record<number, (value: unknown) => unknown>} migrations `migrations[n]` converts version n to n + 1.
 * @property {unknown} defaultValue Replaces an unusable value. An object also supplies the optional fields.
 */

const DEFAULT_SETTINGS = {
    languageOverride: null,
    rankBand: 'high',
    handleY: 0.33,
    isHintDismissed: false,
    isMyHeroesFirst: false,
};

function isValidPack(pack) {
    return findPackErrors(pack).length === 0;
}

/** @type {Record<string, Format>} */
const FORMATS_BY_KIND = {
    draft: {version: 1, isValid: validateDraft, migrations: {}, defaultValue: createEmptyDraft()},
    settings: {version: 1, isValid: validateSettings, migrations: {}, defaultValue: DEFAULT_SETTINGS},
    heroPool: {version: 1, isValid: validateHeroPool, migrations: {}, defaultValue: []},
    preparation: {version: 1, isValid: validatePreparation, migrations: {}, defaultValue: null},
    overlayAccess: {version: 1, isValid: validateOverlayAccess, migrations: {}, defaultValue: INITIAL_ACCESS},
    contentPack: {version: 1, isValid: isValidPack, migrations: {}, defaultValue: null},
    contentCheckedAtMs: {version: 1, isValid: Number.isFinite, migrations: {}, defaultValue: null},
    rejectedPackVersion: {version: 1, isValid: Number.isInteger, migrations: {}, defaultValue: 0},
};

/**
 * @param {string} key A storage key, whose first segment is its kind.
 * @returns {Format}
 */
export function getFormat(key) {
    return FORMATS_BY_KIND[key.split('/')[0]];
}
