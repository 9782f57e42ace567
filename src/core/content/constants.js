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
