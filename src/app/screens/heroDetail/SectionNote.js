import {StyleSheet} from 'react-native';
import {Text} from 'app/components';
import {spacing} from 'app/theme';

/** The text that replaces a section's empty list. */
export function SectionNote({text}) {
    return (
        <Text variant="detail" color="muted" style={styles.note}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create({
    note: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
