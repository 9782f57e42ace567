import {StyleSheet} from 'react-native';
import {colors, iconSizes, radius, spacing} from 'app/theme';
import {DetailRow} from './DetailRow';
import {Icon} from './Icon';

/** A DetailRow that acts as a radio button. */
export function OptionRow({isSelected, ...rowProps}) {
    return (
        <DetailRow
            role="radio"
            aria-checked={isSelected}
            iconColor={isSelected ? 'accent' : 'secondary'}
            style={[styles.row, isSelected && styles.selected]}
            {...rowProps}>
            <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={iconSizes.xl}
                color={isSelected ? 'accent' : 'outline'}
            />
        </DetailRow>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        marginHorizontal: -spacing.sm,
        paddingHorizontal: spacing.sm,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: radius.button,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.raised},
});
