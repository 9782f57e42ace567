import {FIXABLE_CONFLICT, LONG_NAMES, MID_DRAFT, MY_TURN, PREPARED_DRAFT, UNFIXABLE_CONFLICT} from '../storedStates';

export function listDraftScenes(t) {
    return {
        'draft-empty': {},
        'draft-my-turn': {state: MY_TURN},
        draft: {state: PREPARED_DRAFT},
        'draft-conflict': {state: FIXABLE_CONFLICT},
        'draft-conflict-no-fix': {state: UNFIXABLE_CONFLICT},
        'draft-complete': {state: LONG_NAMES},
        'draft-my-heroes-empty': {taps: [t('filter.title'), t('filter.myHeroes'), t('common.done')]},
        'sheet-filter': {state: MY_TURN, taps: [t('filter.title')]},
        'sheet-team-check': {state: MID_DRAFT, taps: [t('teamCheck.title')]},
        'sheet-rank': {state: MID_DRAFT, taps: [t('rank.title')]},
        'sheet-lane': {state: MID_DRAFT, taps: [t('lane.ofSlot', {name: t('slot.allies', {number: 3})})]},
        'sheet-reset': {state: MID_DRAFT, taps: [t('common.reset')]},
    };
}
