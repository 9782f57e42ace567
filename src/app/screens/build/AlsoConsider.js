import {StyleSheet, View} from 'react-native';
import {Badge, GameIcon, SectionHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';

export function AlsoConsider({items}) {
    const {t, getName, getPackText, joinHeroNames} = useLocalization();

    return (
        <View style={styles.section}>
            <SectionHeader title={t('build.alsoConsider')} note={t('build.alsoConsiderNote')} />
            {items.map(({itemId, reason, counteredEnemyIds}) => (
                <View key={itemId} accessible style={[layout.row, styles.row]}>
                    <GameIcon kind="item" iconKey={itemId} size={gameIconSizes.small} />
                    <View style={layout.fill}>
                        <View style={[layout.spreadRow, styles.titleLine]}>
                            <Text variant="label">{getName('item', itemId)}</Text>
                            <Badge
                                variant="outline"
                                icon="lightning-bolt-outline"
                                label={t('build.against', {heroes: joinHeroNames(counteredEnemyIds)})}
                            />
                        </View>
                        <Text variant="caption" color="secondary">
                            {getPackText(reason)}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {flexGrow: 1, marginTop: spacing.xs, paddingBottom: spacing.xs, backgroundColor: colors.surface},
    row: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
    titleLine: {gap: spacing.sm},
});
