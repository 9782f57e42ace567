/** @typedef {import('./draftState').DraftContext} DraftContext */
/** @typedef {import('./draftState').DraftState} DraftState */
/** @typedef {import('./draftState').Slot} Slot */
/** @typedef {import('./draftState').SlotGroup} SlotGroup */
/** @typedef {import('./draftState').TeamGroup} TeamGroup */

export {
    addBan,
    addPick,
    clearSlot,
    moveMarker,
    removeUnknownHeroes,
    resetDraft,
    revertDraft,
    setHero,
    setLane,
    setLaneOpponent,
} from './draftActions';
export {
    arePicksComplete,
    countPicks,
    createEmptyDraft,
    findEmptySlot,
    getMyHeroId,
    getSlotHeroId,
    hasNewAlly,
    indexSlotGroupsByHeroId,
    isBanPhase,
    isDraftEmpty,
    isGroupFull,
    isMySlot,
    listHeroIds,
    SLOT_GROUPS,
    TEAM_SIZE,
    TEAM_SLOT_INDEXES,
} from './draftState';
export {findPickPlacement, listPlayedLanes} from './findPickPlacement';
export {getMyBuildInputs} from './getMyBuildInputs';
export {inferEnemyLanes} from './inferEnemyLanes';
export {applyLaneFix, findLaneFix} from './laneFix';
export {
    findLaneConflicts,
    getDefaultPickLane,
    getMyLane,
    listConflictingAllyIds,
    listLaneStatuses,
    listOfferedLanes,
    listOpenLanes,
} from './lanes';
