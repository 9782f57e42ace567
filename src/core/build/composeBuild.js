import {composeItems} from './composeItems';
import {composeLoadout} from './composeLoadout';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {Preparation} from 'core/preparation' */
/** @import {BuildItem, CounterItem} from './composeItems' */
/** @import {Loadout} from './composeLoadout' */

/**
 * @typedef {object} ItemBuild
 * @property {string} heroId
 * @property {Lane} lane
 * @property {Lane | null} fallbackLane The lane whose items are used when the hero has no build for `lane`.
 * @property {string | null} blessingId
 * @property {BuildItem[]} items In buy order.
 * @property {CounterItem[]} alsoConsider Counter items that got no slot.
 */

/** @typedef {ItemBuild & Loadout} Build */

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
    const loadout = composeLoadout({catalog, baseBuild, lane, preparations});
    const blessingId = isFallback ? null : getBlessingId(catalog, baseBuild, loadout.spellId);

    return {
        heroId,
        lane,
        fallbackLane: isFallback ? baseBuild.lane : null,
        blessingId,
        ...loadout,
        ...composeItems({catalog, baseBuild, enemyIds: enemyIds.filter(Boolean), blessingId}),
    };
}
