import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {addAlpha, colors, iconSizes, layout, radius, SLOT_GROUP_ICONS, spacing, typography} from 'app/theme';
import {SLOT_GROUPS} from 'core/draft';
import {HeroTile} from '../HeroTile';

const TILE_PADDING = spacing.xxs / 2;

/** A hero that is already picked or banned is greyed out, marked with its group and disabled. */
export function PickerTile({heroId, isMyHero, onSelectHero, style}) {
    const {t, getHeroName} = useLocalization();
    const slotGroup = useAppState(({draft}) => SLOT_GROUPS.find((group) => draft[group].includes(heroId)));
    const heroName = getHeroName(heroId);

    return (
        <Touchable
            aria-label={slotGroup ? `${heroName}, ${t(`slot.usedAs.${slotGroup}`)}` : heroName}
            disabled={slotGroup !== undefined}
            isDimmed={false}
            onPress={() => onSelectHero(heroId)}
            style={[styles.tile, slotGroup && styles.entered, style]}>
            <HeroTile heroId={heroId} isMyHero={isMyHero} />
            {slotGroup && (
                <View style={[layout.center, styles.iconCover]}>
                    <Icon name={SLOT_GROUP_ICONS[slotGroup]} size={iconSizes.md} color="text" />
                </View>
            )}
        </Touchable>
    );
}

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
