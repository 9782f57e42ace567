import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useDraftContext} from 'app/store';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {findLaneFix} from 'core/draft';

/** Names the lanes of `conflicts`. A tap applies the fix, or calls `onEditLane(slotIndex)` when there is none. */
export function ConflictBanner({conflicts, onEditLane, style}) {
    const {t, getHeroName, joinWords} = useLocalization();
    const {applyLaneFix} = useActions();
    const {catalog, draft} = useDraftContext();
    const moves = findLaneFix({catalog, draft});
    const {slotIndexes} = conflicts[0];
    const getAllyName = (slotIndex) => getHeroName(draft.allies[slotIndex]);
    const laneNames = conflicts.map(({lane}) => t(`lanes.${lane}`)).join(', ');

    return (
        <Touchable
            aria-live="polite"
            onPress={moves.length > 0 ? applyLaneFix : () => onEditLane(slotIndexes.at(-1))}
            style={[layout.spreadRow, styles.banner, style]}>
            <View style={[layout.tightRow, layout.shrink]}>
                <Icon name="alert" size={iconSizes.lg} color="text" />
                <Text variant="heading" style={layout.shrink}>
                    {t('conflict.title', {count: conflicts.length, lanes: laneNames})}
                </Text>
            </View>
            {moves.length > 0 ? (
                <Text variant="label" color="background" style={styles.fix}>
                    {moves.length === 1
                        ? t('conflict.move', {hero: getAllyName(moves[0].slotIndex), lane: t(`lanes.${moves[0].lane}`)})
                        : t('conflict.fixAll')}
                </Text>
            ) : (
                <Text variant="caption" style={styles.hint}>
                    {t('conflict.hint', {heroes: joinWords(slotIndexes.map(getAllyName), 'or')})}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexWrap: 'wrap',
        alignContent: 'center',
        gap: spacing.xxs,
        padding: spacing.xs,
        paddingLeft: spacing.sm,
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
