import {setHero} from 'core/draft';
import {getStepAfterFirstPick, getStepAfterGroup, getStepAfterHero} from 'core/entry';

/** Runs the panel's entry logic without a UI. `slot` is null while the panel shows the suggestions. */
export function createPickerSimulator({catalog, draft}) {
    function applyStep({slot, endsBans, asksFirstPick}) {
        picker.slot = slot;
        picker.asksFirstPick = asksFirstPick;
        if (endsBans) {
            picker.draft = {...picker.draft, areBansEnded: true};
        }
    }

    const picker = {
        draft,
        slot: null,
        asksFirstPick: false,

        openSlot(slot) {
            picker.slot = slot;
        },

        enterHero(heroId) {
            const {draft: previousDraft, slot} = picker;
            picker.draft = setHero({catalog, draft: previousDraft, ...slot, heroId});
            applyStep(getStepAfterHero({previousDraft, draft: picker.draft, slot}));
        },

        selectGroup(slotGroup) {
            applyStep(getStepAfterGroup({draft: picker.draft, slot: picker.slot, slotGroup}));
        },

        stateFirstPick(firstPickGroup) {
            picker.draft = {...picker.draft, firstPickGroup};
            applyStep(getStepAfterFirstPick({draft: picker.draft, slot: picker.slot}));
        },
    };

    return picker;
}
