import {StyleSheet, View} from 'react-native';
import {Button, GameIcon, IconLabel, Text} from 'app/components';
import {BlessingChip, BuildItemBadge, RecipeTable, ReplacedItemNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {getItemRecipe} from 'core/build';
import {Sheet} from './Sheet';

/** An item's shop category, price and components. `item` is a build's item, or only `{itemId, reason}`. */
export function ItemSheet({item, onClose}) {
    const {t, getName, getPackText, formatInteger} = useLocalization();
    const catalog = useCatalog();
    const {itemId, reason, replacedItemId} = item;
    const recipe = getItemRecipe({catalog, itemId});
    const category = t(`build.categories.${catalog.itemsById.get(itemId).category}`);

    return (
        <Sheet
            title={getName('item', itemId)}
            note={recipe ? t('build.recipe.shopCategory', {category}) : category}
            onClose={onClose}>
            <View style={[layout.row, styles.summary]}>
                <GameIcon kind="item" iconKey={itemId} size={gameIconSizes.cell} />
                <View style={styles.lines}>
                    <View style={[layout.spreadRow, styles.priceLine]}>
                        {recipe && (
                            <View accessible style={layout.tightRow}>
                                <IconLabel
                                    icon="circle-multiple"
                                    iconColor="accent"
                                    iconSize={iconSizes.lg}
                                    label={formatInteger(recipe.price)}
                                    variant="title"
                                    color="text"
                                />
                                <Text variant="caption" color="secondary" style={styles.unit}>
                                    {t('build.recipe.gold')}
                                </Text>
                            </View>
                        )}
                        <BuildItemBadge item={item} />
                    </View>
                    <Text variant="detail" color="secondary">
                        {getPackText(reason)}
                    </Text>
                    {replacedItemId && <ReplacedItemNote itemId={replacedItemId} />}
                    <BlessingChip item={item} />
                </View>
            </View>
            {recipe && <RecipeTable recipe={recipe} />}
            <Button variant="secondary" label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    summary: {gap: spacing.md},
    lines: {flex: 1, gap: spacing.xxs},
    priceLine: {flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs},
    unit: {marginTop: spacing.sm},
});
