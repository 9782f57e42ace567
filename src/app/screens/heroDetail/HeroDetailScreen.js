import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, EmptyState, LaneLabel, ScreenHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {HeroBanner, ItemSheet, Screen} from 'app/screenComponents';
import {useCatalog} from 'app/store';
import {colors, layout, spacing} from 'app/theme';
import {HeroDurationSection} from './HeroDurationSection';
import {HeroPoolChip} from './HeroPoolChip';
import {HeroPreparations} from './HeroPreparations';
import {HeroRelations} from './HeroRelations';
import {ItemsAgainstHero} from './ItemsAgainstHero';
import {LaneBuilds} from './LaneBuilds';
import {RateChart} from './RateChart';

export function HeroDetailScreen({heroId, onBack, onOpenHero, onAddPreparation, onEditPreparation}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const [selectedLane, setSelectedLane] = useState(null);
    const [sheetItem, setSheetItem] = useState(null);
    const hero = catalog.heroesById.get(heroId);

    // A new pack can drop the hero, the selected lane or the sheet's item while this screen is open.
    if (!hero) {
        return (
            <Screen>
                <ScreenHeader title={t('hero.title')} onBack={onBack} />
                <EmptyState title={t('hero.unavailable')} />
            </Screen>
        );
    }
    const lane = hero.lanes.includes(selectedLane) ? selectedLane : hero.lanes[0];
    const isSheetOpen = sheetItem !== null && catalog.itemsById.has(sheetItem.itemId);
    const header = (
        <ScreenHeader title={t('hero.title')} onBack={onBack}>
            <HeroPoolChip heroId={heroId} />
        </ScreenHeader>
    );

    return (
        <Screen>
            <HeroBanner hero={hero} header={header}>
                <View style={[layout.wrap, styles.lanes]}>
                    {hero.lanes.map((heroLane) => (
                        <LaneLabel key={heroLane} lane={heroLane} color="text" />
                    ))}
                </View>
            </HeroBanner>
            <ScrollView>
                <RateChart heroId={heroId} />
                <HeroRelations heroId={heroId} onOpenHero={onOpenHero} />
                <ItemsAgainstHero heroId={heroId} onOpenItem={setSheetItem} />
                <HeroDurationSection heroId={heroId} />
                <LaneBuilds hero={hero} lane={lane} onSelectLane={setSelectedLane} onOpenItem={setSheetItem} />
                <HeroPreparations heroId={heroId} onEdit={onEditPreparation} />
            </ScrollView>
            <View style={styles.footer}>
                <Button label={t('preparation.addTitle')} icon="bookmark-plus" onPress={() => onAddPreparation(lane)} />
            </View>
            {isSheetOpen && <ItemSheet item={sheetItem} onClose={() => setSheetItem(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    lanes: {columnGap: spacing.md},
    footer: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
