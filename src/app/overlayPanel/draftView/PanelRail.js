import {StyleSheet, View} from 'react-native';
import {IconButton, Logo, ResetButton, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState, useMySlot} from 'app/store';
import {colors, layout, sizes} from 'app/theme';
import {listHeroIds} from 'core/draft';
import {ExpiryWarning} from './ExpiryWarning';

export function PanelRail({router}) {
    const {t} = useLocalization();
    const {closePanel} = useActions();
    const mySlot = useMySlot();
    const banCount = useAppState((state) => listHeroIds(state.draft, 'bans').length);
    const size = sizes.panelTouchTarget;

    return (
        <View style={styles.rail}>
            <IconButton icon="chevron-double-down" label={t('panel.close')} size={size} onPress={closePanel} />
            <IconButton
                icon="cancel"
                color="enemy"
                caption={t('panel.banCount', {count: banCount})}
                size={size}
                onPress={banCount === 0 ? () => router.showPicker({slotGroup: 'bans', slotIndex: 0}) : router.showBans}
            />
            <IconButton
                icon="map-marker-account-outline"
                color="ally"
                caption={t('panel.lanes')}
                size={size}
                onPress={() => router.showSlotEditor(mySlot)}
            />
            <UndoButton color="secondary" caption={t('common.undo')} size={size} />
            <ResetButton color="secondary" caption={t('common.reset')} size={size} onPress={router.showReset} />
            <View style={[layout.center, styles.footer]}>
                <ExpiryWarning fallback={<Logo width={19} />} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rail: {justifyContent: 'space-around', width: sizes.panelTouchTarget, backgroundColor: colors.surface},
    footer: {height: sizes.panelTouchTarget},
});
