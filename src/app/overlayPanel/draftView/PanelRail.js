import {StyleSheet, View} from 'react-native';
import {IconButton, Logo, ResetButton, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useAppState, useMySlot} from 'app/store';
import {colors, iconSizes, layout, sizes} from 'app/theme';
import {listHeroIds} from 'core/draft';
import {ClosePanelButton} from '../ClosePanelButton';

export const RAIL_WIDTH = sizes.panelTouchTarget + 1;

export function PanelRail({router}) {
    const {t} = useLocalization();
    const mySlot = useMySlot();
    const banCount = useAppState((state) => listHeroIds(state.draft, 'bans').length);
    const size = sizes.panelTouchTarget;

    return (
        <View style={styles.rail}>
            <ClosePanelButton />
            <IconButton
                icon="cancel"
                color="enemy"
                caption={t('nextMatch.banCount', {count: banCount})}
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
                <Logo width={iconSizes.lg} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    rail: {
        justifyContent: 'space-around',
        width: RAIL_WIDTH,
        borderLeftWidth: 1,
        borderLeftColor: colors.divider,
        backgroundColor: colors.surface,
    },
    footer: {height: sizes.panelTouchTarget},
});
