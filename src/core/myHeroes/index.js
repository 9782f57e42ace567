import {LANES} from 'core/content';
import {findPreparation, listUsablePreparations} from 'core/preparation';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {Preparation} from 'core/preparation' */

/** @typedef {Map<string, Lane[]>} MyHeroes Each hero's own lanes, then its other prepared lanes, by hero id. */

/**
 * Indexes the hero pool and every prepared hero, in name order. Ids that the catalog lacks are ignored.
 *
 * @param {{catalog: Catalog, poolHeroIds: string[], preparations: Preparation[]}} options
 * @returns {MyHeroes}
 */
export function indexMyHeroes({catalog, poolHeroIds, preparations}) {
    const usablePreparations = listUsablePreparations(catalog, preparations);
    const myHeroIds = new Set([...poolHeroIds, ...usablePreparations.map(({heroId}) => heroId)]);

    function listLanes(hero) {
        const preparedLanes = LANES.filter((lane) => findPreparation(usablePreparations, {heroId: hero.id, lane}));

        return Array.from(new Set([...hero.lanes, ...preparedLanes]));
    }

    return new Map(catalog.heroes.filter((hero) => myHeroIds.has(hero.id)).map((hero) => [hero.id, listLanes(hero)]));
}
