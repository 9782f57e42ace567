import {ScrollView, StyleSheet, View} from 'react-native';
import {Glow, Logo, ResetButton, UndoButton} from 'app/components';
import {colors, iconSizes, layout, sizes} from 'app/theme';
import {PortraitBans} from '../bans/PortraitBans';
import {PanelBuildStrip} from '../buildStrip/PanelBuildStrip';
import {ClosePanelButton} from '../ClosePanelButton';
import {SuggestionArea} from '../suggestions/SuggestionArea';
import {usePanelLayout} from '../usePanelLayout';
import {PortraitTeam} from './PortraitTeam';

export function PortraitDraftView({router}) {
    const {width} = usePanelLayout();

    return (
        <>
            <Glow slotGroup="allies" style={[styles.glow, styles.allyGlow]} />
            <Glow slotGroup="enemies" style={[styles.glow, styles.enemyGlow]} />
            <View style={[layout.spreadRow, styles.toolbar]}>
                <View style={[layout.fill, layout.center]}>
                    <Logo width={iconSizes.lg} />
                </View>
                <UndoButton size={sizes.panelTouchTarget} />
                <ResetButton size={sizes.panelTouchTarget} onPress={router.showReset} />
                <ClosePanelButton />
            </View>
            <ScrollView>
                <PortraitTeam slotGroup="allies" router={router} />
                <PortraitTeam slotGroup="enemies" router={router} />
                <PortraitBans router={router} />
                <PanelBuildStrip router={router} width={width} />
                <SuggestionArea router={router} width={width} />
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    glow: {left: -150, width: 320, height: 200},
    allyGlow: {top: 0},
    enemyGlow: {top: 110},
    toolbar: {backgroundColor: colors.surface},
});
