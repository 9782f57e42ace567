import {TALENT_TIERS} from 'core/content';
import {sortByKey} from 'core/sortByKey';

/** @import {Catalog, Lane} from 'core/content' */

/**
 * @typedef {object} Preparation
 * @property {string} id
 * @property {string} heroId
 * @property {Lane} lane
 * @property {string} emblemId
 * @property {string[]} [talentIds] One talent per tier, in tier order.
 * @property {string} spellId
 * @property {string} updatedAt
 */

/**
 * Returns the identity of a Preparation: there is one entry for each hero and lane.
 *
 * @param {{heroId: string, lane: Lane}} preparation
 * @returns {string}
 */
export function getPreparationKey({heroId, lane}) {
    return `${heroId}/${lane}`;
}

/**
 * @param {Preparation[]} preparations
 * @param {{heroId: string, lane: Lane}} heroAndLane
 * @returns {Preparation | undefined}
 */
export function findPreparation(preparations, {heroId, lane}) {
    return preparations.find((preparation) => preparation.heroId === heroId && preparation.lane === lane);
}

/**
 * Returns false when the Preparation cites a hero, emblem or spell that the catalog lacks.
 *
 * @param {Catalog} catalog
 * @param {Preparation} preparation
 * @returns {boolean}
 */
export function isPreparationUsable(catalog, {heroId, emblemId, spellId}) {
    return catalog.heroesById.has(heroId) && catalog.emblemsById.has(emblemId) && catalog.spellsById.has(spellId);
}

/**
 * Returns the Preparation's three talents, or null unless the catalog has each of them in its tier.
 *
 * @param {Catalog} catalog
 * @param {{talentIds?: (string | null)[] | null}} preparation
 * @returns {string[] | null}
 */
export function getUsableTalentIds(catalog, {talentIds}) {
    const isComplete = talentIds?.length === TALENT_TIERS.length;
    const isInTier = (talentId, index) => catalog.talentsById.get(talentId)?.tier === TALENT_TIERS[index];

    return isComplete && talentIds.every(isInTier) ? talentIds : null;
}

/**
 * Returns the usable Preparations, ordered by hero and lane.
 *
 * @param {Catalog} catalog
 * @param {Preparation[]} preparations
 * @returns {Preparation[]}
 */
export function listUsablePreparations(catalog, preparations) {
    const usablePreparations = preparations.filter((preparation) => isPreparationUsable(catalog, preparation));

    return sortByKey(usablePreparations, getPreparationKey);
}
