import {ScrollView, StyleSheet, View} from 'react-native';
import {useMatch} from 'app/hooks/useMatch';
import {colors, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';
import {DamageSummary} from './DamageSummary';
import {DurationSummary} from './DurationSummary';
import {EnemyList} from './EnemyList';

const SIDE_WIDTH = 164;
const SMALL_SIDE_WIDTH = 132;

/** Requires a draft for which `isMatchReady` is true. */
export function MatchupPage() {
    const match = useMatch();
    const {width, isLandscape, isSmall} = usePanelLayout();
    const summaries = (
        <>
            {match.durations && <DurationSummary durations={match.durations} />}
            <DamageSummary physicalPercent={match.physicalPercent} threatTag={match.threatTag} />
        </>
    );

    if (!isLandscape) {
        return (
            <ScrollView contentContainerStyle={styles.portraitPage}>
                <EnemyList match={match} width={width} style={styles.portraitEnemies} />
                <View style={[styles.summaries, styles.portraitSummaries]}>{summaries}</View>
            </ScrollView>
        );
    }
    const sideWidth = isSmall ? SMALL_SIDE_WIDTH : SIDE_WIDTH;

    return (
        <View style={styles.landscapePage}>
            <EnemyList match={match} width={width - sideWidth} style={layout.fill} />
            <View style={[styles.summaries, {width: sideWidth}]}>{summaries}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    landscapePage: {flex: 1, flexDirection: 'row'},
    portraitPage: {flexGrow: 1},
    summaries: {justifyContent: 'space-evenly', paddingHorizontal: spacing.sm, backgroundColor: colors.raised},
    portraitEnemies: {flexGrow: 1},
    portraitSummaries: {flexGrow: 2, gap: spacing.md, paddingVertical: spacing.sm},
});
