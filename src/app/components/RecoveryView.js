import {useLayoutEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useLocalization} from 'app/i18n';
import {useActions, useCatalog} from 'app/store';
import {colors, iconSizes} from 'app/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';

/** Rejects the pack that failed to render, and retries by itself once another pack is in use. */
export function RecoveryView({onRetry}) {
    const {t} = useLocalization();
    const {rejectPack, resetDraft} = useActions();
    const {pack} = useCatalog();
    const [failedPack] = useState(pack);

    useLayoutEffect(() => {
        if (pack === failedPack) {
            rejectPack(failedPack);
        } else {
            onRetry();
        }
    }, [pack, failedPack, rejectPack, onRetry]);

    function handleReset() {
        resetDraft();
        onRetry();
    }

    return (
        <ScrollView style={styles.view} contentContainerStyle={styles.content}>
            <EmptyState
                illustration={<Icon name="alert-circle-outline" size={iconSizes.illustration} color="accent" />}
                title={t('recovery.title')}
                description={t('recovery.description')}
                style={styles.message}>
                <Button label={t('recovery.retry')} onPress={onRetry} />
                <Button label={t('recovery.reset')} variant="plain" onPress={handleReset} />
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    view: {backgroundColor: colors.background},
    content: {flexGrow: 1},
    // Relative, so that the title's longest word fits the portrait panel.
    message: {paddingHorizontal: '7%'},
});
