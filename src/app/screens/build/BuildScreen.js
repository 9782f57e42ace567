import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState, ScreenHeader, SectionHeader} from 'app/components';
import {FallbackNotice, Loadout} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {BuildItemList, Screen} from 'app/screenComponents';
import {useMyBuild, useMySlot} from 'app/store';
import {spacing} from 'app/theme';
import {AlsoConsider} from './AlsoConsider';
import {BuildBanner} from './BuildBanner';

export function BuildScreen({onBack, onOpenPicker}) {
    const {t} = useLocalization();
    const build = useMyBuild();
    const mySlot = useMySlot();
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

    return (
        <Screen>
            <BuildBanner build={build} slotIndex={mySlot.slotIndex} onBack={onBack} onChangeHero={changeHero} />
            <ScrollView contentContainerStyle={styles.content}>
                <Loadout build={build} />
                <FallbackNotice build={build} style={styles.notice} />
                <SectionHeader
                    title={t('build.buyOrder')}
                    note={changedItemCount > 0 ? t('build.changed', {count: changedItemCount}) : t('build.standard')}
                />
                <BuildItemList build={build} />
                {build.alsoConsider.length > 0 && <AlsoConsider items={build.alsoConsider} />}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    notice: {marginHorizontal: spacing.lg, marginTop: spacing.md},
});
