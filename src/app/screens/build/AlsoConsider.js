import {StyleSheet, View} from 'react-native';
import {Badge, GameIcon, SectionHeader, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, sizes, spacing} from 'app/theme';

export function AlsoConsider({items, onOpenItem}) {
    const {t, getName, getPackText, joinHeroNames} = useLocalization();

    return (
        <View style={styles.section}>
            <SectionHeader title={t('build.alsoConsider')} note={t('build.alsoConsiderNote')} />
            {items.map((item) => (
                <Touchable key={item.itemId} onPress={() => onOpenItem(item)} style={[layout.row, styles.row]}>
                    <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.small} />
                    <View style={layout.fill}>
                        <View style={[layout.spreadRow, styles.titleLine]}>
                            <Text variant="label">{getName('item', item.itemId)}</Text>
                            <Badge
                                variant="outline"
                                icon="lightning-bolt"
                                label={t('build.against', {heroes: joinHeroNames(item.counteredEnemyIds)})}
                            />
                        </View>
                        <Text variant="caption" color="secondary">
                            {getPackText(item.reason)}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {flexGrow: 1, marginTop: spacing.xs, paddingBottom: spacing.xs, backgroundColor: colors.surface},
    row: {minHeight: sizes.touchTarget, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs},
    titleLine: {flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs},
});
