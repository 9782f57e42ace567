import {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {DetailRow, Glow, Notice, ScreenHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {useAccessStatus, useActions, useAppState} from 'app/store';
import {spacing} from 'app/theme';
import {AccessSummary} from './AccessSummary';
import {OverlayButtons} from './OverlayButtons';
import {OverlayIllustration} from './OverlayIllustration';
import {PermissionExplainer} from './PermissionExplainer';
import {PermissionRow} from './PermissionRow';

const COUNTDOWN_INTERVAL_MS = 15000;

export function OverlayScreen({onOpenAbout}) {
    const {t} = useLocalization();
    const {refreshAccess} = useActions();
    const status = useAccessStatus();
    const {runState, permission, isExplainerVisible} = useAppState((state) => state.overlay);

    useEffect(() => {
        refreshAccess();
        const timer = setInterval(refreshAccess, COUNTDOWN_INTERVAL_MS);

        return () => clearInterval(timer);
    }, [refreshAccess]);

    return (
        <Screen>
            <Glow style={styles.glow} />
            <ScreenHeader title={t('tabs.Overlay')} onOpenAbout={onOpenAbout} />
            <ScrollView contentContainerStyle={styles.content}>
                <OverlayIllustration isLocked={status.type === 'locked'} />
                <AccessSummary status={status} isRunning={runState === 'running'} />
                {runState === 'failed' && <Notice message={t('overlay.startFailed')} />}
                {permission === 'unavailable' && <Notice message={t('overlay.unavailable')} />}
                <OverlayButtons status={status} />
                <View>
                    <PermissionRow permission={permission} />
                    <DetailRow icon="gesture-tap" {...t('overlay.usage')} />
                    <DetailRow icon="shield-check-outline" {...t('overlay.safety')} />
                </View>
            </ScrollView>
            {isExplainerVisible && <PermissionExplainer />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    glow: {alignSelf: 'center', top: -10, width: 560, height: 330},
    content: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
