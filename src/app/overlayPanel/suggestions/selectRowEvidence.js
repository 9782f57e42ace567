/**
 * Selects what a panel row shows of a suggestion's evidence: for a pick, the best favourable entry and the weakness;
 * for a ban, the threats and the ban rate. With `isLaneInTitle`, the filled lane is returned as `laneEntry` instead.
 */
export function selectRowEvidence({evidence, isLaneInTitle}) {
    const laneEntry = isLaneInTitle ? evidence.find(({type}) => type === 'fills') : undefined;
    const entries = evidence.filter((entry, index) => index === 0 || entry.isWeakness || entry.type === 'banRate');

    return {laneEntry, entries: entries.filter((entry) => entry !== laneEntry)};
}
