import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {colors, layout, radius, sizes, spacing} from 'app/theme';

const DURATION_MS = 4000;
const TAB_BAR_OFFSET = sizes.bar + spacing.lg;
// The Preparation tab, where Undo appears, has its Add button above the tab bar.
const FOOTER_OFFSET = TAB_BAR_OFFSET + sizes.bar + spacing.sm;

export function Toast() {
    const {t} = useLocalization();
    const insets = useSafeAreaInsets();
    const toast = useAppState((state) => state.toast);
    const {dismissToast, restorePreparation} = useActions();

    useEffect(() => {
        const timer = toast && setTimeout(dismissToast, DURATION_MS);

        return () => clearTimeout(timer);
    }, [toast, dismissToast]);

    if (toast === null) {
        return null;
    }
    const {type, deletedPreparation} = toast;
    const bottom = insets.bottom + (deletedPreparation ? FOOTER_OFFSET : TAB_BAR_OFFSET);

    return (
        <View role="alert" aria-live="polite" style={[layout.row, styles.toast, {bottom}]}>
            <Icon name={type === 'preparationDeleted' ? 'trash-can' : 'alert-circle'} color="background" />
            <Text color="background" style={styles.message}>
                {t(`toasts.${type}`)}
            </Text>
            {deletedPreparation && (
                <Touchable
                    onPress={() => restorePreparation(deletedPreparation)}
                    style={[layout.center, styles.action]}>
                    <Text variant="name" color="allyPlate">
                        {t('common.undo')}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        left: spacing.md,
        right: spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radius.button,
        backgroundColor: colors.text,
    },
    message: {flex: 1, paddingVertical: spacing.md},
    action: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
});
