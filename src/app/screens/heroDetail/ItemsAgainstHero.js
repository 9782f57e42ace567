import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, SectionHeader, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, iconSizes, layout, sizes, spacing} from 'app/theme';
import {listItemsAgainstHero} from 'core/build';
import {SectionNote} from './SectionNote';

export function ItemsAgainstHero({heroId, onOpenItem}) {
    const {t, getName, getHeroName, getPackText} = useLocalization();
    const catalog = useCatalog();
    const items = listItemsAgainstHero({catalog, heroId});
    const title = t('hero.itemsAgainst', {hero: getHeroName(heroId)});

    return (
        <View role="group" aria-label={title} style={styles.section}>
            <SectionHeader title={title} />
            {items.map((item) => (
                <Touchable key={item.itemId} onPress={() => onOpenItem(item)} style={[layout.tightRow, styles.row]}>
                    <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.small} />
                    <View style={styles.lines}>
                        <Text variant="label">{getName('item', item.itemId)}</Text>
                        <Text variant="caption" color="secondary">
                            {getPackText(item.reason)}
                        </Text>
                    </View>
                    <Text variant="caption" color="muted">
                        {t(`build.categories.${catalog.itemsById.get(item.itemId).category}`)}
                    </Text>
                    <Icon name="chevron-right" size={iconSizes.md} color="muted" />
                </Touchable>
            ))}
            {items.length === 0 && <SectionNote text={t('hero.noItems')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {marginTop: spacing.sm, paddingBottom: spacing.xs, backgroundColor: colors.surface},
    row: {minHeight: sizes.bar, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.xxs},
    lines: {flex: 1, marginLeft: spacing.xs},
});
