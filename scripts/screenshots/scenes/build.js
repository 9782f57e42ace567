import {FALLBACK_BUILD, LONG_NAMES, PREPARED_DRAFT} from '../storedStates';

export function listBuildScenes(t) {
    return {
        build: {state: PREPARED_DRAFT, taps: [t('slot.mine')]},
        'build-jungle': {state: LONG_NAMES, taps: [t('slot.mine')]},
        'build-fallback': {state: FALLBACK_BUILD, taps: [t('slot.mine')]},
    };
}
