/** The panel keypad's 24 keys, each listing its initials. Rare initials share a key. */
export const KEYPAD_KEYS = 'A B C D E F G H I J K L M N O PQ R S T U V WX Y Z'.split(' ');

/** The heroes that the panel's picker shows at once. */
export const LIKELY_TILE_COUNT = 18;

function findKey(normalizedName) {
    const initial = normalizedName.charAt(0).toUpperCase();

    return KEYPAD_KEYS.find((key) => key.includes(initial)) ?? KEYPAD_KEYS[0];
}

/**
 * Returns a key's heroes by name. A name that starts with no letter is under the first key, so it stays reachable.
 *
 * @param {{catalog: import('core/content').Catalog, key: string}} options
 * @returns {import('core/content').Hero[]}
 */
export function listHeroesForKey({catalog, key}) {
    return catalog.searchIndex.filter((entry) => findKey(entry.names[0]) === key).map((entry) => entry.hero);
}
