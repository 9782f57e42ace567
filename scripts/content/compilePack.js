import {sortByKey} from 'core/sortByKey';
import {getBuildKey} from './buildRows';
import {checkBuilds} from './checkBuilds';
import {checkCounterOutcomes} from './checkCounterOutcomes';
import {checkHeroes} from './checkHeroes';
import {checkLoadouts} from './checkLoadouts';
import {checkNames} from './checkNames';
import {checkReasons} from './checkReasons';
import {checkRecipes} from './checkRecipes';
import {checkStatistics} from './checkStatistics';
import {compileBaseBuilds} from './compileBaseBuilds';
import {compileCounterRules} from './compileCounterRules';
import {compileHeroMeta} from './compileHeroMeta';
import {compileTierRows} from './compileTierRows';
import {DURATION_START_MINUTES} from './measuredTables';

/** Sorts the tables whose order has no meaning, so sorting one in a spreadsheet leaves the pack unchanged. */
function sortTables(tables) {
    return {
        ...tables,
        heroes: sortByKey(tables.heroes, (hero) => hero.id),
        items: sortByKey(tables.items, (item) => item.id),
        components: sortByKey(tables.components, (component) => component.id),
        archetypes: sortByKey(tables.archetypes, (archetype) => archetype.id),
        builds: sortByKey(tables.builds, getBuildKey),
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

function compileItem(row, {recipes}) {
    const {id, category, tags, uniquePassive} = row;
    const {price, componentIds} = recipes.find((recipe) => recipe.itemId === id) ?? {};

    return {id, names: getLocalizedNames(row), category, tags, uniquePassive, price, componentIds};
}

function compileComponent(row) {
    return {id: row.id, names: getLocalizedNames(row), price: row.price, componentIds: row.componentIds};
}

/** Compiles an emblem, a talent or a spell. */
function compileLoadoutOption(row) {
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
        durationStartMinutes: DURATION_START_MINUTES,
        heroes: tables.heroes.map(compileHero),
        items: tables.items.map((row) => compileItem(row, tables)),
        itemComponents: tables.components.map(compileComponent),
        emblems: tables.emblems.map(compileLoadoutOption),
        talents: tables.talents.map((row) => ({...compileLoadoutOption(row), tier: row.tier})),
        spells: tables.spells.map(compileLoadoutOption),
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
    checkNames(tables);
    checkHeroes(tables);
    checkStatistics(tables);
    checkBuilds(tables);
    checkLoadouts(tables);
    checkReasons(tables);
    checkRecipes(tables);

    const pack = assemblePack(sortTables(tables));
    checkCounterOutcomes(tables, pack);

    return pack;
}
