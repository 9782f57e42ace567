import {sortByKey} from 'core/sortByKey';
import {checkBuilds} from './checkBuilds';
import {checkCounterOutcomes} from './checkCounterOutcomes';
import {checkHeroes} from './checkHeroes';
import {checkReasons} from './checkReasons';
import {checkStatistics} from './checkStatistics';
import {compileBaseBuilds, compileCounterRules} from './compileBuilds';
import {compileHeroMeta} from './compileHeroMeta';
import {compileTierRows} from './compileTierRows';

/** Sorts the tables whose order has no meaning, so sorting one in a spreadsheet leaves the pack unchanged. */
function sortTables(tables) {
    return {
        ...tables,
        heroes: sortByKey(tables.heroes, (hero) => hero.id),
        items: sortByKey(tables.items, (item) => item.id),
        archetypes: sortByKey(tables.archetypes, (archetype) => archetype.id),
        builds: sortByKey(tables.builds, (build) => `${build.heroId}/${build.lane}`),
        rates: sortByKey(tables.rates, (rate) => `${rate.heroId}/${rate.rankBand}`),
    };
}

// Indonesian players use the English names.
function getLocalizedNames(row) {
    return {en: row.name, id: row.name};
}

function compileHero(row) {
    const {id, aliases, roles, lanes, damageType} = row;

    return {id, names: getLocalizedNames(row), aliases, roles, lanes, damageType, iconKey: id};
}

function compileItem(row) {
    const {id, category, tags, uniquePassive} = row;

    return {id, names: getLocalizedNames(row), category, tags, uniquePassive};
}

function compileEmblemOrSpell(row) {
    return {id: row.id, names: getLocalizedNames(row), summary: {en: row.summaryEnglish, id: row.summaryIndonesian}};
}

function assemblePack(tables) {
    const {version, publishedAt, statisticsDate, gamePatch, jungleSpellId, defaultSpellId} = tables.metadata;

    return {
        version,
        publishedAt,
        statisticsDate,
        gamePatch,
        jungleSpellId,
        defaultSpellId,
        heroes: tables.heroes.map(compileHero),
        items: tables.items.map(compileItem),
        emblems: tables.emblems.map(compileEmblemOrSpell),
        spells: tables.spells.map(compileEmblemOrSpell),
        baseBuilds: compileBaseBuilds(tables),
        counterRules: compileCounterRules(tables),
        heroMeta: compileHeroMeta(tables),
        tierRows: compileTierRows(tables),
    };
}

/**
 * Checks the result of readContentTables and derives the pack from it.
 *
 * @returns {import('core/content').ContentPack}
 * @throws {import('./ContentError').ContentError}
 */
export function compilePack(tables) {
    checkHeroes(tables);
    checkStatistics(tables);
    checkBuilds(tables);
    checkReasons(tables);

    const pack = assemblePack(sortTables(tables));
    checkCounterOutcomes(tables, pack);

    return pack;
}
