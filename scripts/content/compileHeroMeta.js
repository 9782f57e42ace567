import {sortByKey} from 'core/sortByKey';
import {listDurationWinRates} from './measuredTables';

const MIN_COUNTER_POINTS = 1;

function compileCounterPoints({matchups}, heroId) {
    const counterMatchups = matchups.filter(
        (matchup) => matchup.heroId === heroId && matchup.winRateDelta >= MIN_COUNTER_POINTS,
    );

    return Object.fromEntries(
        sortByKey(counterMatchups, (matchup) => matchup.opponentId).map((row) => [row.opponentId, row.winRateDelta]),
    );
}

function compileSynergies({synergies, editorialSynergies}, heroId) {
    const allyIds = [...synergies, ...editorialSynergies]
        .filter((pair) => pair.heroId === heroId || pair.allyId === heroId)
        .map((pair) => (pair.heroId === heroId ? pair.allyId : pair.heroId));

    return [...new Set(allyIds)].sort();
}

/** Returns the pack's `heroMeta`. A synergy counts for both of its heroes. */
export function compileHeroMeta(tables) {
    return tables.heroes.map((hero) => {
        const counterPoints = compileCounterPoints(tables, hero.id);
        const durationRow = tables.durations.find((row) => row.heroId === hero.id);

        return {
            heroId: hero.id,
            tags: hero.tags,
            counters: Object.keys(counterPoints),
            counterPoints,
            synergies: compileSynergies(tables, hero.id),
            winRatesByDuration: durationRow && listDurationWinRates(durationRow),
            patchChange: tables.patchChanges.find((row) => row.heroId === hero.id)?.change,
        };
    });
}
