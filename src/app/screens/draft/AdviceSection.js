import {StyleSheet, View} from 'react-native';
import {MatchSummary} from 'app/screens/match/MatchSummary';
import {useAppState} from 'app/store';
import {colors, layout, spacing} from 'app/theme';
import {isGroupFull} from 'core/draft';
import {AdviceTabs} from './AdviceTabs';
import {BanSuggestions} from './BanSuggestions';
import {BuildStrip} from './BuildStrip';
import {PickFilter} from './PickFilter';
import {PickSuggestions} from './PickSuggestions';
import {useAdviceTabs} from './useAdviceTabs';

/** Everything under the slots: the build strip, and the Pick, Ban and Match tabs. */
export function AdviceSection({onOpenPicker, onOpenBuild, onOpenHeroPool, onNextMatch}) {
    const {tabs, selectedTab, selectTab} = useAdviceTabs();
    const canPick = useAppState(({draft}) => !isGroupFull(draft, 'allies'));
    const isMatchSelected = selectedTab === 'match';

    return (
        <>
            {!isMatchSelected && <BuildStrip onOpenPicker={onOpenPicker} onOpenBuild={onOpenBuild} />}
            <View style={[styles.section, !isMatchSelected && styles.suggestions]}>
                <View style={[layout.spreadRow, styles.header]}>
                    <AdviceTabs tabs={tabs} selectedTab={selectedTab} onSelectTab={selectTab} />
                    {canPick && <PickFilter onOpen={() => selectTab('pick')} onOpenHeroPool={onOpenHeroPool} />}
                </View>
                {selectedTab === 'pick' && <PickSuggestions />}
                {selectedTab === 'ban' && <BanSuggestions />}
                {isMatchSelected && <MatchSummary onOpenBuild={onOpenBuild} onNextMatch={onNextMatch} />}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    section: {flexGrow: 1},
    suggestions: {backgroundColor: colors.surface},
    header: {gap: spacing.xs, paddingHorizontal: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider},
});
