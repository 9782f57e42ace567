import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LaneSheet} from 'app/screenComponents';
import {spacing} from 'app/theme';
import {TEAM_SIZE, TEAM_SLOT_INDEXES} from 'core/draft';
import {BanSlot} from './BanSlot';
import {EnemyThreat} from './EnemyThreat';
import {GroupHeader} from './GroupHeader';
import {LaneRow} from './LaneRow';
import {MarkerTrack} from './MarkerTrack';
import {slotRowStyles} from './slotRowStyles';
import {TeamSlot} from './TeamSlot';
import {TeamSummary} from './TeamSummary';

/** The slots of both teams and the bans. */
export function DraftBoard({onOpenPicker, onOpenBuild}) {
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
            {laneSheetSlotIndex !== null && (
                <LaneSheet slotIndex={laneSheetSlotIndex} onClose={() => setLaneSheetSlotIndex(null)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    board: {paddingHorizontal: spacing.md, paddingBottom: spacing.xs},
});
