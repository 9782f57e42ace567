const PHYSICAL_SHARE_BY_DAMAGE_TYPE = {physical: 1, mixed: 0.5, magic: 0};

/**
 * Returns the physical part of a team's damage mix, as a whole percentage. The remainder is magic.
 *
 * @param {import('core/content').Catalog} catalog
 * @param {string[]} heroIds At least one hero.
 * @returns {number}
 */
export function getPhysicalPercent(catalog, heroIds) {
    const shares = heroIds.map((heroId) => PHYSICAL_SHARE_BY_DAMAGE_TYPE[catalog.heroesById.get(heroId).damageType]);

    return Math.round((100 * shares.reduce((sum, share) => sum + share)) / shares.length);
}
