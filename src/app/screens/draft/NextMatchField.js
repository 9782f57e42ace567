import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {layout, spacing} from 'app/theme';

export function NextMatchField({label, hint, children}) {
    return (
        <View style={styles.field}>
            <View style={layout.spreadRow}>
                <Text role="heading" variant="overline" color="secondary">
                    {label}
                </Text>
                {hint && (
                    <Text variant="caption" color="muted">
                        {hint}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: spacing.xs},
});
