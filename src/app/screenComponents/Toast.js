import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState, useCatalog} from 'app/store';
import {sizes, spacing} from 'app/theme';
import {ToastBar} from './ToastBar';

// Clears the tab bar and a button above it, such as the Preparation tab's Add.
const BOTTOM_OFFSET = 2 * sizes.bar + spacing.xl;

/** The store's current message, and the offer to undo deletions, which no other message replaces. */
export function Toast() {
    const {t, getHeroName} = useLocalization();
    const insets = useSafeAreaInsets();
    const catalog = useCatalog();
    const toast = useAppState((state) => state.toast);
    const deletedPreparations = useAppState((state) => state.deletedPreparations);
    const {restorePreparations} = useActions();
    const otherCount = deletedPreparations.length - 1;

    // A new pack can drop the hero while its message is displayed.
    function getNames({heroId, lane}) {
        return {hero: catalog.heroesById.has(heroId) ? getHeroName(heroId) : heroId, lane: t(`lanes.${lane}`)};
    }

    return (
        <View style={[styles.stack, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
            {toast && (
                <ToastBar
                    icon={toast.type === 'preparationSaved' ? 'check-circle' : 'alert-circle'}
                    message={t(`toasts.${toast.type}`, toast.preparation && getNames(toast.preparation))}
                />
            )}
            {deletedPreparations.length > 0 && (
                <ToastBar
                    icon="trash-can"
                    message={t(otherCount > 0 ? 'toasts.preparationsDeleted' : 'toasts.preparationDeleted', {
                        ...getNames(deletedPreparations.at(-1)),
                        otherCount,
                    })}
                    onUndo={restorePreparations}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: {position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm},
});
