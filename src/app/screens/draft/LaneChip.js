import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useAllyLane} from 'app/hooks/useAllyLane';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, LANE_ICONS, layout, radius, spacing} from 'app/theme';

/** The lane of an ally slot. A manual lane has an outline, and a pin where `width` allows a trailing icon. */
export function LaneChip({slotIndex, width, onEditLane}) {
    const {t, getSlotName} = useLocalization();
    const {lane, isManual, hasConflict} = useAllyLane(slotIndex);
    const measureText = useTextMeasure(1);
    const laneName = lane && t(`lanes.${lane}`);
    const hasTrailingIcon = !lane || 2 * iconSizes.xs + spacing.xxs + measureText(laneName, 'label') <= width;
    const labelParts = [
        t('lane.ofSlot', {name: getSlotName({slotGroup: 'allies', slotIndex})}),
        hasConflict ? t('conflict.oneLane', {lane: laneName}) : (laneName ?? t('slot.empty')),
        isManual && t('lane.manual'),
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onEditLane(slotIndex)}
            style={styles.target}>
            {hasConflict && <View style={styles.conflictFill} />}
            <View style={[layout.center, styles.chip, !hasConflict && (lane ? styles.assigned : styles.unassigned)]}>
                {isManual && (
                    <View style={[StyleSheet.absoluteFill, styles.outline, hasConflict && styles.conflictOutline]} />
                )}
                {lane && (
                    <Icon
                        name={hasConflict ? 'alert' : LANE_ICONS[lane]}
                        size={iconSizes.xs}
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
                {hasTrailingIcon && (
                    <Icon
                        name={isManual ? 'pin' : 'menu-down'}
                        size={iconSizes.xs}
                        color={hasConflict || isManual ? 'text' : 'secondary'}
                    />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {flex: 1, paddingVertical: spacing.xs},
    chip: {flexDirection: 'row', height: 24, borderRadius: radius.chip},
    label: {marginLeft: spacing.xxs},
    assigned: {backgroundColor: addAlpha(colors.ally, 0.18)},
    unassigned: {backgroundColor: addAlpha(colors.ally, 0.09)},
    outline: {borderWidth: 1, borderColor: colors.ally, borderRadius: radius.chip},
    conflictOutline: {borderColor: colors.text},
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
