import {StyleSheet, View} from 'react-native';
import {ConflictBanner} from 'app/components/draft';
import {Entrance} from 'app/screenComponents';
import {useDraft} from 'app/store';
import {radius, spacing} from 'app/theme';
import {findLaneConflicts, TEAM_SLOT_INDEXES} from 'core/draft';
import {LaneChip} from './LaneChip';
import {slotRowStyles} from './slotRowStyles';

export function LaneRow({onEditLane}) {
    const conflicts = findLaneConflicts(useDraft());

    return (
        <View style={styles.section}>
            <View style={slotRowStyles.row}>
                {TEAM_SLOT_INDEXES.map((slotIndex) => (
                    <LaneChip key={slotIndex} slotIndex={slotIndex} onEditLane={onEditLane} />
                ))}
            </View>
            {conflicts.length > 0 && (
                <Entrance animation="shake">
                    <ConflictBanner conflicts={conflicts} onEditLane={onEditLane} style={styles.banner} />
                </Entrance>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {marginBottom: spacing.xs},
    banner: {minHeight: 36, paddingRight: spacing.xs, borderRadius: radius.slot},
});
