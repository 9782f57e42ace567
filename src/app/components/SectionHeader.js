import {StyleSheet, View} from 'react-native';
import {layout, spacing} from 'app/theme';
import {Text} from './Text';

export function SectionHeader({title, note}) {
    return (
        <View style={[layout.spreadRow, styles.header]}>
            <Text role="heading" variant="heading">
                {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} style={layout.shrink}>
                {note}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: 5},
});
