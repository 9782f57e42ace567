import {describeBan, useLocalization} from 'app/i18n';
import {useActions, useBanSuggestions, useDraft} from 'app/store';
import {findEmptySlot} from 'core/draft';
import {SuggestionColumn} from './SuggestionColumn';

export function BanColumn() {
    const {t} = useLocalization();
    const {addBan} = useActions();
    const suggestions = useBanSuggestions();
    const isComplete = findEmptySlot(useDraft(), 'bans') === null;

    return (
        <SuggestionColumn
            action={{icon: 'cancel', color: 'enemy', label: t('suggestions.ban')}}
            suggestions={isComplete ? [] : suggestions}
            emptyMessage={t('suggestions.empty.bansComplete.title')}
            describeSuggestion={describeBan}
            onSelectHero={(heroId) => addBan({heroId})}
        />
    );
}
