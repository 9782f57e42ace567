import {
    createEmptyDraft,
    findEmptySlot,
    indexSlotGroupsByHeroId,
    listHeroIds,
    SLOT_GROUPS,
    updateSlot,
} from './draftState';
import {findPickPlacement} from './findPickPlacement';
import {assignAutomaticLane, assignManualLane, getMyLane, listSameLaneIndexes} from './lanes';

/** @import {Lane} from 'core/content' */
/** @import {DraftContext, DraftState, Slot, TeamGroup} from './draftState' */

function isFreeHero(catalog, draft, heroId) {
    return catalog.heroesById.has(heroId) && !indexSlotGroupsByHeroId(draft).has(heroId);
}

/** Sets an ally slot to `heroId` or null, then reassigns its lane and those in conflict with it, where automatic. */
function updateAlly(catalog, draft, slotIndex, heroId) {
    return [slotIndex, ...listSameLaneIndexes(draft, slotIndex)]
        .filter((index) => !draft.laneManual[index])
        .reduce(
            (updatedDraft, index) => assignAutomaticLane(catalog, updatedDraft, index),
            updateSlot(draft, 'allies', slotIndex, heroId),
        );
}

/** Sets any slot to `heroId` or null. */
function updateHero({catalog, draft, slotGroup, slotIndex, heroId}) {
    if (slotGroup === 'allies') {
        return updateAlly(catalog, draft, slotIndex, heroId);
    }

    return setLaneOpponent({draft: updateSlot(draft, slotGroup, slotIndex, heroId), heroId: draft.laneOpponentId});
}

/**
 * Puts a hero in a slot. Returns `draft` itself when the hero is unknown, picked or banned.
 *
 * @param {DraftContext & Slot & {heroId: string}} options
 * @returns {DraftState}
 */
export function setHero({catalog, draft, slotGroup, slotIndex, heroId}) {
    return isFreeHero(catalog, draft, heroId) ? updateHero({catalog, draft, slotGroup, slotIndex, heroId}) : draft;
}

/**
 * Empties a slot. An ally slot also loses its lane, unless that is my lane.
 *
 * @param {DraftContext & Slot} options
 * @returns {DraftState}
 */
export function clearSlot({catalog, draft, slotGroup, slotIndex}) {
    const isTeammateSlot = slotGroup === 'allies' && slotIndex !== draft.myIndex;
    const updatedDraft = isTeammateSlot ? updateSlot(draft, 'laneManual', slotIndex, false) : draft;

    return updateHero({catalog, draft: updatedDraft, slotGroup, slotIndex, heroId: null});
}

/**
 * Sets a manual lane on an ally slot, filled or empty. A null `lane` restores automatic assignment.
 *
 * @param {DraftContext & {slotIndex: number, lane: Lane | null}} options
 * @returns {DraftState}
 */
export function setLane({catalog, draft, slotIndex, lane}) {
    return lane === null
        ? assignAutomaticLane(catalog, updateSlot(draft, 'laneManual', slotIndex, false), slotIndex)
        : assignManualLane(draft, slotIndex, lane);
}

/**
 * Moves the "my hero" marker. My lane moves with it when the new slot has no manual lane, and is empty or has a hero
 * that plays that lane; the previous slot then becomes automatic.
 *
 * @param {DraftContext & {slotIndex: number}} options
 * @returns {DraftState}
 */
export function moveMarker({catalog, draft, slotIndex}) {
    const movedDraft = {...draft, myIndex: slotIndex};
    const myLane = getMyLane(draft);
    const hero = catalog.heroesById.get(draft.allies[slotIndex]);
    const acceptsMyLane = !draft.laneManual[slotIndex] && (!hero || hero.lanes.includes(myLane));
    if (myLane === null || !acceptsMyLane) {
        return movedDraft;
    }

    return setLane({
        catalog,
        draft: assignManualLane(movedDraft, slotIndex, myLane),
        slotIndex: draft.myIndex,
        lane: null,
    });
}

/**
 * Puts a suggested hero where `findPickPlacement` decides. A lane that differs from the automatic one becomes manual.
 *
 * @param {DraftContext & {heroId: string, lane?: Lane | null, myHeroes?: Map<string, Lane[]>}} options
 * @returns {DraftState}
 */
export function addPick({catalog, draft, heroId, lane, myHeroes}) {
    const placement = findPickPlacement({catalog, draft, heroId, lane, myHeroes});
    if (placement === null || !isFreeHero(catalog, draft, heroId)) {
        return draft;
    }
    const {slotIndex} = placement;
    const updatedDraft = updateAlly(catalog, draft, slotIndex, heroId);

    return updatedDraft.allyLanes[slotIndex] === placement.lane
        ? updatedDraft
        : assignManualLane(updatedDraft, slotIndex, placement.lane);
}

/**
 * Puts a hero in the next empty ban slot.
 *
 * @param {DraftContext & {heroId: string}} options
 * @returns {DraftState}
 */
export function addBan({catalog, draft, heroId}) {
    const slot = findEmptySlot(draft, 'bans');

    return slot === null ? draft : setHero({catalog, draft, ...slot, heroId});
}

/**
 * Records the player's choice of lane opponent. A `heroId` that is not an enemy leaves the draft without one.
 *
 * @param {{draft: DraftState, heroId?: string | null}} options
 * @returns {DraftState}
 */
export function setLaneOpponent({draft, heroId}) {
    return {...draft, laneOpponentId: listHeroIds(draft, 'enemies').includes(heroId) ? heroId : undefined};
}

/**
 * Returns the empty draft of the next match. My position and lane stay unless others are given.
 *
 * @param {{draft: DraftState, myIndex?: number, myLane?: Lane | null, firstPickGroup?: TeamGroup | null}} options
 * @returns {DraftState}
 */
export function resetDraft({draft, myIndex = draft.myIndex, myLane = getMyLane(draft), firstPickGroup = null}) {
    const emptyDraft = {...createEmptyDraft(), myIndex, firstPickGroup};

    return myLane === null ? emptyDraft : assignManualLane(emptyDraft, myIndex, myLane);
}

/**
 * Returns `previousDraft`, an earlier draft of the same match, with the first-pick team and the lane opponent that
 * the player has stated since.
 *
 * @param {{draft: DraftState, previousDraft: DraftState}} options
 * @returns {DraftState}
 */
export function revertDraft({draft, previousDraft}) {
    return setLaneOpponent({
        draft: {...previousDraft, firstPickGroup: draft.firstPickGroup},
        heroId: draft.laneOpponentId ?? previousDraft.laneOpponentId,
    });
}

/**
 * Clears the slots whose hero is not in the catalog.
 *
 * @param {DraftContext} options
 * @returns {DraftState}
 */
export function removeUnknownHeroes({catalog, draft}) {
    return SLOT_GROUPS.flatMap((slotGroup) =>
        draft[slotGroup].map((heroId, slotIndex) => ({slotGroup, slotIndex, heroId})),
    )
        .filter(({heroId}) => heroId !== null && !catalog.heroesById.has(heroId))
        .reduce((updatedDraft, slot) => clearSlot({catalog, draft: updatedDraft, ...slot}), draft);
}
