/** @type {import('./generated/apiTypes').Lane[]} */
export const LANES = ['gold', 'exp', 'mid', 'jungle', 'roam'];

/** @type {import('./generated/apiTypes').Role[]} */
export const ROLES = ['tank', 'fighter', 'assassin', 'mage', 'marksman', 'support'];

/** @type {import('./generated/apiTypes').RankBand[]} */
export const RANK_BANDS = ['low', 'mid', 'high', 'top'];

/**
 * Best tier first.
 *
 * @type {import('./generated/apiTypes').Tier[]}
 */
export const TIERS = ['S', 'A', 'B', 'C', 'D'];

/** A build has one talent of each tier, in this order. */
export const TALENT_TIERS = [1, 2, 3];

/** The values of `HeroMeta.patchChange` that this app knows. A later pack may hold others. */
export const PATCH_CHANGES = ['buffed', 'nerfed', 'adjusted', 'new'];
