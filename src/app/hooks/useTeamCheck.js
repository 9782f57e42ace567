import {useLocalization} from 'app/i18n';
import {useActions, useDraftContext} from 'app/store';
import {checkTeam} from 'core/suggestions';
import {useMyHeroes} from './useMyHeroes';

function describeGap({type}, openLanes, {t, joinWords}) {
    const description = t(`teamCheck.gaps.${type}.description`);
    if (type !== 'openLanes') {
        const title = t(`teamCheck.gaps.${type}.title`);

        return {icon: 'alert-circle', color: 'accent', title, shortTitle: title, description};
    }
    const laneNames = openLanes.map((lane) => t(`lanes.${lane}`));

    return {
        icon: 'map-marker-outline',
        color: 'secondary',
        title: t('teamCheck.gaps.openLanes.title', {count: openLanes.length, lanes: joinWords(laneNames, 'and')}),
        shortTitle: t('teamCheck.openLaneCount', {count: openLanes.length}),
        description,
    };
}

/** Returns the result of `checkTeam` with each gap's icon and texts, or null with fewer than three allies. */
export function useTeamCheck() {
    const localization = useLocalization();
    const {addPick} = useActions();
    const {catalog, draft, rankBand} = useDraftContext();
    const myHeroes = useMyHeroes();
    const teamCheck = checkTeam({catalog, draft, rankBand, myHeroes});
    if (teamCheck === null) {
        return null;
    }

    return {
        ...teamCheck,
        gaps: teamCheck.gaps.map((gap) => ({...gap, ...describeGap(gap, teamCheck.openLanes, localization)})),
        pickGapHero: ({heroId, lane}) => addPick({heroId, lane}),
    };
}
