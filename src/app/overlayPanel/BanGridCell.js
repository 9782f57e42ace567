import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon, Icon, Touchable} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

/** A tap removes a ban, or opens the picker for an empty slot. */
export function BanGridCell({slot, width, iconSize, onOpenPicker}) {
    const {t} = useLocalization();
    const {clearSlot} = useActions();
    const {hero, heroName, slotName, accessibilityLabel} = useSlot(slot);

    return (
        <Touchable
            aria-label={hero ? t('panel.removeBan', {hero: heroName}) : accessibilityLabel}
            onPress={() => (hero ? clearSlot(slot) : onOpenPicker(slot))}
            style={[styles.cell, {width}]}>
            <View style={[layout.center, styles.frame, {width: iconSize, height: iconSize}]}>
                {hero ? <GameIcon kind="hero" iconKey={hero.iconKey} size={iconSize} /> : <Icon name="plus" />}
                {hero && (
                    <View style={[layout.center, styles.removeMark]}>
                        <Icon name="close" size={iconSizes.xs} color="text" />
                    </View>
                )}
            </View>
            <FittedName name={heroName ?? slotName} color={hero ? 'text' : 'muted'} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm},
    frame: {borderRadius: radius.button, backgroundColor: colors.faintChip},
    removeMark: {
        position: 'absolute',
        top: -4,
        right: -4,
        width: 18,
        height: 18,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
    },
});
