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
    const buttonStyle = [styles.button, isLandscape && layout.fill];

    return (
        <View style={styles.content}>
            <View>
                <Text role="heading" variant={isLandscape ? 'title' : 'heading'} style={layout.centerText}>
                    {t('suggestions.empty.picksComplete.title')}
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
                    style={buttonStyle}
                />
                <Button label={t('panel.openMatch')} onPress={router.showMatch} style={buttonStyle} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm},
    buttons: {gap: spacing.sm},
    button: {minHeight: sizes.panelTouchTarget, paddingHorizontal: spacing.xxs},
});
