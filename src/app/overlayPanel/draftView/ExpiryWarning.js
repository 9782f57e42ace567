import {StyleSheet} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAccessStatus} from 'app/store';
import {colors, radius, spacing} from 'app/theme';

/** Shows the time left once access is about to expire, and `fallback` before that. */
export function ExpiryWarning({fallback = null}) {
    const {t} = useLocalization();
    const {isExpiringSoon, remainingMinutes} = useAccessStatus();
    if (!isExpiringSoon) {
        return fallback;
    }

    return (
        <Text role="timer" variant="micro" color="onAccent" style={styles.warning}>
            {t('panel.minutesLeft', {minutes: remainingMinutes})}
        </Text>
    );
}

const styles = StyleSheet.create({
    warning: {
        margin: spacing.xxs,
        padding: spacing.xxs,
        textAlign: 'center',
        borderRadius: radius.chip,
        backgroundColor: colors.accent,
    },
});
