import {StyleSheet, View} from 'react-native';
import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAccessStatus, useAppState} from 'app/store';
import {colors, iconSizes, spacing} from 'app/theme';

/** Warns above every view that overlay access is ending. A failed save replaces the warning while it is reported. */
export function TimeBar() {
    const {t} = useLocalization();
    const {type, isExpiringSoon, remainingMinutes} = useAccessStatus();
    const hasSaveFailed = useAppState((state) => state.toast?.type === 'saveFailed');

    if (hasSaveFailed) {
        return (
            <View role="alert" aria-live="assertive" collapsable={false} style={[styles.bar, styles.failure]}>
                <IconLabel
                    icon="alert"
                    iconSize={iconSizes.xs}
                    variant="micro"
                    color="text"
                    label={t('toasts.saveFailed')}
                />
            </View>
        );
    }

    return (
        isExpiringSoon && (
            <View role="timer" style={styles.bar}>
                <IconLabel
                    icon="timer-sand"
                    iconSize={iconSizes.xs}
                    variant="micro"
                    color="onAccent"
                    label={
                        type === 'locked' ? t('panel.timeIsUp') : t('panel.minutesLeft', {minutes: remainingMinutes})
                    }
                />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        backgroundColor: colors.accent,
    },
    failure: {backgroundColor: colors.conflict},
});
