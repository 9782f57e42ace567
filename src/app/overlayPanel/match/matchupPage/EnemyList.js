import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';
import {MatchupSummary} from './MatchupSummary';
import {OpponentBanner} from './OpponentBanner';

/** The lane opponent above the other four enemies, in a column of `width` dp. A tap on one of those replaces it. */
export function EnemyList({match, width, style}) {
    const {t} = useLocalization();
    const {setLaneOpponent} = useActions();
    const otherMatchups = match.matchups.filter(({heroId}) => heroId !== match.laneOpponent.heroId);
    const paddingHorizontal = usePanelLayout().isSmall ? spacing.xs : spacing.sm;
    const contentWidth = width - 2 * paddingHorizontal;

    return (
        <View style={style}>
            <OpponentBanner opponent={match.laneOpponent} width={contentWidth} style={{paddingHorizontal}} />
            <View style={[layout.spreadRow, styles.hint, {paddingHorizontal}]}>
                <Text variant="micro" color="muted" style={layout.shrink}>
                    {t('match.opponent.hint')}
                </Text>
                {otherMatchups.some(({points}) => points !== null) && (
                    <Text variant="micro" color="muted">
                        {t('match.points.label')}
                    </Text>
                )}
            </View>
            {otherMatchups.map((matchup) => (
                <Touchable
                    key={matchup.heroId}
                    onPress={() => setLaneOpponent({heroId: matchup.heroId})}
                    style={[styles.enemy, {paddingHorizontal}]}>
                    <MatchupSummary matchup={matchup} width={contentWidth} />
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    enemy: {
        flexGrow: 1,
        flexShrink: 1,
        height: sizes.panelTouchTarget,
        justifyContent: 'center',
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    hint: {height: 18, backgroundColor: colors.surface},
});
