import {StyleSheet, View} from 'react-native';
import {layout, spacing} from 'app/theme';
import {Text} from './Text';

/** A heading with an optional `note` and a trailing control. What does not fit beside it moves to a second line. */
export function SectionHeader({title, note, style, children}) {
    return (
        <View style={[layout.spreadRow, styles.header, style]}>
            <Text role="heading" variant="heading" style={layout.shrink}>
                {title}
            </Text>
            {note && (
                <Text variant="caption" color="muted" style={layout.shrink}>
                    {note}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
    },
});
