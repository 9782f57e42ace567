/** @typedef {import('./draftState').DraftState} DraftState */
/** @typedef {import('./draftState').Slot} Slot */
/** @typedef {import('./draftState').SlotGroup} SlotGroup */

export {addBan, addPick, clearSlot, removeUnknownHeroes, resetDraft, setHero, setLane} from './draftActions';
export {
    createEmptyDraft,
    findEmptySlot,
    indexSlotGroupsByHeroId,
    isDraftEmpty,
    isMySlot,
    listHeroIds,
    SLOT_GROUPS,
    TEAM_SIZE,
    TEAM_SLOT_INDEXES,
} from './draftState';
export {findNextEntrySlot, isBanPhase} from './entryOrder';
export {applyLaneFix, findLaneFix} from './laneFix';
export {findLaneConflicts, getDefaultPickLane, listConflictingAllyIds, listOpenLanes} from './lanes';
