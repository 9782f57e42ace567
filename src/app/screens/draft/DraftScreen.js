import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Glow} from 'app/components';
import {LaneSheet, Screen} from 'app/screenComponents';
import {spacing} from 'app/theme';
import {TEAM_SIZE, TEAM_SLOT_INDEXES} from 'core/draft';
import {BanSlot} from './BanSlot';
import {BuildStrip} from './BuildStrip';
import {DraftHeader} from './DraftHeader';
import {EnemyThreat} from './EnemyThreat';
import {GroupHeader} from './GroupHeader';
import {LaneRow} from './LaneRow';
import {MarkerTrack} from './MarkerTrack';
import {slotRowStyles} from './slotRowStyles';
import {SuggestionSection} from './SuggestionSection';
import {TeamSlot} from './TeamSlot';
import {TeamSummary} from './TeamSummary';

export function DraftScreen({onOpenPicker, onOpenBuild, onAddPreparation, onOpenAbout}) {
    const [laneSheetSlotIndex, setLaneSheetSlotIndex] = useState(null);

    function renderTeamRow(slotGroup) {
        return (
            <View style={slotRowStyles.row}>
                {TEAM_SLOT_INDEXES.map((slotIndex) => (
                    <TeamSlot
                        key={slotIndex}
                        slot={{slotGroup, slotIndex}}
                        onOpenPicker={onOpenPicker}
                        onOpenBuild={onOpenBuild}
                    />
                ))}
            </View>
        );
    }

    function renderBanRow(firstSlotIndex) {
        return (
            <View style={slotRowStyles.row}>
                {TEAM_SLOT_INDEXES.map((offset) => (
                    <BanSlot key={offset} slotIndex={firstSlotIndex + offset} onOpenPicker={onOpenPicker} />
                ))}
            </View>
        );
    }

    return (
        <Screen>
            <Glow slotGroup="allies" style={styles.allyGlow} />
            <Glow slotGroup="enemies" style={styles.enemyGlow} />
            <DraftHeader onOpenAbout={onOpenAbout} />
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.board}>
                    <GroupHeader slotGroup="allies">
                        <TeamSummary />
                    </GroupHeader>
                    <MarkerTrack />
                    {renderTeamRow('allies')}
                    <LaneRow onEditLane={setLaneSheetSlotIndex} />
                    <GroupHeader slotGroup="enemies">
                        <EnemyThreat />
                    </GroupHeader>
                    {renderTeamRow('enemies')}
                    <GroupHeader slotGroup="bans" />
                    {renderBanRow(0)}
                    {renderBanRow(TEAM_SIZE)}
                </View>
                <BuildStrip onOpenPicker={onOpenPicker} onOpenBuild={onOpenBuild} />
                <SuggestionSection onAddPreparation={onAddPreparation} />
            </ScrollView>
            {laneSheetSlotIndex !== null && (
                <LaneSheet slotIndex={laneSheetSlotIndex} onClose={() => setLaneSheetSlotIndex(null)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    allyGlow: {left: -330, top: 10, width: 680, height: 280},
    enemyGlow: {right: -330, top: 180, width: 680, height: 240},
    content: {flexGrow: 1},
    board: {paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
});
