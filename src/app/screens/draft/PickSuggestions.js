import {Button, EmptyState} from 'app/components';
import {describePick, useLocalization} from 'app/i18n';
import {useActions, useDraft, usePickSuggestions, useUsablePreparations} from 'app/store';
import {findEmptySlot} from 'core/draft';
import {SuggestionList} from './SuggestionList';

export function PickSuggestions({filter, onClearFilter, onAddPreparation}) {
    const {t} = useLocalization();
    const {addPick} = useActions();
    const draft = useDraft();
    const suggestions = usePickSuggestions(filter);
    const hasPreparations = useUsablePreparations().length > 0;

    if (findEmptySlot(draft, 'allies') === null) {
        return <EmptyState {...t('suggestions.empty.picksComplete')} />;
    }
    if (filter.isMyHeroesOnly && !hasPreparations) {
        return (
            <EmptyState {...t('suggestions.empty.noPreparations')}>
                <Button label={t('preparation.addTitle')} icon="plus" onPress={onAddPreparation} />
            </EmptyState>
        );
    }
    if (suggestions.length === 0) {
        return (
            <EmptyState {...t('suggestions.empty.noMatches')}>
                <Button label={t('filter.clear')} onPress={onClearFilter} />
            </EmptyState>
        );
    }

    return (
        <SuggestionList
            suggestions={suggestions}
            describeSuggestion={describePick}
            actionLabel={t('suggestions.pick')}
            actionIcon="plus-circle-outline"
            onSelectHero={(heroId) => addPick({heroId, lane: filter.lane})}
        />
    );
}
