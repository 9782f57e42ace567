import {findPackErrors} from './findPackErrors';

/** AsyncStorage on Android reads about 2 MB per row. */
const MAX_PACK_BYTES = 1500000;

/**
 * @param {string} packJson
 * @returns {import('./generated/apiTypes').ContentPack}
 * @throws {Error} When `packJson` exceeds MAX_PACK_BYTES, is not JSON, or is not a valid pack.
 */
export function parsePack(packJson) {
    if (new TextEncoder().encode(packJson).length > MAX_PACK_BYTES) {
        throw new Error(`parse content pack: size exceeds ${MAX_PACK_BYTES} bytes`);
    }

    const pack = JSON.parse(packJson);
    const [firstError] = findPackErrors(pack);
    if (firstError) {
        throw new Error(`parse content pack: ${firstError}`);
    }

    return pack;
}
