import {StyleSheet, View} from 'react-native';
import {IconButton} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes, spacing} from 'app/theme';
import {ClosePanelButton} from '../ClosePanelButton';
import {usePanelLayout} from '../usePanelLayout';
import {PageTab} from './PageTab';

export function MatchHeader({router, page, hasMatchup, onSelectPage}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const tabs = (
        <View role="tablist" style={[styles.tabs, isLandscape && styles.landscapeTabs]}>
            <PageTab
                label={t('match.panel.pages.build')}
                isSelected={page === 'build'}
                onPress={() => onSelectPage('build')}
            />
            <PageTab
                label={t('match.panel.pages.matchup')}
                isSelected={page === 'matchup'}
                disabled={!hasMatchup}
                onPress={() => onSelectPage('matchup')}
            />
        </View>
    );

    return (
        <View style={styles.header}>
            <View style={layout.spreadRow}>
                <IconButton
                    icon="sword-cross"
                    color="ally"
                    caption={t('match.panel.draft')}
                    size={sizes.panelTouchTarget}
                    onPress={router.showDraft}
                />
                {isLandscape && tabs}
                <IconButton
                    icon="restart"
                    color="secondary"
                    caption={t('match.panel.nextMatch')}
                    label={t('nextMatch.title')}
                    size={sizes.panelTouchTarget}
                    onPress={router.showReset}
                />
                <ClosePanelButton />
            </View>
            {!isLandscape && tabs}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {backgroundColor: colors.surface},
    tabs: {flexDirection: 'row'},
    landscapeTabs: {flex: 1, marginHorizontal: spacing.xs},
});
