import {EmptyState} from 'app/components';
import {useBanSuggestions} from 'app/hooks/useBanSuggestions';
import {describeBan, useLocalization} from 'app/i18n';
import {SuggestionList} from './SuggestionList';

export function BanSuggestions() {
    const {t} = useLocalization();
    const {suggestions, areBansFull, banHero} = useBanSuggestions();

    if (areBansFull) {
        return <EmptyState {...t('suggestions.empty.bansComplete')} />;
    }

    return (
        <SuggestionList
            suggestions={suggestions}
            describeSuggestion={describeBan}
            actionLabel={t('suggestions.ban')}
            actionIcon="cancel"
            onSelectHero={banHero}
        />
    );
}
