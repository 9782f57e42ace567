import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {TeamSlotContent} from 'app/components/draft';
import {useAllyLane} from 'app/hooks/useAllyLane';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, iconSizes, LANE_ICONS, layout, radius, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

/** A tap opens the picker, or the editor of a filled slot. A long press opens the editor, or clears a filled slot. */
export function PanelSlot({slot, router, style}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();
    const {isSmall} = usePanelLayout();
    const {hero, isMine, accessibilityLabel} = useSlot(slot);
    const {lane, hasConflict} = useAllyLane(slot.slotIndex);
    const hasLane = slot.slotGroup === 'allies' && lane !== null;

    return (
        <Touchable
            aria-label={hasLane ? `${accessibilityLabel}, ${t(`lanes.${lane}`)}` : accessibilityLabel}
            onPress={() => (hero ? router.showSlotEditor(slot) : router.showPicker(slot))}
            onLongPress={() => (hero ? clearSlot(slot) : router.showSlotEditor(slot))}
            style={style}>
            <TeamSlotContent
                hero={hero}
                slotGroup={slot.slotGroup}
                isMine={isMine}
                nameVariant={isSmall ? 'micro' : 'caption'}
                isCompact
            />
            {isMine && (
                <Text variant="micro" color="onAccent" style={styles.marker}>
                    {t('slot.marker')}
                </Text>
            )}
            {hasLane && (
                <View style={[layout.center, styles.laneMark, hasConflict && styles.conflictMark]}>
                    <Icon name={hasConflict ? 'alert' : LANE_ICONS[lane]} size={iconSizes.xs} color="text" />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    marker: {
        position: 'absolute',
        top: 0,
        left: 0,
        paddingHorizontal: spacing.xxs,
        textTransform: 'uppercase',
        borderTopLeftRadius: radius.slot,
        borderBottomRightRadius: radius.chip,
        backgroundColor: colors.accent,
    },
    laneMark: {
        position: 'absolute',
        top: 2,
        right: 2,
        width: iconSizes.md,
        height: iconSizes.md,
        borderRadius: radius.chip,
        backgroundColor: colors.background,
    },
    conflictMark: {backgroundColor: colors.conflict},
});
