import {EmptyState} from 'app/components';
import {describeBan, useLocalization} from 'app/i18n';
import {useActions, useBanSuggestions, useDraft} from 'app/store';
import {findEmptySlot} from 'core/draft';
import {SuggestionList} from './SuggestionList';

export function BanSuggestions() {
    const {t} = useLocalization();
    const {addBan} = useActions();
    const draft = useDraft();
    const suggestions = useBanSuggestions();

    if (findEmptySlot(draft, 'bans') === null) {
        return <EmptyState {...t('suggestions.empty.bansComplete')} />;
    }

    return (
        <SuggestionList
            suggestions={suggestions}
            describeSuggestion={describeBan}
            actionLabel={t('suggestions.ban')}
            actionIcon="cancel"
            onSelectHero={(heroId) => addBan({heroId})}
        />
    );
}
