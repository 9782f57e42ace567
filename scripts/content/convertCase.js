/** Returns "hero-id" for "Hero Id", "HERO_ID" or "heroId", and "queens-wings" for "Queen's Wings". */
export function convertToKebabCase(text) {
    const words = text
        .replace(/['’]/g, '')
        .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
        .toLowerCase()
        .split(/[^\p{L}\p{N}]+/u);

    return words.filter(Boolean).join('-');
}

/** Returns "heroId" for "Hero Id", "hero_id" or "hero-id". */
export function convertToCamelCase(text) {
    return convertToKebabCase(text).replace(/-(.)/g, (match, character) => character.toUpperCase());
}
