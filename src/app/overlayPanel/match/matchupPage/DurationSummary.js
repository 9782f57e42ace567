import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {describeTeamDurations, DurationChart, DurationLegend} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';

export function DurationSummary({durations}) {
    const {t} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const {series, sentence} = describeTeamDurations(durations, {t, isCompact: true});

    return (
        <View>
            <Text role="heading" variant="overline" color="muted">
                {t('match.durations.shortTitle')}
            </Text>
            {sentence && <Text variant="label">{sentence}</Text>}
            <View style={[layout.wrap, styles.legend]}>
                <Text variant="micro" color="secondary">
                    {t('match.durations.winRate')}
                </Text>
                <DurationLegend isCompact series={series} />
            </View>
            <DurationChart
                isCompact
                startMinutes={durations.startMinutes}
                series={series}
                height={isLandscape && isSmall ? 44 : 70}
                barWidth={isSmall ? 6 : 8}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    legend: {columnGap: spacing.xs, paddingVertical: spacing.xxs},
});
