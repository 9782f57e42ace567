import {StyleSheet, View} from 'react-native';
import {GameIcon, IconLabel, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, radius, spacing} from 'app/theme';
import {BlessingChip} from './BlessingChip';
import {BuildItemBadge} from './BuildItemBadge';
import {BuyPosition} from './BuyPosition';
import {ReplacedItemNote} from './ReplacedItemNote';

export function BuildItemCard({item, position, onPress}) {
    const {t, getName, getPackText} = useLocalization();
    const isReplacement = item.replacedItemId !== null;

    return (
        <Touchable onPress={onPress} style={[layout.row, styles.card, isReplacement && styles.replacementCard]}>
            <BuyPosition position={position} isMovedEarlier={item.isMovedEarlier} />
            <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.card} />
            <View style={styles.lines}>
                <View style={[layout.spreadRow, styles.wrappingLine]}>
                    <Text variant="name" style={layout.shrink}>
                        {getName('item', item.itemId)}
                    </Text>
                    <BuildItemBadge item={item} />
                    {item.isCore && item.counteredEnemyIds.length === 0 && (
                        <IconLabel icon="lock" label={t('build.core')} variant="overline" />
                    )}
                </View>
                <Text variant="detail" color="secondary">
                    {getPackText(item.reason)}
                </Text>
                {(isReplacement || item.isMovedEarlier) && (
                    <View style={[layout.spreadRow, styles.wrappingLine]}>
                        {isReplacement && <ReplacedItemNote itemId={item.replacedItemId} />}
                        {item.isMovedEarlier && (
                            <Text variant="caption" color="accent">
                                {t('build.buyEarly')}
                            </Text>
                        )}
                    </View>
                )}
                <BlessingChip item={item} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {minHeight: 54, marginHorizontal: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
    replacementCard: {
        minHeight: 70,
        marginVertical: spacing.xxs,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    lines: {flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs},
    wrappingLine: {flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs},
});
