import {StyleSheet, View} from 'react-native';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** A small label that wraps when it is long. `variant` names one of the styles below. */
export function Badge({icon, label, variant, style}) {
    const color = variant === 'accent' ? 'onAccent' : 'text';

    return (
        <View style={[layout.tightRow, styles.badge, styles[variant], style]}>
            <Icon name={icon} size={iconSizes.sm} color={color} />
            <Text variant="label" color={color} style={layout.shrink}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexShrink: 1,
        minHeight: 20,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs,
        borderRadius: radius.chip,
    },
    accent: {backgroundColor: colors.accent},
    conflict: {backgroundColor: colors.conflict},
    outline: {borderWidth: 1, borderColor: colors.outline},
    allies: {backgroundColor: colors.allyPlate},
    enemies: {backgroundColor: colors.enemyPlate},
    bans: {backgroundColor: colors.divider},
});
