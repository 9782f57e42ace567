/**
 * Returns `measuredRows`, then the `oldRows` of the heroes in `unmeasuredIds`. Each pair appears once, whichever of its
 * heroes comes first, and only if both are in `heroIds`.
 *
 * @param {object} options
 * @param {string} options.otherField The field of a row that holds the hero paired with its `heroId`.
 */
export function mergeHeroPairs({measuredRows, oldRows, otherField, heroIds, unmeasuredIds}) {
    const getPairIds = (row) => [row.heroId, row[otherField]].sort();
    const keptRows = oldRows.filter((row) => getPairIds(row).some((id) => unmeasuredIds.includes(id)));
    const rows = [...measuredRows, ...keptRows].filter((row) => getPairIds(row).every((id) => heroIds.includes(id)));
    const pairKeys = rows.map((row) => getPairIds(row).join('/'));

    return rows.filter((row, index) => pairKeys.indexOf(pairKeys[index]) === index);
}
