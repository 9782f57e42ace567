import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {layout, SLOT_GROUP_COLORS, spacing} from 'app/theme';
import {listHeroIds} from 'core/draft';

/** What Reset clears, and its two buttons. Both call `onClose`. */
export function ResetConfirmation({onClose}) {
    const {t} = useLocalization();
    const {resetDraft} = useActions();
    const draft = useDraft();

    function handleReset() {
        resetDraft();
        onClose();
    }

    return (
        <View style={styles.confirmation}>
            <Text color="secondary">{t('reset.description')}</Text>
            <View style={[layout.row, styles.wrappingRow]}>
                {['allies', 'enemies', 'bans'].map((slotGroup) => {
                    const count = listHeroIds(draft, slotGroup).length;

                    return (
                        <View key={slotGroup} style={layout.tightRow}>
                            <Text variant="display" color={SLOT_GROUP_COLORS[slotGroup]}>
                                {count}
                            </Text>
                            <Text variant="overline" color="secondary">
                                {t(`reset.${slotGroup}`, {count})}
                            </Text>
                        </View>
                    );
                })}
            </View>
            <View style={[layout.row, styles.wrappingRow]}>
                <Button label={t('reset.keep')} variant="secondary" onPress={onClose} style={styles.button} />
                <Button label={t('common.reset')} icon="restart" onPress={handleReset} style={styles.button} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    confirmation: {gap: spacing.lg},
    wrappingRow: {flexWrap: 'wrap', justifyContent: 'space-around'},
    button: {flexGrow: 1, flexBasis: 112},
});
