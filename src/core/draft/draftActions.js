import {
    createEmptyDraft,
    findEmptySlot,
    indexSlotGroupsByHeroId,
    SLOT_GROUPS,
    TEAM_SLOT_INDEXES,
    updateSlot,
} from './draftState';
import {inferFirstPickGroup} from './entryOrder';
import {assignAutomaticLane, listConflictingSlotIndexes} from './lanes';

/** @import {Catalog, Lane} from 'core/content' */
/** @import {DraftState, Slot} from './draftState' */

/** @typedef {{catalog: Catalog, draft: DraftState}} DraftContext */

/** Sets an ally slot to `heroId` or null, then assigns the automatic lanes that the change affects. */
function updateAlly(catalog, draft, slotIndex, heroId) {
    const conflictingIndexes = draft.allies[slotIndex] === null ? [] : listConflictingSlotIndexes(draft);

    return [slotIndex, ...conflictingIndexes]
        .filter((index) => !draft.laneManual[index])
        .reduce(
            (updatedDraft, index) => assignAutomaticLane(catalog, updatedDraft, index),
            updateSlot(draft, 'allies', slotIndex, heroId),
        );
}

/**
 * Puts a hero in a slot. Returns `draft` itself when the hero is unknown or already used.
 *
 * @param {DraftContext & Slot & {heroId: string}} options
 * @returns {DraftState}
 */
export function setHero({catalog, draft, slotGroup, slotIndex, heroId}) {
    if (!catalog.heroesById.has(heroId) || indexSlotGroupsByHeroId(draft).has(heroId)) {
        return draft;
    }
    const updatedDraft =
        slotGroup === 'allies'
            ? updateAlly(catalog, draft, slotIndex, heroId)
            : updateSlot(draft, slotGroup, slotIndex, heroId);

    return {...updatedDraft, firstPickGroup: inferFirstPickGroup(draft, {slotGroup, slotIndex})};
}

/**
 * Empties a slot. An ally slot also loses its lane.
 *
 * @param {DraftContext & Slot} options
 * @returns {DraftState}
 */
export function clearSlot({catalog, draft, slotGroup, slotIndex}) {
    if (slotGroup !== 'allies') {
        return updateSlot(draft, slotGroup, slotIndex, null);
    }

    return updateAlly(catalog, updateSlot(draft, 'laneManual', slotIndex, false), slotIndex, null);
}

/**
 * Sets a manual lane on an ally slot, filled or empty. A null `lane` restores automatic assignment.
 *
 * @param {DraftContext & {slotIndex: number, lane: Lane | null}} options
 * @returns {DraftState}
 */
export function setLane({catalog, draft, slotIndex, lane}) {
    const updatedDraft = updateSlot(draft, 'laneManual', slotIndex, lane !== null);

    return lane === null
        ? assignAutomaticLane(catalog, updatedDraft, slotIndex)
        : updateSlot(updatedDraft, 'allyLanes', slotIndex, lane);
}

function findPickSlotIndex(draft, lane) {
    const isEmpty = (index) => draft.allies[index] === null;
    if (lane === null) {
        return TEAM_SLOT_INDEXES.find(isEmpty);
    }

    return (
        [draft.myIndex, ...TEAM_SLOT_INDEXES].find((index) => isEmpty(index) && draft.allyLanes[index] === lane) ??
        TEAM_SLOT_INDEXES.find((index) => isEmpty(index) && draft.allyLanes[index] === null) ??
        TEAM_SLOT_INDEXES.find(isEmpty)
    );
}

/**
 * Puts a hero in the next empty ally slot. With a `lane`, prefers the slot that has it, then a slot without a lane,
 * which receives it. Another manual lane is never overwritten.
 *
 * @param {DraftContext & {heroId: string, lane?: Lane | null}} options
 * @returns {DraftState}
 */
export function addPick({catalog, draft, heroId, lane = null}) {
    const slotIndex = findPickSlotIndex(draft, lane);
    if (slotIndex === undefined) {
        return draft;
    }

    const updatedDraft = setHero({catalog, draft, slotGroup: 'allies', slotIndex, heroId});
    const receivesLane = updatedDraft !== draft && lane !== null && !draft.laneManual[slotIndex];

    return receivesLane ? setLane({catalog, draft: updatedDraft, slotIndex, lane}) : updatedDraft;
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
 * Clears every hero and lane, and keeps `myIndex`.
 *
 * @param {{draft: DraftState}} options
 * @returns {DraftState}
 */
export function resetDraft({draft}) {
    return {...createEmptyDraft(), myIndex: draft.myIndex};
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
