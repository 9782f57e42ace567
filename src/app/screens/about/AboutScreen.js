import {ScrollView, StyleSheet, View} from 'react-native';
import {DetailRow, Glow, Icon, Logo, ScreenHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {useAppState, useCatalog} from 'app/store';
import {layout, spacing} from 'app/theme';
import {LanguageSetting} from './LanguageSetting';
import {Statement} from './Statement';

export function AboutScreen({onBack, onOpenCredits, onOpenPrivacy}) {
    const {t, formatDate} = useLocalization();
    const appVersion = useAppState((state) => state.appVersion);
    const {version, statisticsDate, gamePatch} = useCatalog().pack;
    const dataDate = t('common.dataAsOf', {date: formatDate(statisticsDate)});

    return (
        <Screen>
            <Glow slotGroup="allies" style={styles.allyGlow} />
            <Glow slotGroup="enemies" style={styles.enemyGlow} />
            <ScreenHeader title={t('about.title')} onBack={onBack} />
            <ScrollView>
                <View style={[layout.center, styles.brand]}>
                    <Logo width={72} />
                    <Text variant="display" style={styles.appName}>
                        {t('common.appName')}
                    </Text>
                    <Text variant="detail" color="secondary">
                        {t('about.version', {version: appVersion})}
                    </Text>
                </View>
                <Statement title={t('about.disclaimerTitle')} description={t('about.disclaimer')} />
                <View style={styles.rows}>
                    <DetailRow
                        icon="shield-lock-outline"
                        hasDivider
                        title={t('privacy.title')}
                        description={t('about.privacyNote')}
                        onPress={onOpenPrivacy}>
                        <Icon name="chevron-right" color="muted" />
                    </DetailRow>
                    <DetailRow icon="eye-off-outline" hasDivider {...t('about.gameAccess')} />
                    <LanguageSetting />
                    <DetailRow
                        icon="database-outline"
                        hasDivider
                        title={t('about.contentVersion', {version})}
                        description={`${dataDate} · ${t('common.patch', {patch: gamePatch})}`}
                    />
                    <DetailRow
                        icon="palette-outline"
                        title={t('credits.title')}
                        description={t('credits.summary')}
                        onPress={onOpenCredits}>
                        <Icon name="chevron-right" color="muted" />
                    </DetailRow>
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    allyGlow: {left: -220, top: -10, width: 480, height: 330},
    enemyGlow: {right: -220, top: -10, width: 480, height: 330},
    brand: {paddingTop: spacing.lg, paddingBottom: spacing.xl},
    appName: {marginTop: spacing.sm},
    rows: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
