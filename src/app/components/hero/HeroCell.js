import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon, Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, layout, radius, SLOT_GROUP_ICONS, spacing} from 'app/theme';

/** A hero's icon above its name. With a `usedGroup`, the cell is greyed out, labelled and disabled. */
export const HeroCell = memo(function HeroCell({hero, usedGroup, iconSize = 56, onSelect, style}) {
    const {t, getPackText} = useLocalization();
    const name = getPackText(hero.names);
    const usedLabel = usedGroup && t(`slot.usedAs.${usedGroup}`);

    return (
        <Touchable
            aria-label={usedGroup ? `${name}, ${usedLabel}` : name}
            disabled={Boolean(usedGroup)}
            isDimmed={false}
            onPress={() => onSelect(hero.id)}
            style={[styles.cell, style]}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={iconSize} />
            <FittedName name={name} color={usedGroup ? 'muted' : 'text'} />
            {usedGroup && (
                <View style={[layout.center, styles.usedCover, {width: iconSize, height: iconSize}]}>
                    <Icon name={SLOT_GROUP_ICONS[usedGroup]} size={iconSizes.md} />
                    <Text variant="micro" color="secondary">
                        {usedLabel}
                    </Text>
                </View>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    cell: {alignItems: 'center', gap: spacing.xxs},
    usedCover: {
        position: 'absolute',
        top: 0,
        borderRadius: radius.button,
        backgroundColor: addAlpha(colors.raised, 0.93),
    },
});
