import {StyleSheet, View} from 'react-native';
import {RateBar, Text, TierBadge} from 'app/components';
import {describeTierRow, useLocalization} from 'app/i18n';
import {useCatalog, useRankBand} from 'app/store';
import {colors, iconSizes, layout, spacing} from 'app/theme';
import {RANK_BANDS} from 'core/content';
import {createRateScale, RATE_COLUMNS} from 'core/tierList';

/** The hero's rates in each rank band. A bar spans the lowest to the highest such rate in the pack. */
export function RateChart({heroId}) {
    const localization = useLocalization();
    const {t, formatPercent} = localization;
    const catalog = useCatalog();
    const selectedBand = useRankBand();
    const columns = RATE_COLUMNS.map((column) => ({column, getShare: createRateScale(catalog.pack.tierRows, column)}));

    function renderBand(rankBand) {
        const tierRow = catalog.tierRowsByBand[rankBand].get(heroId);
        const isSelected = rankBand === selectedBand;
        const bandName = t(`rank.bands.${rankBand}`);
        const gameRankName = t(`rank.gameRanks.${rankBand}`);

        return (
            <View
                key={rankBand}
                accessible
                aria-label={[bandName, gameRankName, describeTierRow(tierRow, localization)].join(', ')}
                style={layout.row}>
                <TierBadge tier={tierRow.tier} size={iconSizes.xl} />
                <View style={layout.fill}>
                    <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                        {bandName}
                    </Text>
                    <Text variant="caption" color="muted">
                        {gameRankName}
                    </Text>
                </View>
                {columns.map(({column, getShare}) => (
                    <View key={column} style={styles.column}>
                        <Text variant="figure" color={isSelected ? 'text' : 'secondary'}>
                            {formatPercent(tierRow[column])}
                        </Text>
                        <RateBar share={getShare(tierRow)} color={isSelected ? 'accent' : 'ally'} style={styles.bar} />
                    </View>
                ))}
            </View>
        );
    }

    return (
        <View style={styles.chart}>
            <View style={layout.row}>
                <Text role="heading" variant="heading" style={layout.fill}>
                    {t('hero.rates')}
                </Text>
                {RATE_COLUMNS.map((column) => (
                    <Text key={column} variant="overline" color="muted" style={styles.column}>
                        {t(`tierList.columns.${column}`)}
                    </Text>
                ))}
            </View>
            {RANK_BANDS.map(renderBand)}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: colors.surface,
    },
    column: {width: '17%'},
    bar: {height: 4},
});
