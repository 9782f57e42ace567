import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, layout, radius, SLOT_GROUP_ICONS} from 'app/theme';
import {FittedName} from '../FittedName';
import {GameIcon} from '../GameIcon';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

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
                    <Icon name={SLOT_GROUP_ICONS[usedGroup]} size={16} />
                    <Text variant="micro" color="secondary">
                        {usedLabel}
                    </Text>
                </View>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    cell: {alignItems: 'center', gap: 2},
    usedCover: {
        position: 'absolute',
        top: 0,
        borderRadius: radius.button,
        backgroundColor: addAlpha(colors.raised, 0.93),
    },
});
