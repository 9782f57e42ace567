import {
    addBan,
    addPick,
    applyLaneFix,
    clearSlot,
    createEmptyDraft,
    hasNewAlly,
    moveMarker,
    removeUnknownHeroes,
    resetDraft,
    revertDraft,
    setHero,
    setLane,
    setLaneOpponent,
} from 'core/draft';
import {indexMyHeroes} from 'core/myHeroes';

const MAX_HISTORY_LENGTH = 200;

export const INITIAL_DRAFT_STATE = {
    draft: createEmptyDraft(),
    /** Earlier drafts as `{draft, isReset}`, oldest first. `isReset` is true when a Reset replaced that draft. */
    draftHistory: [],
    /** The lane filter that the player chose, as `{lane}`; null while the default filter applies. */
    chosenFilter: null,
};

function areDraftsEqual(first, second) {
    return JSON.stringify(first) === JSON.stringify(second);
}

function appendToHistory({draft, draftHistory}, {isReset}) {
    return [...draftHistory, {draft, isReset}].slice(-MAX_HISTORY_LENGTH);
}

/** Each action that changes the draft for the player returns the resulting draft. */
export function createDraftActions({store, bindStoredValue}) {
    const storedDraft = bindStoredValue({key: 'draft', onLoad: (draft) => adoptDraft(store.getState().catalog, draft)});

    /** The undo history is dropped because it may hold heroes that `catalog` lacks. */
    function adoptDraft(catalog, draft) {
        store.setState({catalog, draft: removeUnknownHeroes({catalog, draft}), draftHistory: []});
    }

    /** Applies the state changes that `getChanges(state)` returns, and saves the draft. */
    function commitChanges(getChanges) {
        storedDraft.applyPlayerChange(() => store.setState(getChanges));

        return store.getState().draft;
    }

    /** Wraps a core function `({catalog, draft, ...options}) => draft` as an action that is one undo step. */
    function createUndoableAction(changeDraft) {
        return (options) =>
            commitChanges((state) => {
                const draft = changeDraft({...options, catalog: state.catalog, draft: state.draft});
                if (areDraftsEqual(draft, state.draft)) {
                    return state;
                }

                return {
                    draft,
                    draftHistory: appendToHistory(state, {isReset: false}),
                    chosenFilter: hasNewAlly(state.draft, draft) ? null : state.chosenFilter,
                };
            });
    }

    return {
        setHero: createUndoableAction(setHero),
        clearSlot: createUndoableAction(clearSlot),
        setLane: createUndoableAction(setLane),
        moveMarker: createUndoableAction(moveMarker),
        addPick: createUndoableAction((options) => addPick({...options, myHeroes: indexMyHeroes(store.getState())})),
        addBan: createUndoableAction(addBan),
        applyLaneFix: createUndoableAction(applyLaneFix),

        // These three record a statement about the match, and are no undo step.
        setFirstPickGroup: ({firstPickGroup}) => commitChanges(({draft}) => ({draft: {...draft, firstPickGroup}})),
        setLaneOpponent: ({heroId}) => commitChanges(({draft}) => ({draft: setLaneOpponent({draft, heroId})})),
        endBans: () => commitChanges(({draft}) => ({draft: {...draft, areBansEnded: true}})),

        chooseLaneFilter: ({lane}) => store.setState({chosenFilter: {lane}}),

        /** Always an undo step, also on an empty draft, so that the history marks where the match begins. */
        resetDraft: (options) =>
            commitChanges((state) => ({
                draft: resetDraft({...options, draft: state.draft}),
                draftHistory: appendToHistory(state, {isReset: true}),
                chosenFilter: null,
            })),

        undoDraftChange: () =>
            commitChanges((state) => {
                if (state.draftHistory.length === 0) {
                    return state;
                }
                const {draft: previousDraft, isReset} = state.draftHistory.at(-1);

                return {
                    draft: isReset ? previousDraft : revertDraft({draft: state.draft, previousDraft}),
                    draftHistory: state.draftHistory.slice(0, -1),
                };
            }),

        loadDraft: storedDraft.synchronize,
        replaceCatalog: (catalog) =>
            storedDraft.applyAutomaticChange(() => adoptDraft(catalog, store.getState().draft)),
    };
}
