import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useLaneConflict} from 'app/hooks/useLaneConflict';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {ConflictCell} from './ConflictCell';

/** Replaces the suggestions after the tenth pick. A lane conflict still shows, since a trade can cause one. */
export function PicksComplete({router, width}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const conflict = useLaneConflict();

    return (
        <View style={styles.content}>
            <View style={styles.summary}>
                <Text role="heading" variant={isLandscape ? 'title' : 'heading'} style={layout.centerText}>
                    {t('panel.picksComplete')}
                </Text>
                {conflict ? (
                    <ConflictCell conflict={conflict} router={router} width={width - 2 * spacing.sm} />
                ) : (
                    <Text variant="detail" color="secondary" style={layout.centerText}>
                        {t('panel.correctionHint')}
                    </Text>
                )}
            </View>
            <View style={[styles.buttons, isLandscape && layout.row]}>
                <Button
                    label={t('nextMatch.title')}
                    variant="secondary"
                    onPress={router.showReset}
                    style={styles.button}
                />
                <Button label={t('panel.openMatch')} onPress={router.showMatch} style={styles.button} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm},
    summary: {gap: spacing.xxs},
    buttons: {gap: spacing.sm},
    button: {flexGrow: 1, minHeight: sizes.panelTouchTarget, paddingHorizontal: spacing.xxs},
});
