import {mergeHeroPairs} from './mergeHeroPairs';

/** Returns a hero's best and worst opponents, or none when one of them lacks its figure. */
function listOpponents(source, heroId) {
    const {strong = [], weak = []} = source.statistics.counters[heroId]?.all ?? {};
    const opponents = [...strong, ...weak];

    return opponents.some(({advantage}) => advantage === null) ? [] : opponents;
}

// `advantage` is the points that `heroId` gains. The row's first hero is the one that gains.
function createMatchup(heroId, {slug, advantage}) {
    return advantage > 0
        ? {heroId, opponentId: slug, winRateDelta: advantage}
        : {heroId: slug, opponentId: heroId, winRateDelta: -advantage};
}

/**
 * Derives matchups.csv. A hero without measured opponents keeps the old pairs that no other hero's list replaces.
 *
 * @returns {import('./deriveMeasuredTables').DerivedTable}
 */
export function deriveMatchups(source, {heroes, matchups}) {
    const heroIds = heroes.map((hero) => hero.id);
    const unmeasuredIds = heroIds.filter((heroId) => listOpponents(source, heroId).length === 0);

    const measuredRows = heroIds.flatMap((heroId) =>
        listOpponents(source, heroId).map((opponent) => createMatchup(heroId, opponent)),
    );
    const rows = mergeHeroPairs({measuredRows, oldRows: matchups, otherField: 'opponentId', heroIds, unmeasuredIds});

    return {rows, unmeasuredKeys: unmeasuredIds};
}
