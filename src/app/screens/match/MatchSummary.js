import {StyleSheet, View} from 'react-native';
import {Button} from 'app/components';
import {useMatch} from 'app/hooks/useMatch';
import {useLocalization} from 'app/i18n';
import {colors, spacing} from 'app/theme';
import {BuildCard} from './BuildCard';
import {DamageSection} from './DamageSection';
import {MatchupSection} from './MatchupSection';
import {TeamDurationSection} from './TeamDurationSection';

/** The content of the Draft screen's Match tab. Renders nothing without the player's hero and five enemies. */
export function MatchSummary({onOpenBuild, onNextMatch}) {
    const {t} = useLocalization();
    const match = useMatch();
    if (match === null) {
        return null;
    }

    return (
        <View style={styles.summary}>
            <BuildCard build={match.build} onPress={onOpenBuild} />
            <MatchupSection match={match} />
            {match.durations && <TeamDurationSection durations={match.durations} />}
            <DamageSection physicalPercent={match.physicalPercent} threatTag={match.threatTag} />
            <Button icon="restart" label={t('nextMatch.title')} onPress={onNextMatch} style={styles.nextMatch} />
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {flexGrow: 1, padding: spacing.md, paddingTop: spacing.sm, backgroundColor: colors.surface},
    nextMatch: {marginTop: spacing.md},
});
