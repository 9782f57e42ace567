import {StyleSheet} from 'react-native';
import {GameIcon, Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, iconSizes, layout, radius, spacing} from 'app/theme';

/** The longest emblem name fills a tile of a 320 dp screen at this scale. */
const MAX_NAME_FONT_SCALE = 1.15;

export function EmblemTile({emblem, isSuggested, isSelected, onPress}) {
    const {getPackText} = useLocalization();

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[layout.center, styles.tile, isSelected && styles.selected]}>
            <GameIcon kind="emblem" iconKey={emblem.id} size={gameIconSizes.card} />
            <Text variant="label" color={isSelected ? 'accent' : 'text'} maxFontScale={MAX_NAME_FONT_SCALE}>
                {getPackText(emblem.names)}
            </Text>
            {isSuggested && <Icon name="thumb-up" size={iconSizes.sm} color="positive" style={styles.suggestedMark} />}
            {isSelected && <Icon name="check-circle" size={iconSizes.md} color="accent" style={styles.selectedMark} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        minHeight: 74,
        gap: spacing.xxs,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: radius.button,
        backgroundColor: colors.surface,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.raised},
    suggestedMark: {position: 'absolute', top: spacing.xs, left: spacing.xs},
    selectedMark: {position: 'absolute', top: spacing.xxs, right: spacing.xxs},
});
