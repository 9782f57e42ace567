import {createStore} from 'zustand/vanilla';
import {createHeroEntry} from 'app/overlayPanel/picker/createHeroEntry';
import {createDraftActions, INITIAL_DRAFT_STATE} from 'app/store/draftActions';

const UNSTORED_VALUE = {applyPlayerChange: (changeState) => changeState()};

/** Runs the panel's entry logic without a UI or storage. `slot` is null while the panel shows the suggestions. */
export function createPickerSimulator({catalog, draft}) {
    const store = createStore(() => ({...INITIAL_DRAFT_STATE, catalog, draft}));
    const appStore = {...store, actions: createDraftActions({store, bindStoredValue: () => UNSTORED_VALUE})};
    let entry = null;

    function openSlot(slot) {
        entry = slot && createHeroEntry({appStore, initialSlot: slot, onFinish: () => openSlot(null)});
    }

    return {
        get draft() {
            return store.getState().draft;
        },
        get slot() {
            return entry?.getState().slot ?? null;
        },
        get asksFirstPick() {
            return entry?.getState().asksFirstPick ?? false;
        },
        openSlot,
        enterHero: (heroId) => entry.actions.enterHero(heroId),
        selectGroup: (slotGroup) => entry.actions.selectGroup(slotGroup),
        stateFirstPick: (firstPickGroup) => entry.actions.stateFirstPick(firstPickGroup),
    };
}
