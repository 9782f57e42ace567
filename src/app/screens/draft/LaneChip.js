import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useAllyLane} from 'app/hooks/useAllyLane';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, LANE_ICONS, layout, radius, spacing} from 'app/theme';

const CHIP_HEIGHT = 24;

export const LaneChip = memo(function LaneChip({slotIndex, onEditLane}) {
    const {t, getSlotName} = useLocalization();
    const {lane, hasConflict} = useAllyLane(slotIndex);
    const laneName = lane && t(`lanes.${lane}`);
    const stateLabel = hasConflict ? t('conflict.oneLane', {lane: laneName}) : (laneName ?? t('slot.empty'));
    const slotLabel = t('lane.ofSlot', {name: getSlotName({slotGroup: 'allies', slotIndex})});

    return (
        <Touchable
            aria-label={`${slotLabel}, ${stateLabel}`}
            onPress={() => onEditLane(slotIndex)}
            style={styles.target}>
            {hasConflict && <View style={styles.conflictFill} />}
            <View style={[layout.center, styles.chip, !hasConflict && (lane ? styles.assigned : styles.unassigned)]}>
                {lane && (
                    <Icon
                        name={hasConflict ? 'alert' : LANE_ICONS[lane]}
                        size={iconSizes.sm}
                        color={hasConflict ? 'text' : 'ally'}
                    />
                )}
                <Text
                    variant={lane ? 'label' : 'caption'}
                    color={lane ? 'text' : 'secondary'}
                    maxFontScale={1}
                    style={styles.label}>
                    {laneName ?? t('lane.label')}
                </Text>
                <Icon name="menu-down" size={iconSizes.xs} color={hasConflict ? 'text' : 'secondary'} />
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    target: {flex: 1, paddingVertical: spacing.xs},
    // On a narrow screen the arrow wraps onto a hidden second line.
    chip: {flexDirection: 'row', flexWrap: 'wrap', height: CHIP_HEIGHT, overflow: 'hidden', borderRadius: radius.chip},
    label: {marginLeft: spacing.xxs, lineHeight: CHIP_HEIGHT},
    assigned: {backgroundColor: addAlpha(colors.ally, 0.18)},
    unassigned: {backgroundColor: addAlpha(colors.ally, 0.09)},
    // Reaches under the banner, so the chip and the banner join.
    conflictFill: {
        position: 'absolute',
        top: spacing.xs,
        bottom: -spacing.sm,
        left: 0,
        right: 0,
        borderRadius: radius.chip,
        backgroundColor: colors.conflict,
    },
});
