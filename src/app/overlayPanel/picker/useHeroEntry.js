import {useState} from 'react';
import {useActions, useDraft} from 'app/store';
import {findEmptySlot, findNextEntrySlot} from 'core/draft';

/** Tracks the slot that the picker fills, which advances with each hero and steps back with Undo. */
export function useHeroEntry(initialSlot, onFinish) {
    const {setHero, undoDraftChange} = useActions();
    const draft = useDraft();
    const [slot, setSlot] = useState(initialSlot);
    const [filledSlots, setFilledSlots] = useState([]);

    function enterHero(heroId) {
        const isReplacement = draft[slot.slotGroup][slot.slotIndex] !== null;
        const updatedDraft = setHero({...slot, heroId});
        const nextSlot = isReplacement ? null : findNextEntrySlot(updatedDraft, slot);
        if (nextSlot === null) {
            onFinish();
        } else {
            setFilledSlots([...filledSlots, slot]);
            setSlot(nextSlot);
        }
    }

    function undoEntry() {
        const restoredDraft = undoDraftChange();
        setSlot(filledSlots.at(-1) ?? findEmptySlot(restoredDraft, slot.slotGroup) ?? slot);
        setFilledSlots(filledSlots.slice(0, -1));
    }

    return {
        slot,
        lastFilledSlot: filledSlots.at(-1),
        enterHero,
        undoEntry,
        selectGroup: (slotGroup) => setSlot(findEmptySlot(draft, slotGroup) ?? slot),
    };
}
