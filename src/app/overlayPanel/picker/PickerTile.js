import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, iconSizes, layout, radius, SLOT_GROUP_ICONS, spacing, typography} from 'app/theme';
import {HeroTile} from '../HeroTile';

const TILE_PADDING = spacing.xxs / 2;

/** `slotGroup` is the group that already holds the hero, if any. That tile is greyed out and disabled. */
export const PickerTile = memo(function PickerTile({hero, slotGroup, isMyHero, onSelectHero, style}) {
    const {t, getPackText} = useLocalization();
    const heroName = getPackText(hero.names);

    return (
        <Touchable
            aria-label={slotGroup ? `${heroName}, ${t(`slot.groupLabels.${slotGroup}`)}` : heroName}
            disabled={slotGroup !== undefined}
            isDimmed={false}
            onPress={() => onSelectHero(hero.id)}
            style={[styles.tile, slotGroup && styles.entered, style]}>
            <HeroTile hero={hero} isMyHero={isMyHero} />
            {slotGroup && (
                <View style={[layout.center, styles.iconCover]}>
                    <Icon name={SLOT_GROUP_ICONS[slotGroup]} size={iconSizes.md} color="text" />
                </View>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    tile: {padding: TILE_PADDING},
    entered: {opacity: 0.65},
    iconCover: {
        position: 'absolute',
        top: TILE_PADDING,
        left: TILE_PADDING,
        right: TILE_PADDING,
        bottom: TILE_PADDING + typography.caption.lineHeight,
        borderTopLeftRadius: radius.slot,
        borderTopRightRadius: radius.slot,
        backgroundColor: addAlpha(colors.divider, 0.8),
    },
});
