import {mergeHeroPairs} from './mergeHeroPairs';

/** Below this product of two pick rates in percent, a pair is too rare for its figure to mean anything. */
const MIN_PICK_RATE_PRODUCT = 0.05;

/** Returns a hero's best allies over 30 days and over 15 days. An absent list is empty. */
function getAllyLists({duos, statistics}, heroId) {
    return [duos.heroes[heroId]?.all?.best ?? [], statistics.teammates[heroId]?.all ?? []];
}

function computeMeanPickRate(rates, heroId) {
    const heroRates = rates.filter((rate) => rate.heroId === heroId);

    return heroRates.reduce((sum, rate) => sum + rate.pickRate, 0) / heroRates.length;
}

// Two heroes of one lane are seldom on one team, so the source's lists are dominated by their small samples.
function isCommonPair(hero, ally, rates) {
    const sharesLane = hero.lanes.some((lane) => ally.lanes.includes(lane));
    const pickRateProduct = computeMeanPickRate(rates, hero.id) * computeMeanPickRate(rates, ally.id);

    return !sharesLane && pickRateProduct >= MIN_PICK_RATE_PRODUCT;
}

function listMeasuredPairs(source, {heroes, rates}, hero) {
    const allyIds = getAllyLists(source, hero.id).flatMap((allies) => allies.map((ally) => ally.slug));

    return heroes
        .filter((ally) => allyIds.includes(ally.id) && isCommonPair(hero, ally, rates))
        .map((ally) => [hero.id, ally.id].sort())
        .map(([heroId, allyId]) => ({heroId, allyId}));
}

/**
 * Derives synergies.csv, given `tables` with the imported rates. A hero that lacks a list also keeps its old pairs.
 *
 * @returns {import('./deriveMeasuredTables').DerivedTable}
 */
export function deriveSynergies(source, tables) {
    const {heroes, synergies} = tables;
    const heroIds = heroes.map((hero) => hero.id);
    const unmeasuredIds = heroIds.filter((heroId) => getAllyLists(source, heroId).some((list) => list.length === 0));

    const measuredRows = heroes.flatMap((hero) => listMeasuredPairs(source, tables, hero));
    const rows = mergeHeroPairs({measuredRows, oldRows: synergies, otherField: 'allyId', heroIds, unmeasuredIds});

    return {rows, unmeasuredKeys: unmeasuredIds};
}
