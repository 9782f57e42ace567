import {useState} from 'react';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {LANE_ICONS, SLOT_GROUP_ICONS} from 'app/theme';
import {LANES} from 'core/content';
import {countPicks, getMyLane, listHeroIds, TEAM_SLOT_INDEXES} from 'core/draft';

/**
 * Holds the three choices of Reset's confirmation until `confirm` applies them. Each choice is
 * `{label, options: [{value, title, icon?}], selectedValue, onSelect}`.
 */
export function useNextMatchSetup() {
    const {t, joinWords} = useLocalization();
    const {resetDraft} = useActions();
    const draft = useDraft();
    const [myIndex, setMyIndex] = useState(draft.myIndex);
    const [myLane, setMyLane] = useState(getMyLane(draft));
    const [firstPickGroup, setFirstPickGroup] = useState(null);
    const pickCount = countPicks(draft);
    const banCount = listHeroIds(draft, 'bans').length;
    const countTexts = [
        pickCount > 0 && t('nextMatch.pickCount', {count: pickCount}),
        banCount > 0 && t('nextMatch.banCount', {count: banCount}),
    ].filter(Boolean);

    return {
        position: {
            label: t('nextMatch.position'),
            options: TEAM_SLOT_INDEXES.map((slotIndex) => ({value: slotIndex, title: String(slotIndex + 1)})),
            selectedValue: myIndex,
            onSelect: setMyIndex,
        },
        lane: {
            label: t('lane.mine'),
            options: [
                ...LANES.map((lane) => ({value: lane, title: t(`lanes.${lane}`), icon: LANE_ICONS[lane]})),
                {value: null, title: t('nextMatch.noLane'), icon: 'minus-circle-outline'},
            ],
            selectedValue: myLane,
            onSelect: setMyLane,
        },
        firstPick: {
            label: t('nextMatch.firstPick'),
            options: [
                {value: 'allies', title: t('nextMatch.teams.allies'), icon: SLOT_GROUP_ICONS.allies},
                {value: 'enemies', title: t('nextMatch.teams.enemies'), icon: SLOT_GROUP_ICONS.enemies},
                {value: null, title: t('nextMatch.teams.unknown'), icon: 'help-circle-outline'},
            ],
            selectedValue: firstPickGroup,
            onSelect: setFirstPickGroup,
        },
        hasHeroes: countTexts.length > 0,
        countsText: joinWords(countTexts, 'and'),
        confirm: () => resetDraft({myIndex, myLane, firstPickGroup}),
    };
}
