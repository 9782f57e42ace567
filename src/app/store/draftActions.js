import {
    addBan,
    addPick,
    applyLaneFix,
    clearSlot,
    createEmptyDraft,
    removeUnknownHeroes,
    resetDraft,
    setHero,
    setLane,
} from 'core/draft';

const STORAGE_KEY = 'draft';
const MAX_HISTORY_LENGTH = 200;

/** The undoable actions and `undoDraftChange` return the resulting draft. */
export function createDraftActions({store, repository, showToast}) {
    function isCurrentDraft(draft) {
        return JSON.stringify(draft) === JSON.stringify(store.getState().draft);
    }

    /** Applies `changes` to the state, and saves `changes.draft` when it differs from the current one. */
    function commitChanges(changes) {
        if (!isCurrentDraft(changes.draft)) {
            repository.writeValue(STORAGE_KEY, changes.draft).catch(() => showToast('saveFailed'));
        }
        store.setState(changes);
    }

    /** Wraps a core function `({catalog, draft, ...options}) => draft` as an action that Undo can revert. */
    function createUndoableAction(changeDraft) {
        return (options) => {
            const {catalog, draft, draftHistory} = store.getState();
            const updatedDraft = changeDraft({...options, catalog, draft});
            if (!isCurrentDraft(updatedDraft)) {
                commitChanges({draft: updatedDraft, draftHistory: [...draftHistory, draft].slice(-MAX_HISTORY_LENGTH)});
            }

            return updatedDraft;
        };
    }

    return {
        setHero: createUndoableAction(setHero),
        clearSlot: createUndoableAction(clearSlot),
        setLane: createUndoableAction(setLane),
        addPick: createUndoableAction(addPick),
        addBan: createUndoableAction(addBan),
        applyLaneFix: createUndoableAction(applyLaneFix),
        resetDraft: createUndoableAction(resetDraft),
        setMySlot: createUndoableAction(({draft, slotIndex}) => ({...draft, myIndex: slotIndex})),

        undoDraftChange() {
            const {draftHistory} = store.getState();
            if (draftHistory.length > 0) {
                commitChanges({draft: draftHistory.at(-1), draftHistory: draftHistory.slice(0, -1)});
            }

            return store.getState().draft;
        },

        async loadDraft() {
            const draft = (await repository.readValueOrNull(STORAGE_KEY)) ?? createEmptyDraft();
            store.setState(({catalog}) => ({draft: removeUnknownHeroes({catalog, draft})}));
        },

        /** Switches to a new catalog. The undo history is dropped because it may hold heroes that the catalog lacks. */
        replaceCatalog(catalog) {
            const draft = removeUnknownHeroes({catalog, draft: store.getState().draft});
            commitChanges({catalog, draft, draftHistory: []});
        },
    };
}
