import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {HeroCell} from 'app/components/hero';
import {MatchupPoints} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, iconSizes, layout, sizes, spacing} from 'app/theme';
import {SectionNote} from './SectionNote';

const COLUMN_COUNT = 6;

/** One row of `entries`, each `{heroId, points}`, which expands in place to show all of them. */
export function RelatedHeroes({title, caption, entries, onOpenHero}) {
    const {t, formatPoints} = useLocalization();
    const {heroesById} = useCatalog();
    const [isExpanded, setIsExpanded] = useState(false);
    const visibleEntries = isExpanded ? entries : entries.slice(0, COLUMN_COUNT);
    const expandLabel = t('hero.showAll', {heroCount: entries.length});

    return (
        <View role="group" aria-label={title}>
            <View style={styles.header}>
                <View style={[layout.wrap, styles.titles]}>
                    <Text role="heading" variant="heading" style={styles.title}>
                        {title}
                    </Text>
                    {caption && <View style={styles.caption}>{caption}</View>}
                </View>
                {entries.length > COLUMN_COUNT && (
                    <Touchable
                        aria-label={`${title}, ${expandLabel}`}
                        aria-expanded={isExpanded}
                        onPress={() => setIsExpanded(!isExpanded)}
                        style={[layout.spreadRow, styles.expandButton]}>
                        <Text variant="label" color="secondary">
                            {expandLabel}
                        </Text>
                        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={iconSizes.md} />
                    </Touchable>
                )}
            </View>
            <View style={[layout.wrap, styles.grid]}>
                {visibleEntries.map(({heroId, points}) => (
                    <HeroCell
                        key={heroId}
                        hero={heroesById.get(heroId)}
                        iconSize={gameIconSizes.card}
                        detailLabel={points === null ? undefined : formatPoints(points)}
                        onSelect={onOpenHero}
                        style={styles.cell}>
                        <MatchupPoints points={points} style={styles.points} />
                    </HeroCell>
                ))}
            </View>
            {entries.length === 0 && <SectionNote text={t('hero.noRelations')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
    },
    titles: {flex: 1, columnGap: spacing.sm},
    title: {paddingVertical: spacing.md},
    // With less width than this beside the title, the caption moves under it.
    caption: {flexGrow: 1, flexBasis: 112},
    expandButton: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
    grid: {rowGap: spacing.sm, paddingHorizontal: spacing.sm},
    // A sixth, rounded down so that six cells never wrap.
    cell: {width: '16.6%'},
    points: {marginTop: -spacing.xs},
});
