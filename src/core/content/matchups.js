import {sortByKey} from 'core/sortByKey';

/** @import {Catalog} from './createCatalog' */

/** @typedef {'counters' | 'weakTo'} MatchupRelation */

/**
 * Returns how `heroId` fares against `opponentId`. `points` is positive when it counters the opponent and negative when
 * it is weak to it; it is null when the pack has no figure. An unlisted pair has no relation, which does not mean even.
 *
 * @param {Catalog} catalog
 * @param {string} heroId
 * @param {string} opponentId
 * @returns {{relation: MatchupRelation | null, points: number | null}}
 */
export function getMatchup(catalog, heroId, opponentId) {
    const heroMeta = catalog.metaByHeroId.get(heroId);
    if (heroMeta.counters.includes(opponentId)) {
        return {relation: 'counters', points: heroMeta.counterPoints?.[opponentId] ?? null};
    }

    const opponentMeta = catalog.metaByHeroId.get(opponentId);
    if (opponentMeta.counters.includes(heroId)) {
        const opponentPoints = opponentMeta.counterPoints?.[heroId];

        return {relation: 'weakTo', points: opponentPoints === undefined ? null : -opponentPoints};
    }

    return {relation: null, points: null};
}

/**
 * Returns the opponents that `heroId` counters, or is weak to. The largest matchup comes first; equal or absent points
 * sort by name.
 *
 * @param {Catalog} catalog
 * @param {string} heroId
 * @param {MatchupRelation} relation
 * @returns {{heroId: string, points: number | null}[]} Each opponent, with `points` signed as in getMatchup.
 */
export function listMatchups(catalog, heroId, relation) {
    const opponentIds =
        relation === 'counters' ? catalog.metaByHeroId.get(heroId).counters : catalog.counterIdsByHeroId.get(heroId);

    return sortByKey(opponentIds, (opponentId) => catalog.heroesById.get(opponentId).names.en.toLowerCase())
        .map((opponentId) => ({heroId: opponentId, points: getMatchup(catalog, heroId, opponentId).points}))
        .sort((first, second) => Math.abs(second.points ?? 0) - Math.abs(first.points ?? 0));
}
