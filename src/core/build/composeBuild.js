import {findPreparation, isPreparationUsable} from 'core/preparation';
import {applyCounterRules} from './applyCounterRules';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {Preparation} from 'core/preparation' */
/** @import {BuildItem, CounterItem} from './applyCounterRules' */

/**
 * @typedef {object} Build
 * @property {string} heroId
 * @property {Lane} lane
 * @property {Lane | null} fallbackLane The lane whose items are used when the hero has no build for `lane`.
 * @property {string} emblemId
 * @property {string} spellId
 * @property {boolean} isPrepared True when the emblem and spell come from a Preparation.
 * @property {string | null} blessingId Attaches to the boots.
 * @property {BuildItem[]} items
 * @property {CounterItem[]} alsoConsider Counter items that got no slot.
 */

function getFallbackSpellId(pack, baseBuild, lane) {
    if (lane === 'jungle') {
        return pack.jungleSpellId;
    }

    return baseBuild.spellId === pack.jungleSpellId ? pack.defaultSpellId : baseBuild.spellId;
}

function getBlessingId(catalog, baseBuild, spellId) {
    const blessing = catalog.itemsById.get(baseBuild.blessingId);
    if (!blessing || (blessing.category === 'jungle' && spellId !== catalog.pack.jungleSpellId)) {
        return null;
    }

    return blessing.id;
}

/**
 * Returns the hero's build for a lane, adapted to the enemies and to the player's Preparation.
 *
 * @param {object} options
 * @param {Catalog} options.catalog
 * @param {string} options.heroId
 * @param {Lane} options.lane
 * @param {(string | null)[]} [options.enemyIds] Empty slots are ignored.
 * @param {Preparation[]} [options.preparations]
 * @returns {Build}
 */
export function composeBuild({catalog, heroId, lane, enemyIds = [], preparations = []}) {
    const hero = catalog.heroesById.get(heroId);
    if (!hero) {
        throw new Error(`compose build: unknown heroId "${heroId}"`);
    }

    const findBaseBuild = (buildLane) => catalog.buildsByHeroId.get(heroId).find((build) => build.lane === buildLane);
    const baseBuild = findBaseBuild(lane) ?? findBaseBuild(hero.lanes[0]);
    const isFallback = baseBuild.lane !== lane;
    const baseSpellId = isFallback ? getFallbackSpellId(catalog.pack, baseBuild, lane) : baseBuild.spellId;

    const preparation = findPreparation(preparations, {heroId, lane});
    const isPrepared = preparation !== undefined && isPreparationUsable(catalog, preparation);
    const spellId = isPrepared ? preparation.spellId : baseSpellId;

    return {
        heroId,
        lane,
        fallbackLane: isFallback ? baseBuild.lane : null,
        emblemId: isPrepared ? preparation.emblemId : baseBuild.emblemId,
        spellId,
        isPrepared,
        blessingId: isFallback ? null : getBlessingId(catalog, baseBuild, spellId),
        ...applyCounterRules({catalog, baseBuild, enemyIds: enemyIds.filter(Boolean)}),
    };
}
