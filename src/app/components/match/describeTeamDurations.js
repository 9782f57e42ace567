import {TEAM_SIZE} from 'core/draft';

/**
 * Returns the chart's `series` and the `sentence`, or null, for the result of `compareTeamDurations`. The label of a
 * mean of fewer than five heroes has their count.
 */
export function describeTeamDurations(durations, {t, isCompact}) {
    const {advantage} = durations;
    const series = ['allies', 'enemies'].map((slotGroup) => {
        const {heroCount, winRates} = durations[slotGroup];
        const teamName = t(
            isCompact ? `match.durations.shortTeams.${slotGroup}` : `match.durations.teams.${slotGroup}`,
        );

        return {slotGroup, winRates, label: heroCount < TEAM_SIZE ? `${teamName} ${heroCount}/${TEAM_SIZE}` : teamName};
    });

    return {series, sentence: advantage && t(`match.durations.${advantage.slotGroup}.${advantage.matchLength}`)};
}
