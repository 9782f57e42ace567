import {StyleSheet} from 'react-native';
import {FittedName, Icon, Text, Touchable} from 'app/components';
import {colors, layout, radius, sizes, spacing} from 'app/theme';

/** One radio button of a row of lanes, with an optional `note` under its title. */
export function LaneTile({icon, title, note, noteColor, isSelected, onPress}) {
    return (
        <Touchable
            role="radio"
            aria-label={note ? `${title}, ${note}` : title}
            aria-checked={isSelected}
            onPress={onPress}
            style={[layout.center, styles.tile, isSelected && styles.selected]}>
            <Icon name={isSelected ? 'check-circle' : icon} color={isSelected ? 'onAccent' : 'ally'} />
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} maxFontScale={1.1}>
                {title}
            </Text>
            {note && <FittedName name={note} color={isSelected ? 'onAccent' : noteColor} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexBasis: sizes.touchTarget,
        paddingVertical: spacing.sm,
        overflow: 'hidden',
        borderRadius: radius.slot,
        backgroundColor: colors.raised,
    },
    selected: {backgroundColor: colors.accent},
});
