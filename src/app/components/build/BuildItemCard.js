import {StyleSheet, View} from 'react-native';
import {GameIcon, IconLabel, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, radius, spacing} from 'app/theme';
import {BlessingChip} from './BlessingChip';
import {BuildItemBadge} from './BuildItemBadge';

export function BuildItemCard({build, itemIndex}) {
    const {t, getName, getPackText} = useLocalization();
    const item = build.items[itemIndex];

    return (
        <View
            accessible
            role="listitem"
            style={[layout.row, styles.card, item.counteredEnemyIds.length > 0 && styles.counterCard]}>
            <Text variant="heading" color="muted" maxFontScale={1} style={styles.position}>
                {itemIndex + 1}
            </Text>
            <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.card} />
            <View style={styles.lines}>
                <View style={[layout.spreadRow, styles.titleLine]}>
                    <Text variant="name">{getName('item', item.itemId)}</Text>
                    <BuildItemBadge item={item} itemIndex={itemIndex} />
                </View>
                <Text variant="detail" color="secondary">
                    {getPackText(item.reason)}
                </Text>
                {item.replacedItemId !== null && (
                    <View style={layout.tightRow}>
                        <IconLabel icon="swap-horizontal" label={t('build.replaces')} color="muted" />
                        <GameIcon kind="item" iconKey={item.replacedItemId} size={gameIconSizes.inline} />
                        <Text variant="caption" color="secondary">
                            {getName('item', item.replacedItemId)}
                        </Text>
                    </View>
                )}
                <BlessingChip build={build} item={item} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {minHeight: 54, marginHorizontal: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
    counterCard: {
        marginVertical: spacing.xxs,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    position: {width: 12},
    lines: {flex: 1, gap: spacing.xxs},
    titleLine: {flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs},
});
