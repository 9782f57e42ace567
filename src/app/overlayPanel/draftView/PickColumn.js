import {StyleSheet} from 'react-native';
import {IconLabel, Touchable} from 'app/components';
import {useOverridableValue} from 'app/hooks/useOverridableValue';
import {describePick, useLocalization} from 'app/i18n';
import {useActions, useDraft, usePickSuggestions} from 'app/store';
import {spacing} from 'app/theme';
import {findEmptySlot, getDefaultPickLane} from 'core/draft';
import {SuggestionColumn} from './SuggestionColumn';

export function PickColumn() {
    const {t} = useLocalization();
    const {addPick} = useActions();
    const draft = useDraft();
    const defaultLane = getDefaultPickLane(draft);
    const [lane, setLane] = useOverridableValue(defaultLane);
    const suggestions = usePickSuggestions({lane});
    const isComplete = findEmptySlot(draft, 'allies') === null;

    const laneToggle = defaultLane && (
        <Touchable
            role="switch"
            aria-checked={lane !== null}
            onPress={() => setLane(lane ? null : defaultLane)}
            style={styles.laneToggle}>
            <IconLabel
                icon="filter-variant"
                color={lane ? 'accent' : 'secondary'}
                label={lane ? t(`lanes.${lane}`) : t('filter.allLanes')}
            />
        </Touchable>
    );

    return (
        <SuggestionColumn
            action={{icon: 'plus-circle-outline', color: 'ally', label: t('suggestions.pick')}}
            headerControl={laneToggle}
            suggestions={isComplete ? [] : suggestions}
            emptyMessage={t(isComplete ? 'suggestions.empty.picksComplete.title' : 'suggestions.empty.noMatches.title')}
            describeSuggestion={describePick}
            onSelectHero={(heroId) => addPick({heroId, lane})}
        />
    );
}

const styles = StyleSheet.create({
    laneToggle: {alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.sm},
});
