import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';
import {FirstPickCard} from './FirstPickCard';

/** Calls `onAnswer` with the team that picks first, or null. */
export function FirstPickQuestion({onAnswer}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();

    return (
        <View style={[styles.question, !isLandscape && styles.portrait]}>
            <View aria-live="polite" collapsable={false}>
                <Text role="heading" variant="title" style={layout.centerText}>
                    {t('panel.firstPickQuestion')}
                </Text>
                <Text variant="detail" color="secondary" style={layout.centerText}>
                    {t('panel.firstPickHint')}
                </Text>
            </View>
            <View style={[styles.cards, isLandscape && styles.landscapeCards]}>
                <FirstPickCard teamGroup="allies" onPress={() => onAnswer('allies')} />
                <FirstPickCard teamGroup="enemies" onPress={() => onAnswer('enemies')} />
            </View>
            <Button
                label={t('nextMatch.teams.unknown')}
                variant="secondary"
                onPress={() => onAnswer(null)}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    question: {flex: 1, gap: spacing.sm, padding: spacing.sm},
    portrait: {maxHeight: 460},
    cards: {flex: 1, gap: spacing.sm},
    landscapeCards: {flexDirection: 'row'},
    button: {minHeight: sizes.panelTouchTarget},
});
