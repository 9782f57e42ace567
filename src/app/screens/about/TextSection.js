import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'app/components';
import {colors, layout, spacing} from 'app/theme';

export function TextSection({icon, title, description}) {
    return (
        <View style={styles.section}>
            <View style={layout.row}>
                <Icon name={icon} color="accent" />
                <Text role="heading" variant="name" style={layout.shrink}>
                    {title}
                </Text>
            </View>
            <Text color="secondary">{description}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    section: {
        gap: spacing.sm,
        marginHorizontal: spacing.lg,
        paddingVertical: spacing.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
});
