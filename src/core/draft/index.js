/** @typedef {import('./draftState').DraftState} DraftState */
/** @typedef {import('./draftState').Slot} Slot */
/** @typedef {import('./draftState').SlotGroup} SlotGroup */

export {addBan, addPick, clearSlot, removeUnknownHeroes, resetDraft, setHero, setLane} from './draftActions';
export {
    createEmptyDraft,
    findEmptySlot,
    indexSlotGroupsByHeroId,
    isDraftEmpty,
    listHeroIds,
    SLOT_GROUPS,
    TEAM_SIZE,
} from './draftState';
export {findNextEntrySlot} from './entryOrder';
export {applyLaneFix, findLaneFix} from './laneFix';
export {findLaneConflicts, getDefaultPickLane, listConflictingSlotIndexes, listOpenLanes} from './lanes';
