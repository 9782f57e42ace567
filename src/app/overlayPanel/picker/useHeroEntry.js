import {useState} from 'react';
import {useActions, useCatalog, useDraft} from 'app/store';
import {findUndoneChange, getStepAfterFirstPick, getStepAfterGroup, getStepAfterHero} from 'core/entry';

/**
 * Applies the steps of core/entry to the picker's state: the `slot` to fill, the `lastChange` to report, and whether
 * it `asksFirstPick`. Calls `onFinish` for a step that returns to the suggestions.
 */
export function useHeroEntry(initialSlot, onFinish) {
    const {setHero, setFirstPickGroup, endBans, undoDraftChange} = useActions();
    const {heroesById} = useCatalog();
    const draft = useDraft();
    const [entry, setEntry] = useState({slot: initialSlot});
    const {slot} = entry;

    function applyStep(step, lastChange) {
        if (step.endsBans) {
            endBans();
        }
        if (step.slot === null) {
            onFinish();
        } else {
            setEntry({slot: step.slot, asksFirstPick: step.asksFirstPick, lastChange});
        }
    }

    function enterHero(heroId) {
        const step = getStepAfterHero({previousDraft: draft, draft: setHero({...slot, heroId}), slot});
        applyStep(step, {type: 'added', slot, hero: heroesById.get(heroId)});
    }

    function undoEntry() {
        const change = findUndoneChange({previousDraft: draft, draft: undoDraftChange(), slot});
        setEntry({slot: change.slot, lastChange: {...change, hero: heroesById.get(change.heroId)}});
    }

    return {
        ...entry,
        enterHero,
        undoEntry,
        selectGroup: (slotGroup) => applyStep(getStepAfterGroup({draft, slot, slotGroup})),
        askFirstPick: () => setEntry({slot, asksFirstPick: true}),
        stateFirstPick: (firstPickGroup) =>
            applyStep(getStepAfterFirstPick({draft: setFirstPickGroup({firstPickGroup}), slot})),
    };
}
