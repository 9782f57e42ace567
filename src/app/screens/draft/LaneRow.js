import {StyleSheet, View} from 'react-native';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {spacing} from 'app/theme';
import {TEAM_SLOT_INDEXES} from 'core/draft';
import {ConflictBanner} from './ConflictBanner';
import {LaneChip} from './LaneChip';
import {getSlotWidth, slotRowStyles} from './slotRowStyles';

export function LaneRow({onEditLane}) {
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
            <ConflictBanner onEditLane={onEditLane} />
        </View>
    );
}

const styles = StyleSheet.create({
    section: {marginBottom: spacing.xs},
});
