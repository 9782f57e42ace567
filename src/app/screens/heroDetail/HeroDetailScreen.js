import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, EmptyState, LaneLabel, ScreenHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {HeroBanner, Screen} from 'app/screenComponents';
import {useCatalog} from 'app/store';
import {layout, spacing} from 'app/theme';
import {LaneBuilds} from './LaneBuilds';
import {RateChart} from './RateChart';
import {RelatedHeroes} from './RelatedHeroes';

export function HeroDetailScreen({heroId, onBack, onOpenHero, onAddPreparation}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const [selectedLane, setSelectedLane] = useState(null);
    const hero = catalog.heroesById.get(heroId);
    const header = <ScreenHeader title={t('hero.title')} onBack={onBack} />;

    // A new pack can drop the hero while this screen is open.
    if (!hero) {
        return (
            <Screen>
                {header}
                <EmptyState title={t('hero.unavailable')} />
            </Screen>
        );
    }
    const {counters, synergies} = catalog.metaByHeroId.get(heroId);
    const lane = selectedLane ?? hero.lanes[0];

    return (
        <Screen>
            <HeroBanner hero={hero} header={header}>
                <View style={layout.row}>
                    {hero.lanes.map((heroLane) => (
                        <LaneLabel key={heroLane} lane={heroLane} color="text" />
                    ))}
                </View>
            </HeroBanner>
            <ScrollView>
                <RateChart heroId={heroId} />
                <RelatedHeroes title={t('hero.beats')} heroIds={counters} onOpenHero={onOpenHero} />
                <RelatedHeroes
                    title={t('hero.weakTo')}
                    heroIds={catalog.counterIdsByHeroId.get(heroId)}
                    onOpenHero={onOpenHero}
                />
                <RelatedHeroes title={t('hero.pairsWith')} heroIds={synergies} onOpenHero={onOpenHero} />
                <LaneBuilds hero={hero} lane={lane} onSelectLane={setSelectedLane} />
            </ScrollView>
            <Button
                label={t('preparation.addTitle')}
                icon="bookmark-plus"
                onPress={() => onAddPreparation(lane)}
                style={styles.addButton}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    addButton: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
