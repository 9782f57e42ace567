import {StyleSheet, View} from 'react-native';
import {Button, Text} from 'app/components';
import {useNextMatchSetup} from 'app/hooks/useNextMatchSetup';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes, spacing} from 'app/theme';
import {OptionTiles} from './OptionTiles';
import {PanelPage} from './PanelPage';
import {usePanelLayout} from './usePanelLayout';

/** Reset's confirmation, which also sets up the next match. */
export function ResetView({router}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const {position, lane, firstPick, hasHeroes, countsText, confirm} = useNextMatchSetup();

    function startNextMatch() {
        confirm();
        router.showDraft();
    }

    return (
        <PanelPage title={t('nextMatch.title')} onBack={router.cancelReset}>
            <View style={[styles.choices, isLandscape && layout.fill]}>
                {[position, lane, firstPick].map((choice) => (
                    <View key={choice.label} style={isLandscape && styles.landscapeChoice}>
                        <Text variant="overline" color="muted" style={styles.label}>
                            {choice.label}
                        </Text>
                        <OptionTiles {...choice} isInline={isLandscape && choice === firstPick} />
                    </View>
                ))}
            </View>
            <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
                <View style={isLandscape && layout.fill}>
                    <Text variant="label">{t(hasHeroes ? 'nextMatch.clears' : 'nextMatch.empty')}</Text>
                    {hasHeroes && (
                        <Text variant="caption" color="secondary">
                            {countsText}
                        </Text>
                    )}
                </View>
                <Button
                    icon={hasHeroes ? 'restart' : 'play'}
                    label={t(hasHeroes ? 'common.reset' : 'nextMatch.start')}
                    onPress={startNextMatch}
                    style={[styles.button, isLandscape && styles.landscapeButton]}
                />
            </View>
        </PanelPage>
    );
}

const styles = StyleSheet.create({
    choices: {justifyContent: 'space-evenly', gap: spacing.xxs, padding: spacing.xs},
    landscapeChoice: {flex: 1, maxHeight: 62},
    label: {paddingHorizontal: spacing.xxs},
    footer: {gap: spacing.sm, padding: spacing.sm, backgroundColor: colors.surface},
    landscapeFooter: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs},
    button: {minHeight: sizes.panelTouchTarget},
    landscapeButton: {width: '44%'},
});
