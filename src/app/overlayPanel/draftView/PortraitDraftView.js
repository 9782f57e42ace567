import {ScrollView, StyleSheet, View} from 'react-native';
import {Glow, IconButton, Logo, ResetButton, UndoButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, layout, sizes} from 'app/theme';
import {BanColumn} from './BanColumn';
import {ExpiryWarning} from './ExpiryWarning';
import {PanelBuildButton} from './PanelBuildButton';
import {PanelConflictBanner} from './PanelConflictBanner';
import {PickColumn} from './PickColumn';
import {PortraitBans} from './PortraitBans';
import {PortraitBuildStrip} from './PortraitBuildStrip';
import {PortraitTeam} from './PortraitTeam';

export function PortraitDraftView({router}) {
    const {t} = useLocalization();
    const {closePanel} = useActions();

    return (
        <>
            <Glow slotGroup="allies" style={[styles.glow, styles.allyGlow]} />
            <Glow slotGroup="enemies" style={[styles.glow, styles.enemyGlow]} />
            <View style={[layout.spreadRow, styles.toolbar]}>
                <View style={[layout.fill, layout.center]}>
                    <Logo width={19} />
                </View>
                <UndoButton size={sizes.panelTouchTarget} />
                <ResetButton size={sizes.panelTouchTarget} onPress={router.showReset} />
                <IconButton
                    icon="chevron-double-right"
                    label={t('panel.close')}
                    size={sizes.panelTouchTarget}
                    onPress={closePanel}
                />
            </View>
            <ExpiryWarning />
            <ScrollView>
                <PortraitTeam slotGroup="allies" router={router} />
                <PanelConflictBanner router={router} />
                <PortraitTeam slotGroup="enemies" router={router} />
                <PortraitBans router={router} />
                <PanelBuildButton router={router} renderBuild={(build) => <PortraitBuildStrip build={build} />} />
                <PickColumn />
                <BanColumn />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    glow: {left: -150, width: 320, height: 200},
    allyGlow: {top: -20},
    enemyGlow: {top: 110},
    toolbar: {backgroundColor: colors.surface},
});
