import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {colors, spacing} from 'app/theme';

export function Statement({title, description}) {
    return (
        <View style={styles.statement}>
            <Text role="heading" variant="heading" color="accent">
                {title}
            </Text>
            <Text color="secondary">{description}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    statement: {gap: spacing.xs, padding: spacing.lg, backgroundColor: colors.surface},
});
