import {ScrollView, StyleSheet} from 'react-native';
import {ScreenHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {spacing} from 'app/theme';
import {Statement} from './Statement';
import {TextSection} from './TextSection';

const ICONS_BY_TOPIC = {
    storage: 'cellphone-lock',
    updates: 'cloud-download-outline',
    permissions: 'layers-outline',
    ads: 'advertisements-off',
    deletion: 'delete-outline',
    contact: 'email-outline',
};

export function PrivacyScreen({onBack}) {
    const {t} = useLocalization();
    const policy = t('privacy');

    return (
        <Screen>
            <ScreenHeader title={policy.title} onBack={onBack} />
            <ScrollView>
                <Statement {...policy.summary} />
                {Object.entries(policy.sections).map(([topic, section]) => (
                    <TextSection key={topic} icon={ICONS_BY_TOPIC[topic]} {...section} />
                ))}
                <Text variant="detail" color="muted" style={styles.updateDate}>
                    {policy.updated}
                </Text>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    updateDate: {padding: spacing.lg},
});
