import {createStore} from 'zustand/vanilla';
import {findUndoneChange, getStepAfterFirstPick, getStepAfterGroup, getStepAfterHero} from 'core/entry';

/**
 * Creates the store of one visit to the picker, which applies the steps of core/entry. Its state has the `slot` to
 * fill, the keypad's `selectedKey`, the `lastChange` to report, and whether it `asksFirstPick`. `onFinish` is called
 * for a step that returns to the suggestions.
 */
export function createHeroEntry({appStore, initialSlot, onFinish}) {
    const {setHero, setFirstPickGroup, endBans, undoDraftChange} = appStore.actions;
    const store = createStore(() => ({slot: initialSlot, selectedKey: null, lastChange: null, asksFirstPick: false}));
    const getSlot = () => store.getState().slot;
    const getDraft = () => appStore.getState().draft;
    const getHero = (heroId) => appStore.getState().catalog.heroesById.get(heroId);

    function applyStep({slot, endsBans = false, asksFirstPick = false}, lastChange = null) {
        if (endsBans) {
            endBans();
        }
        if (slot === null) {
            onFinish();
        } else {
            store.setState({slot, selectedKey: null, lastChange, asksFirstPick});
        }
    }

    const actions = {
        enterHero(heroId) {
            const slot = getSlot();
            const previousDraft = getDraft();
            const draft = setHero({...slot, heroId});
            applyStep(getStepAfterHero({previousDraft, draft, slot}), {type: 'added', slot, hero: getHero(heroId)});
        },

        undoEntry() {
            const previousDraft = getDraft();
            const {type, slot, heroId} = findUndoneChange({previousDraft, draft: undoDraftChange(), slot: getSlot()});
            applyStep({slot}, {type, slot, hero: getHero(heroId)});
        },

        stateFirstPick(firstPickGroup) {
            applyStep(getStepAfterFirstPick({draft: setFirstPickGroup({firstPickGroup}), slot: getSlot()}));
        },

        selectGroup(slotGroup) {
            // A second tap on the selected tab must not dismiss the question that the first one opened.
            const {slot, asksFirstPick} = store.getState();
            if (!asksFirstPick || slotGroup !== slot.slotGroup) {
                applyStep(getStepAfterGroup({draft: getDraft(), slot, slotGroup}));
            }
        },

        selectKey: (selectedKey) => store.setState({selectedKey}),
        askFirstPick: () => store.setState({asksFirstPick: true}),
    };

    return {...store, actions};
}
