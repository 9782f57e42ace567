import {ScrollView, StyleSheet} from 'react-native';
import {Text, UndoButton} from 'app/components';
import {SlotCount} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, sizes, spacing} from 'app/theme';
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
                <BanGrid columnCount={5} iconSize={gameIconSizes.large} onOpenPicker={router.showPicker} />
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
