import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLaneConflict} from 'app/hooks/useLaneConflict';
import {Entrance} from 'app/screenComponents';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

/** Names the lanes in conflict. A tap applies the fix, or calls `onEditLane(slotIndex)` when there is none. */
export function ConflictBanner({onEditLane}) {
    const conflict = useLaneConflict();
    if (conflict === null) {
        return null;
    }
    const {title, fixLabel, applyFix, hint, slotIndex} = conflict;

    return (
        <Entrance animation="shake">
            <Touchable
                aria-live="polite"
                onPress={fixLabel ? applyFix : () => onEditLane(slotIndex)}
                style={[layout.spreadRow, styles.banner]}>
                <View style={[layout.tightRow, layout.shrink]}>
                    <Icon name="alert" size={iconSizes.lg} color="text" />
                    <Text variant="heading" style={layout.shrink}>
                        {title}
                    </Text>
                </View>
                {fixLabel ? (
                    <Text variant="label" color="background" style={styles.fix}>
                        {fixLabel}
                    </Text>
                ) : (
                    <Text variant="caption" style={styles.hint}>
                        {hint}
                    </Text>
                )}
            </Touchable>
        </Entrance>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexWrap: 'wrap',
        alignContent: 'center',
        gap: spacing.xxs,
        minHeight: 36,
        padding: spacing.xs,
        paddingLeft: spacing.sm,
        borderRadius: radius.slot,
        backgroundColor: colors.conflict,
    },
    fix: {
        flexShrink: 1,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radius.chip,
        backgroundColor: colors.text,
    },
    hint: {flexShrink: 1, paddingRight: spacing.xs},
});
