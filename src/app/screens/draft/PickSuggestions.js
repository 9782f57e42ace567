import {Button, EmptyState} from 'app/components';
import {usePickSuggestions} from 'app/hooks/usePickSuggestions';
import {describePick, useLocalization} from 'app/i18n';
import {useAppState} from 'app/store';
import {OpenLaneOffers} from './OpenLaneOffers';
import {SuggestionList} from './SuggestionList';

export function PickSuggestions() {
    const {t} = useLocalization();
    const {suggestions, isTeamFull, offeredLanes, setLaneFilter, pickHero} = usePickSuggestions();
    const isMyHeroesFirst = useAppState(({settings}) => settings.isMyHeroesFirst);

    if (isTeamFull) {
        return <EmptyState {...t('suggestions.empty.picksComplete')} />;
    }
    if (suggestions.length === 0) {
        return (
            <EmptyState {...t('suggestions.empty.noMatches')}>
                <Button label={t('filter.clear')} onPress={() => setLaneFilter(null)} />
            </EmptyState>
        );
    }

    return (
        <>
            {offeredLanes.length > 0 && <OpenLaneOffers lanes={offeredLanes} onSelectLane={setLaneFilter} />}
            <SuggestionList
                suggestions={suggestions}
                leadingRowCount={isMyHeroesFirst ? suggestions.filter(({isMyHero}) => isMyHero).length : 0}
                describeSuggestion={describePick}
                actionLabel={t('suggestions.pick')}
                actionIcon="plus-circle-outline"
                onSelectHero={pickHero}
            />
        </>
    );
}
