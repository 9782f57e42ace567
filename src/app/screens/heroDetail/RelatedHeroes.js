import {StyleSheet, View} from 'react-native';
import {SectionHeader, Text} from 'app/components';
import {HeroCell} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';

export function RelatedHeroes({title, heroIds, onOpenHero}) {
    const {t} = useLocalization();
    const {heroesById} = useCatalog();

    return (
        <View role="group" aria-label={title}>
            <SectionHeader title={title} />
            <View style={[layout.wrap, styles.grid]}>
                {heroIds.map((heroId) => (
                    <HeroCell
                        key={heroId}
                        hero={heroesById.get(heroId)}
                        iconSize={gameIconSizes.card}
                        onSelect={onOpenHero}
                        style={styles.cell}
                    />
                ))}
                {heroIds.length === 0 && (
                    <Text variant="detail" color="muted" style={styles.emptyNote}>
                        {t('hero.noRelations')}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {rowGap: spacing.xs, paddingHorizontal: spacing.sm},
    cell: {width: 56},
    emptyNote: {paddingHorizontal: spacing.xs},
});
