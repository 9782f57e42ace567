import {StyleSheet, View} from 'react-native';
import {ConflictBanner} from 'app/components/draft';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {Entrance} from 'app/screenComponents';
import {useAppState} from 'app/store';
import {radius, spacing} from 'app/theme';
import {findLaneConflicts, TEAM_SLOT_INDEXES} from 'core/draft';
import {LaneChip} from './LaneChip';
import {getSlotWidth, slotRowStyles} from './slotRowStyles';

export function LaneRow({onEditLane}) {
    const hasConflict = useAppState(({draft}) => findLaneConflicts(draft).length > 0);
    const [rowWidth, onLayout] = useLayoutWidth();

    return (
        <View style={styles.section}>
            <View onLayout={onLayout} style={slotRowStyles.row}>
                {TEAM_SLOT_INDEXES.map((slotIndex) => (
                    <LaneChip
                        key={slotIndex}
                        slotIndex={slotIndex}
                        width={getSlotWidth(rowWidth)}
                        onEditLane={onEditLane}
                    />
                ))}
            </View>
            {hasConflict && (
                <Entrance animation="shake">
                    <ConflictBanner onEditLane={onEditLane} style={styles.banner} />
                </Entrance>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {marginBottom: spacing.xs},
    banner: {minHeight: 36, borderRadius: radius.slot},
});
