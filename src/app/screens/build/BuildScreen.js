import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState, ScreenHeader, SectionHeader} from 'app/components';
import {FallbackNotice, Loadout} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {BuildItemList, HeroBanner, ItemSheet, Screen} from 'app/screenComponents';
import {useCatalog, useMyBuild, useMySlot, useUsablePreparations} from 'app/store';
import {spacing} from 'app/theme';
import {findBuildItem} from 'core/build';
import {findPreparation} from 'core/preparation';
import {AlsoConsider} from './AlsoConsider';
import {BuildHeader} from './BuildHeader';
import {BuildLaneChip} from './BuildLaneChip';

export function BuildScreen({onBack, onOpenPicker, onAddPreparation, onEditPreparation}) {
    const {t} = useLocalization();
    const {heroesById} = useCatalog();
    const build = useMyBuild();
    const preparations = useUsablePreparations();
    const mySlot = useMySlot();
    const [openItemId, setOpenItemId] = useState(null);
    const changeHero = () => onOpenPicker(mySlot);

    // The panel or a new pack can empty the slot while this screen is open.
    if (build === null) {
        return (
            <Screen>
                <ScreenHeader title={t('build.title')} onBack={onBack} />
                <EmptyState title={t('build.chooseHero')}>
                    <Button label={t('picker.title')} onPress={changeHero} />
                </EmptyState>
            </Screen>
        );
    }
    const changedItemCount = build.items.filter((item) => item.replacedItemId !== null).length;
    const sheetItem = findBuildItem(build, openItemId);
    const openItem = (item) => setOpenItemId(item.itemId);
    const preparation = findPreparation(preparations, build);
    const header = (
        <BuildHeader
            isPrepared={build.isPrepared}
            onBack={onBack}
            onPrepare={() =>
                preparation
                    ? onEditPreparation(preparation)
                    : onAddPreparation({heroId: build.heroId, lane: build.lane})
            }
            onChangeHero={changeHero}
        />
    );

    return (
        <Screen>
            <HeroBanner isCompact hero={heroesById.get(build.heroId)} header={header}>
                <BuildLaneChip lane={build.lane} slotIndex={mySlot.slotIndex} />
            </HeroBanner>
            <ScrollView contentContainerStyle={styles.content}>
                <Loadout build={build} />
                <FallbackNotice build={build} style={styles.notice} />
                <SectionHeader
                    title={t('build.buyOrder')}
                    note={changedItemCount > 0 ? t('build.changed', {count: changedItemCount}) : t('build.standard')}
                />
                <BuildItemList build={build} onOpenItem={openItem} />
                {build.alsoConsider.length > 0 && <AlsoConsider items={build.alsoConsider} onOpenItem={openItem} />}
            </ScrollView>
            {sheetItem && <ItemSheet item={sheetItem} onClose={() => setOpenItemId(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    notice: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
