import {StyleSheet} from 'react-native';
import {addAlpha, colors, iconSizes, layout, radius, sizes, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VERTICAL_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;
const HIT_SLOP = {top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP, left: spacing.xxs, right: spacing.xxs};

/** A pill-shaped control, gold while `isActive`. `hasMenu` adds an arrow. Without a `label`, give an `aria-label`. */
export function Chip({icon, label, isActive = false, hasMenu = false, style, ...touchableProps}) {
    const color = isActive ? 'accent' : 'text';

    return (
        <Touchable
            aria-label={label}
            hitSlop={HIT_SLOP}
            style={[layout.tightRow, styles.chip, hasMenu && styles.withMenu, isActive && styles.active, style]}
            {...touchableProps}>
            {icon && <Icon name={icon} size={iconSizes.md} color={color} />}
            {label && (
                <Text variant="label" color={color} style={layout.shrink}>
                    {label}
                </Text>
            )}
            {hasMenu && <Icon name="menu-down" size={iconSizes.md} color={color} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.chip,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    withMenu: {paddingLeft: spacing.sm, paddingRight: spacing.xs},
    active: {borderColor: colors.accent, backgroundColor: addAlpha(colors.accent, 0.12)},
});
