import {findPackErrors} from './findPackErrors';

/** AsyncStorage on Android reads about 2 MB a row. */
const MAX_PACK_BYTES = 1500000;

// A UTF-16 code unit takes one to three bytes in UTF-8, so most packs need no encoding pass.
function exceedsSizeLimit(packJson) {
    if (packJson.length * 3 <= MAX_PACK_BYTES) {
        return false;
    }

    return packJson.length > MAX_PACK_BYTES || new TextEncoder().encode(packJson).length > MAX_PACK_BYTES;
}

/**
 * @param {string} packJson
 * @returns {import('./generated/apiTypes').ContentPack}
 * @throws {Error} When `packJson` exceeds MAX_PACK_BYTES, is not JSON, or is not a valid pack.
 */
export function parsePack(packJson) {
    if (exceedsSizeLimit(packJson)) {
        throw new Error(`parse content pack: size exceeds ${MAX_PACK_BYTES} bytes`);
    }

    const pack = JSON.parse(packJson);
    const [firstError] = findPackErrors(pack);
    if (firstError) {
        throw new Error(`parse content pack: ${firstError}`);
    }

    return pack;
}
