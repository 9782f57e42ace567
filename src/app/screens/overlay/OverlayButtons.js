import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {layout, spacing} from 'app/theme';

/** The Start or Stop toggle and the ad button. While locked, the ad comes first. */
export function OverlayButtons({status}) {
    const {t} = useLocalization();
    const {startOverlay, stopOverlay, watchAd} = useActions();
    const {runState, isAdPending} = useAppState((state) => state.overlay);
    const isLocked = status.type === 'locked';

    const toggleButton =
        runState === 'running' ? (
            <Button
                key="stop"
                icon="stop"
                label={t('overlay.stop')}
                variant={isLocked ? 'secondary' : 'primary'}
                onPress={stopOverlay}
            />
        ) : (
            <Button
                key="start"
                icon={isLocked ? 'lock' : 'play'}
                label={t(runState === 'starting' ? 'overlay.starting' : 'overlay.start')}
                variant={isLocked ? 'secondary' : 'primary'}
                disabled={runState === 'starting'}
                onPress={startOverlay}
            />
        );
    const adButton = (
        <Button
            key="ad"
            icon="play-box-outline"
            label={t(isAdPending ? 'overlay.adPending' : 'overlay.watchAd')}
            variant={isLocked ? 'primary' : 'secondary'}
            disabled={isAdPending || !status.canExtend}
            onPress={watchAd}
        />
    );

    return (
        <View style={styles.buttons}>
            {isLocked ? [adButton, toggleButton] : [toggleButton, adButton]}
            {!status.canExtend && (
                <Text variant="caption" color="muted" style={layout.centerText}>
                    {t('overlay.adNotNeeded')}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: {gap: spacing.sm},
});
