import {StyleSheet, View} from 'react-native';
import {IconLabel, Text} from 'app/components';
import {useSlot} from 'app/hooks/useSlot';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

/** Names the slot being filled, and reports the latest change or explains the selected key. */
export function PickerCaption({slot, selectedKey, lastChange}) {
    const {t, getSlotName, getPackText} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const {slotName} = useSlot(slot);
    const initials = selectedKey?.split('').join('/');

    function renderChange({type, slot: changedSlot, hero}) {
        return (
            <IconLabel
                icon={type === 'added' ? 'check-bold' : 'undo-variant'}
                iconSize={iconSizes.xs}
                variant={isSmall ? 'micro' : 'caption'}
                color={type === 'added' ? 'positive' : 'accent'}
                label={t(`panel.changes.${type}`, {
                    hero: hero && getPackText(hero.names),
                    slot: getSlotName(changedSlot).toLowerCase(),
                })}
            />
        );
    }

    return (
        <View
            aria-live="polite"
            collapsable={false}
            style={isLandscape ? [layout.spreadRow, styles.landscape] : styles.portrait}>
            <Text variant="overline">
                {t(selectedKey ? 'panel.startsWith' : 'panel.likelyFor', {slot: slotName, initials})}
            </Text>
            {selectedKey && isLandscape && (
                <Text variant="micro" color="muted">
                    {t('panel.keyHint')}
                </Text>
            )}
            {!selectedKey && lastChange && renderChange(lastChange)}
        </View>
    );
}

const styles = StyleSheet.create({
    landscape: {height: 18, paddingHorizontal: spacing.sm},
    portrait: {justifyContent: 'center', height: 48, paddingHorizontal: spacing.sm},
});
