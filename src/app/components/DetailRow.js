import {StyleSheet, View} from 'react-native';
import {colors, iconSizes, layout, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A title and description between an `icon` (or `leading` element) and trailing `children`. `onPress` makes it a control. */
export function DetailRow({
    icon,
    iconColor,
    leading,
    title,
    titleNote,
    description,
    hasDivider = false,
    style,
    children,
    ...controlProps
}) {
    const Container = controlProps.onPress ? Touchable : View;

    return (
        <Container style={[styles.row, hasDivider && styles.divider, style]} {...controlProps}>
            {icon && <Icon name={icon} size={iconSizes.xl} color={iconColor} />}
            {leading}
            <View style={layout.fill}>
                <View style={styles.titleRow}>
                    <Text variant="name" style={layout.shrink}>
                        {title}
                    </Text>
                    {titleNote}
                </View>
                {description && (
                    <Text variant="detail" color="secondary">
                        {description}
                    </Text>
                )}
            </View>
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54, paddingVertical: spacing.xs},
    titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
    divider: {minHeight: 64, borderBottomWidth: 1, borderBottomColor: colors.divider},
});
