import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CornerMark, FittedName, GameIcon, Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, gameIconSizes, iconSizes, layout, radius, SLOT_GROUP_ICONS, spacing} from 'app/theme';

/**
 * A hero's icon above its name.
 *
 * @param {object} props
 * @param {import('core/draft').SlotGroup} [props.slotGroup] The group that holds the hero. Disables the cell.
 * @param {'star' | 'bookmark'} [props.mark] Marks one of my heroes; a bookmark means only through a Preparation.
 * @param {boolean} [props.isSelected] Makes the cell a checkbox, with a ring while true.
 * @param {string} [props.detailLabel] What TalkBack reads for `children`, the line under the name.
 */
export const HeroCell = memo(function HeroCell({
    hero,
    slotGroup,
    mark,
    isSelected,
    iconSize = gameIconSizes.cell,
    detailLabel,
    onSelect,
    style,
    children,
}) {
    const {t, getPackText} = useLocalization();
    const name = getPackText(hero.names);
    const groupLabel = slotGroup && t(`slot.groupLabels.${slotGroup}`);
    const markLabel = mark && !isSelected && t(`picker.marks.${mark}`);
    const freeNameColor = mark ? 'accent' : 'text';
    const iconOverlayStyle = [styles.iconOverlay, {width: iconSize, height: iconSize}];

    return (
        <Touchable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={[name, groupLabel ?? markLabel, detailLabel].filter(Boolean).join(', ')}
            disabled={Boolean(slotGroup)}
            isDimmed={false}
            onPress={() => onSelect(hero.id)}
            style={[styles.cell, style]}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={iconSize} />
            <FittedName name={name} color={slotGroup ? 'muted' : freeNameColor} />
            {children}
            {slotGroup && (
                <View style={[iconOverlayStyle, layout.center, styles.groupCover]}>
                    <Icon name={SLOT_GROUP_ICONS[slotGroup]} size={iconSizes.md} />
                    <Text variant="micro" color="secondary">
                        {groupLabel}
                    </Text>
                </View>
            )}
            {!slotGroup && mark && (
                <View style={iconOverlayStyle}>
                    {isSelected && <View style={styles.ring} />}
                    <CornerMark icon={mark} isOutlined={mark === 'bookmark'} size={iconSizes.lg} />
                </View>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    cell: {alignItems: 'center', gap: spacing.xxs},
    iconOverlay: {position: 'absolute', top: 0},
    groupCover: {borderRadius: radius.button, backgroundColor: addAlpha(colors.raised, 0.93)},
    ring: {flex: 1, margin: -spacing.xxs, borderWidth: 2, borderColor: colors.accent, borderRadius: radius.panel},
});
