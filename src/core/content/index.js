/** @typedef {import('./createCatalog').Catalog} Catalog */
/** @typedef {import('./generated/apiTypes').ContentPack} ContentPack */
/** @typedef {import('./generated/apiTypes').Hero} Hero */
/** @typedef {import('./generated/apiTypes').Lane} Lane */
/** @typedef {import('./generated/apiTypes').LocalizedText} LocalizedText */
/** @typedef {import('./generated/apiTypes').RankBand} RankBand */
/** @typedef {import('./generated/apiTypes').Role} Role */
/** @typedef {import('./generated/apiTypes').Talent} Talent */
/** @typedef {import('./generated/apiTypes').TierRow} TierRow */

export {LANES, PATCH_CHANGES, RANK_BANDS, ROLES, TALENT_TIERS, TIERS} from './constants';
export {createCatalog} from './createCatalog';
export {findPackErrors} from './findPackErrors';
export {hasHeroTag} from './hasHeroTag';
export {isRefreshDue} from './isRefreshDue';
export {getMatchup, listMatchups} from './matchups';
export {parsePack} from './parsePack';
