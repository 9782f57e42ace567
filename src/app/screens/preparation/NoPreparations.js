import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {CaptionedIcon} from 'app/screenComponents';
import {useCatalog, useRankBand} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';
import {listTierRows} from 'core/tierList';

const MOST_PICKED_FIRST = {column: 'pickRate', isDescending: true};

/** Illustrated with the most picked hero's emblem and spell. */
export function NoPreparations({onAdd}) {
    const {t} = useLocalization();
    const catalog = useCatalog();
    const [{heroId}] = listTierRows({catalog, rankBand: useRankBand(), sort: MOST_PICKED_FIRST});
    const [{emblemId, spellId}] = catalog.buildsByHeroId.get(heroId);

    const illustration = (
        <View aria-hidden style={[layout.tightRow, styles.illustration]}>
            <CaptionedIcon kind="emblem" id={emblemId} size={gameIconSizes.cell} />
            <Icon name="plus" color="muted" style={styles.plus} />
            <CaptionedIcon
                kind="hero"
                id={heroId}
                iconKey={catalog.heroesById.get(heroId).iconKey}
                size={gameIconSizes.portrait}
            />
            <Icon name="plus" color="muted" style={styles.plus} />
            <CaptionedIcon kind="spell" id={spellId} size={gameIconSizes.cell} />
        </View>
    );

    return (
        <EmptyState
            illustration={illustration}
            title={t('preparation.emptyTitle')}
            description={t('preparation.emptyDescription')}>
            <Button label={t('preparation.addTitle')} icon="plus" onPress={onAdd} />
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    illustration: {marginBottom: spacing.xl},
    plus: {marginBottom: spacing.lg},
});
