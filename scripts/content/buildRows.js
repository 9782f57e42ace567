/** Returns the key of a row of builds.csv or loadouts.csv, such as "miya/gold". */
export function getBuildKey({heroId, lane}) {
    return `${heroId}/${lane}`;
}

/** Returns the one of `rows` that has the hero and the lane of a build or a loadout. */
export function findBuildRow(rows, {heroId, lane}) {
    return rows.find((row) => row.heroId === heroId && row.lane === lane);
}
