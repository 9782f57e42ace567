import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {colors, layout, spacing} from 'app/theme';
import {RemainingTime} from './RemainingTime';

const SEGMENT_COUNT = 24;
const STATUS_ICONS = {notStarted: 'timer-sand', trial: 'timer-sand', unlocked: 'lock-open-variant', locked: 'lock'};

export function AccessSummary({status, isRunning}) {
    const {t, formatTime} = useLocalization();
    const deviceTimeMs = useAppState((state) => state.deviceTimeMs);
    const filledSegmentCount = Math.ceil((SEGMENT_COUNT * status.remainingMs) / status.durationMs);

    const endDate = new Date(deviceTimeMs + status.remainingMs);
    const endsToday = endDate.getDate() === new Date(deviceTimeMs).getDate();
    const endTime = endsToday ? formatTime(endDate) : t('overlay.tomorrow', {time: formatTime(endDate)});

    return (
        <View accessible style={styles.summary}>
            <View style={layout.spreadRow}>
                <IconLabel
                    icon={STATUS_ICONS[status.type]}
                    variant="overline"
                    color={status.type === 'locked' ? 'secondary' : 'positive'}
                    label={t(`overlay.status.${status.type}`)}
                />
                {isRunning && (
                    <IconLabel icon="record-circle" variant="overline" color="accent" label={t('overlay.running')} />
                )}
            </View>
            <View style={styles.remainingTime}>
                <RemainingTime status={status} />
            </View>
            <View style={styles.segments}>
                {Array.from({length: SEGMENT_COUNT}, (_, index) => (
                    <View key={index} style={[styles.segment, index < filledSegmentCount && styles.filledSegment]} />
                ))}
            </View>
            <Text variant="detail" color="secondary">
                {t(`overlay.details.${status.type}`, {time: endTime})}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: {gap: spacing.xs, marginVertical: spacing.xs},
    remainingTime: {minHeight: 48},
    segments: {flexDirection: 'row', gap: spacing.xxs, marginBottom: spacing.xs},
    segment: {flex: 1, height: 6, borderRadius: 1, backgroundColor: colors.divider},
    filledSegment: {backgroundColor: colors.positive},
});
