/**
 * @param {import('./createCatalog').Catalog} catalog
 * @param {string} heroId
 * @param {string} tag
 * @returns {boolean}
 */
export function hasHeroTag(catalog, heroId, tag) {
    return catalog.metaByHeroId.get(heroId).tags.includes(tag);
}
