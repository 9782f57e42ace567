import {ScrollView, StyleSheet} from 'react-native';
import {ResetConfirmation} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';
import {PanelHeader} from './PanelHeader';

export function ResetView({router}) {
    const {t} = useLocalization();

    return (
        <>
            <PanelHeader title={t('reset.title')} onBack={router.showDraft} />
            <ScrollView contentContainerStyle={styles.content}>
                <ResetConfirmation onClose={router.showDraft} />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', padding: spacing.md},
});
