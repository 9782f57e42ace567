import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {layout, spacing} from 'app/theme';
import {useIsLandscape} from '../orientation';

/** Names the slot being filled. In landscape it also confirms the last entry or explains the selected key. */
export function PickerCaption({slot, selectedKey, lastFilledSlot}) {
    const {t, getSlotName, getHeroName} = useLocalization();
    const draft = useDraft();
    const isLandscape = useIsLandscape();
    const initials = selectedKey?.split('').join('/');
    const lastHeroId = lastFilledSlot && draft[lastFilledSlot.slotGroup][lastFilledSlot.slotIndex];

    function renderNote() {
        if (selectedKey) {
            return (
                <Text variant="caption" color="muted" numberOfLines={1} style={layout.shrink}>
                    {t('panel.keyHint', {initials})}
                </Text>
            );
        }

        return (
            lastHeroId && (
                <IconLabel
                    icon="check-bold"
                    color="positive"
                    label={t('panel.added', {
                        hero: getHeroName(lastHeroId),
                        slot: getSlotName(lastFilledSlot).toLowerCase(),
                    })}
                />
            )
        );
    }

    return (
        <View aria-live="polite" style={[layout.spreadRow, styles.caption, !isLandscape && styles.portrait]}>
            <Text variant="overline" style={!isLandscape && layout.shrink}>
                {t(selectedKey ? 'panel.startsWith' : 'panel.likelyFor', {slot: getSlotName(slot), initials})}
            </Text>
            {isLandscape && renderNote()}
        </View>
    );
}

const styles = StyleSheet.create({
    caption: {gap: spacing.sm, minHeight: 18, paddingHorizontal: spacing.sm},
    portrait: {minHeight: 32},
});
