import {createTrialState, FIXABLE_CONFLICT, LONG_NAMES, MID_DRAFT, MY_TURN, PREPARED_DRAFT} from '../storedStates';

export function listPanelScenes(t) {
    const lastEnemy = t('slot.enemies', {number: 5});

    return {
        panel: {state: PREPARED_DRAFT},
        'panel-my-turn': {state: {...MY_TURN, ...createTrialState(23.8)}},
        'panel-conflict': {state: FIXABLE_CONFLICT},
        'panel-complete': {state: LONG_NAMES},
        'panel-picker': {state: MID_DRAFT, taps: [lastEnemy]},
        'panel-picker-initial': {state: MID_DRAFT, taps: [lastEnemy, 'L']},
        'panel-bans': {state: MID_DRAFT, taps: [/^(8 bans?|bans? 8\/10)$/i]},
        'panel-reset': {state: MID_DRAFT, taps: [t('common.reset')]},
    };
}
