import {createTrialState} from '../storedStates';
import {skipToLastMinutes} from '../trialSteps';

export function listOverlayScenes(t) {
    const overlay = t('tabs.Overlay');

    return {
        'overlay-not-started': {taps: [overlay]},
        'overlay-running': {state: createTrialState(5.6), taps: [overlay, t('overlay.start')]},
        'overlay-last-minutes': {taps: [overlay, t('overlay.start'), skipToLastMinutes]},
        'overlay-locked': {state: createTrialState(25), taps: [overlay, t('overlay.start')]},
        'overlay-ad-failed': {
            state: createTrialState(25),
            controls: {'Ad outcome': 'failed'},
            taps: [overlay, t('overlay.watchAd')],
        },
        'overlay-ad-pending': {
            state: createTrialState(25),
            controls: {'Ad outcome': 'pending'},
            taps: [overlay, t('overlay.watchAd')],
        },
        'overlay-unlocked': {state: createTrialState(25), taps: [overlay, t('overlay.watchAd')]},
        'overlay-explainer': {controls: {Permission: 'missing'}, taps: [overlay, t('overlay.start')]},
        'overlay-start-failed': {controls: {Permission: 'start fails'}, taps: [overlay, t('overlay.start')]},
        'overlay-unavailable': {controls: {Permission: 'unavailable'}, taps: [overlay]},
    };
}
