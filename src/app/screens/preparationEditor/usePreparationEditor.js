import {useState} from 'react';
import {useCatalog, useUsablePreparations} from 'app/store';
import {resolveForm, setFormHero, setFormLane} from 'core/preparationForm';
import {EDITOR_STEPS} from './editorSteps';

function getLastEnabledStep(resolvedForm) {
    if (resolvedForm === null) {
        return 'heroId';
    }

    return resolvedForm.hasIncompleteTalents ? 'emblemId' : 'spellId';
}

/**
 * Holds the editor's form and step. `resolvedForm` is null until there is a hero.
 *
 * @param {{initialForm: import('core/preparationForm').PreparationForm, firstStep: string, onClose: () => void}} options
 */
export function usePreparationEditor({initialForm, firstStep, onClose}) {
    const catalog = useCatalog();
    const preparations = useUsablePreparations();
    const [form, setForm] = useState(initialForm);
    const [selectedStep, selectStep] = useState(firstStep);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const resolvedForm = resolveForm({catalog, preparations, form});
    const step = resolvedForm ? selectedStep : 'heroId';
    const stepIndex = EDITOR_STEPS.indexOf(step);
    const showPreviousStep = () => selectStep(EDITOR_STEPS[stepIndex - 1]);

    return {
        resolvedForm,
        editedPreparation: form.editedPreparation,
        step,
        lastEnabledStep: getLastEnabledStep(resolvedForm),
        isConfirmingDiscard,
        selectStep,
        showPreviousStep,
        showNextStep: () => selectStep(EDITOR_STEPS[stepIndex + 1]),
        selectLane: (lane) => setForm(setFormLane({preparations, form, lane})),
        updateLoadout: (changes) => setForm({...form, ...changes}),
        cancelDiscard: () => setIsConfirmingDiscard(false),

        selectHero(heroId) {
            setForm(setFormHero({catalog, form, heroId}));
            selectStep('lane');
        },

        /** Returns to the previous step, as far as `firstStep`. From there it leaves, or asks about unsaved changes. */
        goBack() {
            if (stepIndex > EDITOR_STEPS.indexOf(firstStep)) {
                showPreviousStep();
            } else if (resolvedForm?.hasUnsavedChanges) {
                setIsConfirmingDiscard(true);
            } else {
                onClose();
            }
        },
    };
}
