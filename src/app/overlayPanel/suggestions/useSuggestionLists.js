import {useBanSuggestions} from 'app/hooks/useBanSuggestions';
import {useOverridableValue} from 'app/hooks/useOverridableValue';
import {usePickSuggestions} from 'app/hooks/usePickSuggestions';
import {useAppState} from 'app/store';
import {isBanPhase} from 'core/draft';

const ROW_COUNT = 3;

/**
 * Returns the current phase's list as `mainList` and the other as `sideList`, until the player swaps them. Each list is
 * `{kind, suggestions, onSelectHero}`.
 */
export function useSuggestionLists() {
    const picks = usePickSuggestions();
    const bans = useBanSuggestions();
    const [prefersBans, setPrefersBans] = useOverridableValue(useAppState((state) => isBanPhase(state.draft)));
    const doBansLead = prefersBans && !bans.areBansFull;
    const pickList = {
        kind: 'pick',
        suggestions: picks.suggestions.slice(0, ROW_COUNT),
        onSelectHero: picks.pickHero,
    };
    const banList = {kind: 'ban', suggestions: bans.suggestions.slice(0, ROW_COUNT), onSelectHero: bans.banHero};

    return {
        mainList: doBansLead ? banList : pickList,
        sideList: doBansLead ? pickList : banList,
        swapLists: () => setPrefersBans(!doBansLead),
        offeredLanes: picks.offeredLanes,
        isTeamFull: picks.isTeamFull,
    };
}
