import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {createChartScale} from './createChartScale';
import {AXIS_WIDTH, DurationAxis, LABEL_ROW_HEIGHT} from './DurationAxis';
import {DurationBar} from './DurationBar';
import {getSeriesStyle} from './seriesStyles';

function listBuckets(startMinutes) {
    return startMinutes.map((start, bucketIndex) => {
        const end = startMinutes[bucketIndex + 1];

        return end === undefined
            ? {range: `${start}+`, shortRange: `${start}+`}
            : {range: `${start}–${end}`, shortRange: `${start}`};
    });
}

/**
 * Win rates by match length, as bars from 50%. `series` holds one or two `{slotGroup, label, winRates}`, and `height`
 * is the most that the bars span. A compact chart names the end of its scale instead of each bar's figure.
 */
export function DurationChart({startMinutes, series, height, barWidth, isCompact = false}) {
    const {t, formatDecimal, formatPercent} = useLocalization();
    const scale = createChartScale({winRates: series.flatMap(({winRates}) => winRates), height, isCompact});
    const formatFigure = series.length === 1 ? formatPercent : formatDecimal;

    function describeRates(bucketIndex) {
        return series.map(({label, winRates}) => `${label} ${formatPercent(winRates[bucketIndex])}`).join(', ');
    }

    return (
        <View style={styles.chart}>
            <DurationAxis scale={scale} hasExtreme={isCompact} />
            {listBuckets(startMinutes).map(({range, shortRange}, bucketIndex) => (
                <View
                    key={range}
                    accessible
                    role="img"
                    aria-label={t('match.durations.bucket', {range, rates: describeRates(bucketIndex)})}
                    style={styles.bucket}>
                    <View style={[styles.bars, isCompact ? {height} : styles.spacedBars]}>
                        {series.map(({slotGroup, winRates}) => (
                            <DurationBar
                                key={slotGroup}
                                winRate={winRates[bucketIndex]}
                                scale={scale}
                                style={[getSeriesStyle(slotGroup, isCompact), {width: barWidth}]}>
                                {!isCompact && (
                                    <Text variant="micro" color={SLOT_GROUP_COLORS[slotGroup]} maxFontScale={1}>
                                        {formatFigure(winRates[bucketIndex])}
                                    </Text>
                                )}
                            </DurationBar>
                        ))}
                    </View>
                    <View style={styles.label}>
                        <Text variant={isCompact ? 'micro' : 'caption'} color="secondary" maxFontScale={1}>
                            {isCompact ? shortRange : range}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', alignItems: 'flex-end', paddingLeft: AXIS_WIDTH},
    bucket: {flex: 1, alignItems: 'center'},
    bars: {flexDirection: 'row', alignItems: 'flex-end'},
    spacedBars: {gap: spacing.xxs},
    label: {height: LABEL_ROW_HEIGHT, justifyContent: 'flex-end'},
});
