import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {BlessingChip, FallbackNotice, PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {colors, layout, radius, spacing} from 'app/theme';
import {BuildCardItem} from './BuildCardItem';
import {BuildCardLoadout} from './BuildCardLoadout';

const ITEMS_PER_COLUMN = 3;

export function BuildCard({build, onPress}) {
    const {t, getName, getHeroName} = useLocalization();
    const itemRows = build.items.map((item, itemIndex) => (
        <BuildCardItem key={item.itemId} item={item} position={itemIndex + 1} />
    ));

    return (
        <Touchable onPress={onPress} style={styles.card}>
            <View style={layout.tightRow}>
                <View style={[layout.spreadRow, layout.fill, styles.title]}>
                    <Text variant="heading">{t('build.ofHero', {hero: getHeroName(build.heroId)})}</Text>
                    {build.isPrepared && <PreparedNote variant="caption" />}
                </View>
                <Icon name="chevron-right" style={styles.chevron} />
            </View>
            <FallbackNotice build={build} />
            <View style={styles.columns}>
                <View style={styles.column}>{itemRows.slice(0, ITEMS_PER_COLUMN)}</View>
                <View style={styles.column}>{itemRows.slice(ITEMS_PER_COLUMN)}</View>
            </View>
            {build.items.map((item) => (
                <BlessingChip key={item.itemId} item={item} />
            ))}
            {build.alsoConsider.length > 0 && (
                <View style={[layout.wrap, styles.alsoConsider]}>
                    <Text variant="caption" color="muted">
                        {t('build.alsoConsider')}
                    </Text>
                    <Text variant="caption" color="secondary" style={layout.shrink}>
                        {build.alsoConsider.map(({itemId}) => getName('item', itemId)).join(', ')}
                    </Text>
                </View>
            )}
            <BuildCardLoadout build={build} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    title: {flexWrap: 'wrap', columnGap: spacing.sm},
    chevron: {marginRight: -spacing.sm},
    columns: {flexDirection: 'row', gap: spacing.sm},
    column: {flex: 1, gap: spacing.xxs},
    alsoConsider: {columnGap: spacing.sm},
});
