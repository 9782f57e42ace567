import {StyleSheet, View} from 'react-native';
import {layout, spacing} from 'app/theme';
import {Text} from './Text';

/** A centred message, with the actions that lead out of it as `children`. */
export function EmptyState({illustration, title, description, style, children}) {
    return (
        <View style={[layout.center, styles.container, style]}>
            {illustration}
            <Text role="heading" variant="title" style={[layout.centerText, styles.title]}>
                {title}
            </Text>
            <Text color="secondary" style={layout.centerText}>
                {description}
            </Text>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, gap: spacing.xs, padding: spacing.xl},
    title: {maxWidth: '100%'},
    actions: {minWidth: '66%', maxWidth: '100%', marginTop: spacing.md},
});
