import {Text} from 'app/components';
import {describeTeamDurations, DurationChart, DurationLegend} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {MatchSection} from './MatchSection';

export function TeamDurationSection({durations}) {
    const {t} = useLocalization();
    const {series, sentence} = describeTeamDurations(durations, {t, isCompact: false});

    return (
        <MatchSection title={t('match.durations.title')} accessory={<DurationLegend series={series} />}>
            {sentence && (
                <Text variant="detail" color="secondary">
                    {sentence}
                </Text>
            )}
            <DurationChart startMinutes={durations.startMinutes} series={series} height={56} barWidth={19} />
        </MatchSection>
    );
}
