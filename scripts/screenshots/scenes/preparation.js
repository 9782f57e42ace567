import {PREPARATIONS} from '../storedStates';

export function listPreparationScenes(t) {
    const preparation = t('tabs.Preparation');
    const editorTaps = [
        preparation,
        t('preparation.addTitle'),
        'Alice',
        t('preparation.advance.lane'),
        t('preparation.advance.emblemId'),
    ];

    return {
        'preparation-empty': {taps: [preparation]},
        preparation: {state: PREPARATIONS, taps: [preparation]},
        'preparation-step-1': {taps: editorTaps.slice(0, 2)},
        'preparation-step-2': {taps: editorTaps.slice(0, 3)},
        'preparation-step-3': {taps: editorTaps.slice(0, 4)},
        'preparation-step-4': {taps: editorTaps},
        'preparation-deleted': {state: PREPARATIONS, taps: [preparation, 'Chou', t('common.delete')]},
        'preparation-overwrite': {
            state: PREPARATIONS,
            taps: [preparation, 'Chou', 'Lane', 'Roam', 'Spell', t('preparation.advance.spellId')],
        },
    };
}
