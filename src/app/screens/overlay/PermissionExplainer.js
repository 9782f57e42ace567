import {StyleSheet, View} from 'react-native';
import {Button, DetailRow, Logo, SwitchIndicator} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useActions} from 'app/store';
import {colors, layout, radius, spacing} from 'app/theme';

export function PermissionExplainer() {
    const {t} = useLocalization();
    const {openPermissionSettings, dismissExplainer} = useActions();

    const launcherIcon = (
        <View style={[layout.center, styles.launcherIcon]}>
            <Logo width={22} />
        </View>
    );

    return (
        <Sheet title={t('explainer.title')} description={t('explainer.description')} onClose={dismissExplainer}>
            <DetailRow
                leading={launcherIcon}
                title={t('common.appName')}
                description={t('explainer.switchLabel')}
                style={styles.settingExample}>
                <SwitchIndicator isOn />
            </DetailRow>
            <View>
                <DetailRow icon="eye-off-outline" iconColor="positive" {...t('explainer.screen')} />
                <DetailRow icon="hand-back-left-off-outline" iconColor="positive" {...t('explainer.input')} />
                <DetailRow icon="advertisements-off" iconColor="positive" {...t('explainer.ads')} />
            </View>
            <View>
                <Button icon="open-in-new" label={t('explainer.openSettings')} onPress={openPermissionSettings} />
                <Button variant="plain" label={t('explainer.notNow')} onPress={dismissExplainer} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    settingExample: {
        minHeight: 60,
        paddingHorizontal: spacing.md,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    launcherIcon: {width: 40, height: 40, borderRadius: radius.pill, backgroundColor: colors.background},
});
