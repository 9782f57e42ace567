import {ScrollView, StyleSheet} from 'react-native';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, iconSizes} from 'app/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';

export function RecoveryView({onRetry}) {
    const {t} = useLocalization();
    const {resetDraft} = useActions();

    function handleReset() {
        resetDraft();
        onRetry();
    }

    return (
        <ScrollView style={styles.view} contentContainerStyle={styles.content}>
            <EmptyState
                illustration={<Icon name="alert-circle-outline" size={iconSizes.illustration} color="accent" />}
                title={t('recovery.title')}
                description={t('recovery.description')}>
                <Button label={t('recovery.retry')} onPress={onRetry} />
                <Button label={t('recovery.reset')} variant="plain" onPress={handleReset} />
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    view: {backgroundColor: colors.background},
    content: {flexGrow: 1},
});
