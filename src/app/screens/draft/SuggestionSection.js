import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOverridableValue} from 'app/hooks/useOverridableValue';
import {useAppState} from 'app/store';
import {colors, layout, spacing} from 'app/theme';
import {getDefaultPickLane, isBanPhase} from 'core/draft';
import {BanSuggestions} from './BanSuggestions';
import {PickFilter} from './PickFilter';
import {PickSuggestions} from './PickSuggestions';
import {SuggestionTabs} from './SuggestionTabs';

export function SuggestionSection({onAddPreparation}) {
    const [tab, setTab] = useOverridableValue(useAppState(({draft}) => (isBanPhase(draft) ? 'ban' : 'pick')));
    const [lane, setLane] = useOverridableValue(useAppState(({draft}) => getDefaultPickLane(draft)));
    const [isMyHeroesOnly, setIsMyHeroesOnly] = useState(false);
    const filter = {lane, isMyHeroesOnly};

    function changeFilter(changedFilter) {
        setLane(changedFilter.lane);
        setIsMyHeroesOnly(changedFilter.isMyHeroesOnly);
        setTab('pick');
    }

    return (
        <View style={styles.section}>
            <View style={[layout.spreadRow, styles.header]}>
                <SuggestionTabs selectedTab={tab} onSelectTab={setTab} />
                <PickFilter filter={filter} onChange={changeFilter} />
            </View>
            {tab === 'pick' ? (
                <PickSuggestions
                    filter={filter}
                    onClearFilter={() => changeFilter({lane: null, isMyHeroesOnly: false})}
                    onAddPreparation={onAddPreparation}
                />
            ) : (
                <BanSuggestions />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {flexGrow: 1, backgroundColor: colors.surface},
    header: {paddingHorizontal: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.divider},
});
