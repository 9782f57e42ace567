import {ScrollView, StyleSheet} from 'react-native';
import {SlotCount, Text, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, sizes, spacing} from 'app/theme';
import {BanGrid} from './BanGrid';
import {PanelHeader} from './PanelHeader';

export function BansView({router}) {
    const {t} = useLocalization();

    return (
        <>
            <PanelHeader
                title={
                    <>
                        {t('draft.groups.bans')} <SlotCount slotGroup="bans" variant="heading" />
                    </>
                }
                onBack={router.showDraft}>
                <UndoButton size={sizes.panelTouchTarget} />
            </PanelHeader>
            <ScrollView contentContainerStyle={styles.content}>
                <BanGrid columnCount={5} iconSize={52} onOpenPicker={router.showPicker} />
            </ScrollView>
            <Text variant="caption" color="secondary" style={styles.hint}>
                {t('panel.bansHint')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm},
    hint: {padding: spacing.md, textAlign: 'center', backgroundColor: colors.surface},
});
