import {ScrollView, StyleSheet} from 'react-native';
import {Text, UndoButton} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {colors, sizes, spacing} from 'app/theme';
import {PanelHeader} from '../PanelHeader';
import {BanGrid} from './BanGrid';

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
                <BanGrid onOpenPicker={router.showPicker} />
            </ScrollView>
            <Text variant="caption" color="secondary" style={styles.hint}>
                {t('panel.bansHint')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center'},
    hint: {padding: spacing.md, textAlign: 'center', backgroundColor: colors.surface},
});
