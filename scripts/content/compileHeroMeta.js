const MIN_COUNTER_DELTA_POINTS = 2;

function hasPair(rows, heroId, opponentId) {
    return rows.some((row) => row.heroId === heroId && row.opponentId === opponentId);
}

/** A measurement decides the direction. Without one, editorial entries in both directions cancel out. */
function isEditorialCounterAccepted({matchups, editorialCounters}, {heroId, opponentId}) {
    if (hasPair(matchups, heroId, opponentId)) {
        return true;
    }

    return !hasPair(matchups, opponentId, heroId) && !hasPair(editorialCounters, opponentId, heroId);
}

function collectRelatedIds(pairs, heroId, relatedField) {
    const relatedIds = pairs.filter((pair) => pair.heroId === heroId).map((pair) => pair[relatedField]);

    return [...new Set(relatedIds)].sort();
}

/** Returns the pack's `heroMeta`: each hero's tags, the heroes that it beats, and its symmetric synergies. */
export function compileHeroMeta(tables) {
    const counterPairs = [
        ...tables.matchups.filter((matchup) => matchup.winRateDelta >= MIN_COUNTER_DELTA_POINTS),
        ...tables.editorialCounters.filter((pair) => isEditorialCounterAccepted(tables, pair)),
    ];
    const synergyPairs = [...tables.synergies, ...tables.editorialSynergies].flatMap((pair) => [
        pair,
        {heroId: pair.allyId, allyId: pair.heroId},
    ]);

    return tables.heroes.map((hero) => ({
        heroId: hero.id,
        tags: hero.tags,
        counters: collectRelatedIds(counterPairs, hero.id, 'opponentId'),
        synergies: collectRelatedIds(synergyPairs, hero.id, 'allyId'),
    }));
}
