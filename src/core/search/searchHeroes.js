import {splitWords} from './createSearchIndex';
import {matchHeroes} from './matchHeroes';

/** @import {Catalog, Hero, Role} from 'core/content' */

/**
 * Returns true when `query` has only spaces and punctuation.
 *
 * @param {string} query
 */
export function isQueryBlank(query) {
    return splitWords(query).length === 0;
}

/**
 * @param {Hero} hero
 * @param {Role | null} role Null accepts every hero.
 */
export function matchesRole(hero, role) {
    return role === null || hero.roles.includes(role);
}

/**
 * Returns the matching heroes, best match first; for a blank query, all of them by name. `role` only filters the
 * result, so a correct name of another role brings up no typo matches.
 *
 * @param {{catalog: Catalog, query: string, role?: Role | null}} options
 * @returns {Hero[]}
 */
export function searchHeroes({catalog, query, role = null}) {
    return matchHeroes({catalog, query})
        .map(({hero}) => hero)
        .filter((hero) => matchesRole(hero, role));
}

/**
 * Returns the hero that the keyboard's Go key chooses: the best match among `listedHeroIds`. There is none for a blank
 * query, or when that match is no prefix match and a filter hides a better one.
 *
 * @param {{catalog: Catalog, query: string, listedHeroIds: string[]}} options
 * @returns {string | null}
 */
export function findSubmittedHeroId({catalog, query, listedHeroIds}) {
    if (isQueryBlank(query)) {
        return null;
    }
    const matches = matchHeroes({catalog, query});
    const listedMatch = matches.find(({hero}) => listedHeroIds.includes(hero.id));
    const isReliable = listedMatch && (listedMatch.isPrefix || listedMatch.rank === matches[0].rank);

    return isReliable ? listedMatch.hero.id : null;
}
