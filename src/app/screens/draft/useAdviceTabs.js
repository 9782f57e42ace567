import {useOverridableValue} from 'app/hooks/useOverridableValue';
import {useAppState} from 'app/store';
import {arePicksComplete, isBanPhase} from 'core/draft';
import {isMatchReady} from 'core/match';

function getPhaseTab(draft) {
    if (arePicksComplete(draft)) {
        return 'match';
    }

    return isBanPhase(draft) ? 'ban' : 'pick';
}

/** The selected tab follows the draft's phase. The player's own choice holds until the phase changes. */
export function useAdviceTabs() {
    const phaseTab = useAppState(({draft}) => getPhaseTab(draft));
    const hasMatchTab = useAppState(({draft}) => isMatchReady(draft));
    const [chosenTab, selectTab] = useOverridableValue(phaseTab);
    const tabs = hasMatchTab ? ['pick', 'ban', 'match'] : ['pick', 'ban'];

    return {tabs, selectedTab: tabs.includes(chosenTab) ? chosenTab : phaseTab, selectTab};
}
