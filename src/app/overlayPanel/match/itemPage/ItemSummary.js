import {StyleSheet, View} from 'react-native';
import {GameIcon, IconLabel, Text} from 'app/components';
import {BlessingChip, BuildItemBadge, ReplacedItemNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';
import {usePanelLayout} from '../../usePanelLayout';

/** What identifies an item in the game's shop, and why the build has it. `price` is undefined without a recipe. */
export function ItemSummary({item, price}) {
    const {t, getName, getPackText, formatInteger} = useLocalization();
    const {category} = useCatalog().itemsById.get(item.itemId);
    const {width, isLandscape, isSmall} = usePanelLayout();
    const iconSize = isSmall ? gameIconSizes.card : gameIconSizes.cell;
    const contentWidth = width - 2 * spacing.sm;

    return (
        <View
            style={[
                styles.summary,
                isLandscape && isSmall && styles.smallSummary,
                !isLandscape && styles.portraitSummary,
            ]}>
            <View style={isLandscape ? layout.row : styles.portraitTitle}>
                <GameIcon kind="item" iconKey={item.itemId} size={iconSize} />
                <View style={layout.shrink}>
                    <FittedText
                        role="heading"
                        texts={[getName('item', item.itemId)]}
                        variants={['title', 'heading']}
                        width={isLandscape ? contentWidth - iconSize - spacing.sm : contentWidth}
                    />
                    <View style={[layout.wrap, styles.notes]}>
                        {price !== undefined && (
                            <View accessible aria-label={`${formatInteger(price)} ${t('build.recipe.gold')}`}>
                                <IconLabel
                                    icon="circle-multiple"
                                    variant="figure"
                                    color="accent"
                                    label={formatInteger(price)}
                                />
                            </View>
                        )}
                        <Text variant="caption" color="secondary">
                            {t('match.item.shop', {category: t(`build.categories.${category}`)})}
                        </Text>
                    </View>
                </View>
            </View>
            <Text variant={isSmall ? 'detail' : 'body'} color="secondary">
                {getPackText(item.reason)}
            </Text>
            <View style={[layout.wrap, styles.notes]}>
                <BuildItemBadge item={item} />
                {item.replacedItemId && <ReplacedItemNote itemId={item.replacedItemId} />}
                <BlessingChip item={item} style={layout.shrink} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.sm},
    smallSummary: {paddingVertical: spacing.xs},
    portraitSummary: {gap: spacing.sm},
    portraitTitle: {gap: spacing.xs},
    notes: {alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xxs},
});
