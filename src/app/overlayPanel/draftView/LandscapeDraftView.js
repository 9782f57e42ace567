import {StyleSheet, View} from 'react-native';
import {Glow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {TEAM_SLOT_INDEXES} from 'core/draft';
import {PanelBuildStrip} from '../buildStrip/PanelBuildStrip';
import {SuggestionArea} from '../suggestions/SuggestionArea';
import {usePanelLayout} from '../usePanelLayout';
import {VerticalLabel} from '../VerticalLabel';
import {PanelRail, RAIL_WIDTH} from './PanelRail';
import {PanelSlot} from './PanelSlot';

/** The team rows take the height that the build strip and the suggestions leave, so the view never scrolls. */
export function LandscapeDraftView({router}) {
    const {t} = useLocalization();
    const contentWidth = usePanelLayout().width - RAIL_WIDTH;

    function renderTeamRow(slotGroup) {
        return (
            <View style={styles.teamRow}>
                <VerticalLabel label={t(`panel.groups.${slotGroup}`)} color={SLOT_GROUP_COLORS[slotGroup]} />
                {TEAM_SLOT_INDEXES.map((slotIndex) => (
                    <PanelSlot key={slotIndex} slot={{slotGroup, slotIndex}} router={router} style={layout.fill} />
                ))}
            </View>
        );
    }

    return (
        <View style={styles.view}>
            <Glow slotGroup="allies" style={styles.allyGlow} />
            <Glow slotGroup="enemies" style={styles.enemyGlow} />
            <View style={layout.fill}>
                <View style={styles.teams}>
                    {renderTeamRow('allies')}
                    {renderTeamRow('enemies')}
                </View>
                <PanelBuildStrip router={router} width={contentWidth} />
                <SuggestionArea router={router} width={contentWidth} />
            </View>
            <PanelRail router={router} />
        </View>
    );
}

const styles = StyleSheet.create({
    view: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
    allyGlow: {left: -200, top: -50, width: 420, height: 150},
    enemyGlow: {right: -160, top: 20, width: 420, height: 120},
    teams: {flex: 1, gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.xxs, paddingRight: spacing.xs},
    teamRow: {flex: 1, flexDirection: 'row', gap: spacing.xxs},
});
