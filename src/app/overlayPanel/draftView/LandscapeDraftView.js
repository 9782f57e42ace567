import {ScrollView, StyleSheet, View} from 'react-native';
import {Glow} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {TEAM_SLOT_INDEXES} from 'core/draft';
import {BanColumn} from './BanColumn';
import {LandscapeBuildStrip} from './LandscapeBuildStrip';
import {PanelBuildButton} from './PanelBuildButton';
import {PanelConflictBanner} from './PanelConflictBanner';
import {PanelRail} from './PanelRail';
import {PanelSlot} from './PanelSlot';
import {PickColumn} from './PickColumn';
import {VerticalLabel} from './VerticalLabel';

export function LandscapeDraftView({router}) {
    const {t} = useLocalization();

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
            <ScrollView style={layout.fill}>
                <View style={styles.teams}>
                    {renderTeamRow('allies')}
                    {renderTeamRow('enemies')}
                </View>
                <PanelBuildButton router={router} renderBuild={(build) => <LandscapeBuildStrip build={build} />} />
                <View style={styles.suggestions}>
                    <View style={layout.fill}>
                        <PickColumn />
                    </View>
                    <View style={layout.fill}>
                        <BanColumn />
                    </View>
                    <PanelConflictBanner router={router} style={styles.banner} />
                </View>
            </ScrollView>
            <PanelRail router={router} />
        </View>
    );
}

const styles = StyleSheet.create({
    view: {flex: 1, flexDirection: 'row'},
    allyGlow: {left: -200, top: -50, width: 420, height: 150},
    enemyGlow: {right: -160, top: 20, width: 420, height: 140},
    teams: {gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs, paddingRight: spacing.xs},
    teamRow: {flexDirection: 'row', gap: spacing.xs},
    suggestions: {flexDirection: 'row'},
    // Covers the columns' header row, so nothing moves when a conflict appears.
    banner: {position: 'absolute', top: 0, left: 0, right: 0, flexWrap: 'nowrap', minHeight: 30},
});
