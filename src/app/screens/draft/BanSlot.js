import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, Text} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {SlotButton} from './SlotButton';

const SLOT_HEIGHT = 24;

export function BanSlot({slotIndex, onOpenPicker}) {
    const slot = {slotGroup: 'bans', slotIndex};
    const {hero, heroName, accessibilityLabel} = useSlot(slot);

    return (
        <SlotButton
            slot={slot}
            aria-label={accessibilityLabel}
            onPress={() => onOpenPicker(slot)}
            style={styles.target}>
            <View style={[layout.center, styles.slot]}>
                {hero ? (
                    <>
                        <View style={[layout.center, styles.iconFrame]}>
                            <GameIcon kind="hero" iconKey={hero.iconKey} size={SLOT_HEIGHT + 4} />
                        </View>
                        <Text
                            variant="micro"
                            color="secondary"
                            numberOfLines={2}
                            maxFontScale={1}
                            style={[styles.name, heroName.includes(' ') && styles.wrappingName]}>
                            {heroName}
                        </Text>
                    </>
                ) : (
                    <Icon name="plus" size={iconSizes.sm} color="muted" />
                )}
            </View>
        </SlotButton>
    );
}

const styles = StyleSheet.create({
    target: {flex: 1, paddingVertical: spacing.xs},
    slot: {
        flexDirection: 'row',
        height: SLOT_HEIGHT,
        overflow: 'hidden',
        borderRadius: radius.chip,
        backgroundColor: colors.faintChip,
    },
    // The icon gives up width to a long one-word name.
    iconFrame: {flexShrink: 1, width: 21, height: SLOT_HEIGHT, overflow: 'hidden', opacity: 0.7},
    name: {flexGrow: 1, flexShrink: 0, paddingHorizontal: spacing.xxs, lineHeight: 12, textAlign: 'center'},
    wrappingName: {flexBasis: 43},
});
