// Imported by path, because the index of core/search imports core/content.
import {createSearchIndex} from 'core/search/createSearchIndex';
import {sortByKey} from 'core/sortByKey';
import {RANK_BANDS} from './constants';

/**
 * @import {BaseBuild, ContentPack, Emblem, Hero, HeroMeta, Item} from './generated/apiTypes'
 * @import {ItemComponent, RankBand, Spell, Talent, TierRow} from './generated/apiTypes'
 */

/**
 * @typedef {object} Catalog
 * @property {ContentPack} pack
 * @property {Hero[]} heroes Sorted by name.
 * @property {import('core/search/createSearchIndex').SearchEntry[]} searchIndex In the order of `heroes`.
 * @property {Map<string, Hero>} heroesById
 * @property {Map<string, Item>} itemsById
 * @property {Map<string, ItemComponent>} componentsById Empty when the pack has no recipes.
 * @property {Map<string, Emblem>} emblemsById
 * @property {Map<string, Talent>} talentsById In pack order; empty when the pack has no talents.
 * @property {Map<string, Spell>} spellsById
 * @property {Map<string, HeroMeta>} metaByHeroId
 * @property {Map<string, BaseBuild[]>} buildsByHeroId
 * @property {Map<string, string[]>} counterIdsByHeroId For each hero, the heroes that counter it.
 * @property {Record<RankBand, Map<string, TierRow>>} tierRowsByBand Each map is keyed by hero id.
 */

function indexBy(records, keyField) {
    return new Map(records.map((record) => [record[keyField], record]));
}

function createEmptyListsByHeroId(pack) {
    return new Map(pack.heroes.map((hero) => [hero.id, []]));
}

function indexBuilds(pack) {
    const buildsByHeroId = createEmptyListsByHeroId(pack);
    pack.baseBuilds.forEach((build) => buildsByHeroId.get(build.heroId).push(build));

    return buildsByHeroId;
}

function indexCounters(pack) {
    const counterIdsByHeroId = createEmptyListsByHeroId(pack);
    pack.heroMeta.forEach((meta) => {
        meta.counters.forEach((counteredHeroId) => counterIdsByHeroId.get(counteredHeroId).push(meta.heroId));
    });

    return counterIdsByHeroId;
}

function indexTierRows(pack) {
    const tierRowsByBand = Object.fromEntries(RANK_BANDS.map((rankBand) => [rankBand, new Map()]));
    pack.tierRows.forEach((tierRow) => tierRowsByBand[tierRow.rankBand].set(tierRow.heroId, tierRow));

    return tierRowsByBand;
}

/**
 * Builds the lookup indexes of a valid pack.
 *
 * @param {ContentPack} pack
 * @returns {Catalog}
 */
export function createCatalog(pack) {
    const heroes = sortByKey(pack.heroes, (hero) => hero.names.en.toLowerCase());

    return {
        pack,
        heroes,
        searchIndex: createSearchIndex(heroes),
        heroesById: indexBy(pack.heroes, 'id'),
        itemsById: indexBy(pack.items, 'id'),
        componentsById: indexBy(pack.itemComponents ?? [], 'id'),
        emblemsById: indexBy(pack.emblems, 'id'),
        talentsById: indexBy(pack.talents ?? [], 'id'),
        spellsById: indexBy(pack.spells, 'id'),
        metaByHeroId: indexBy(pack.heroMeta, 'heroId'),
        buildsByHeroId: indexBuilds(pack),
        counterIdsByHeroId: indexCounters(pack),
        tierRowsByBand: indexTierRows(pack),
    };
}
