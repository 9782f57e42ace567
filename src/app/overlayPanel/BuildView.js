import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState, GameIcon, LaneLabel, Text} from 'app/components';
import {FallbackNotice, Loadout} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {useCatalog, useMyBuild} from 'app/store';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';
import {BuildViewItem} from './BuildViewItem';
import {useIsLandscape} from './orientation';
import {PanelHeader} from './PanelHeader';

export function BuildView({router}) {
    const {t, getHeroName} = useLocalization();
    const {heroesById} = useCatalog();
    const isLandscape = useIsLandscape();
    const build = useMyBuild();

    // A new pack can drop the hero while this view is open.
    if (build === null) {
        return (
            <>
                <PanelHeader title={t('build.title')} onBack={router.showDraft} />
                <EmptyState title={t('build.chooseHero')} />
            </>
        );
    }
    const heroName = getHeroName(build.heroId);

    return (
        <>
            <PanelHeader
                title={isLandscape ? t('build.ofHero', {hero: heroName}) : t('build.title')}
                onBack={router.showDraft}>
                {isLandscape && <LaneLabel lane={build.lane} style={styles.headerLane} />}
            </PanelHeader>
            <ScrollView>
                {!isLandscape && (
                    <View style={[layout.row, styles.hero]}>
                        <GameIcon kind="hero" iconKey={heroesById.get(build.heroId).iconKey} size={gameIconSizes.row} />
                        <View style={layout.fill}>
                            <Text variant="name">{heroName}</Text>
                            <LaneLabel lane={build.lane} />
                        </View>
                    </View>
                )}
                <Loadout build={build} iconSize={gameIconSizes.row} style={styles.loadout} />
                <FallbackNotice build={build} style={styles.notice} />
                {!isLandscape && (
                    <Text variant="overline" color="secondary" style={styles.buyOrder}>
                        {t('build.buyOrder')}
                    </Text>
                )}
                {build.items.map((item, itemIndex) => (
                    <BuildViewItem key={item.itemId} build={build} itemIndex={itemIndex} />
                ))}
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    headerLane: {marginRight: spacing.md},
    hero: {padding: spacing.sm},
    loadout: {paddingLeft: spacing.sm, paddingVertical: spacing.xs, backgroundColor: colors.raised},
    notice: {margin: spacing.xs},
    buyOrder: {paddingTop: spacing.md, paddingHorizontal: spacing.sm},
});
