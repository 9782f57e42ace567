import {FIXABLE_CONFLICT, LONG_NAMES, MY_TURN, PREPARED_DRAFT} from '../storedStates';

export function listMatchScenes(t) {
    return {
        'panel-build': {state: PREPARED_DRAFT, taps: [/build/i]},
        'panel-build-jungle': {state: LONG_NAMES, taps: [/build/i]},
        'panel-slot-editor': {state: FIXABLE_CONFLICT, taps: [t('slot.allies', {number: 3})]},
        'panel-slot-editor-empty': {state: MY_TURN, taps: [t('panel.lanes')]},
    };
}
