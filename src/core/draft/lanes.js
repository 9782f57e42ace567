import {LANES} from 'core/content';
import {TEAM_SLOT_INDEXES, updateSlot} from './draftState';

/** @import {Lane} from 'core/content' */
/** @import {DraftState} from './draftState' */

function listOccupantIndexes(draft, lane) {
    return TEAM_SLOT_INDEXES.filter((index) => draft.allies[index] !== null && draft.allyLanes[index] === lane);
}

/** Gives the ally its first listed lane that no other slot has, or its first lane when all are taken. */
export function assignAutomaticLane(catalog, draft, slotIndex) {
    const hero = catalog.heroesById.get(draft.allies[slotIndex]);
    const takenLanes = draft.allyLanes.filter((_, index) => index !== slotIndex);
    const lane = hero ? (hero.lanes.find((heroLane) => !takenLanes.includes(heroLane)) ?? hero.lanes[0]) : null;

    return updateSlot(draft, 'allyLanes', slotIndex, lane);
}

/**
 * Returns each lane that holds two or more heroes. A lane on an empty slot conflicts with nothing.
 *
 * @param {DraftState} draft
 * @returns {{lane: Lane, slotIndexes: number[]}[]}
 */
export function findLaneConflicts(draft) {
    return LANES.map((lane) => ({lane, slotIndexes: listOccupantIndexes(draft, lane)})).filter(
        ({slotIndexes}) => slotIndexes.length > 1,
    );
}

/**
 * @param {DraftState} draft
 * @returns {number[]} In slot order.
 */
export function listConflictingSlotIndexes(draft) {
    return findLaneConflicts(draft)
        .flatMap(({slotIndexes}) => slotIndexes)
        .sort((first, second) => first - second);
}

/**
 * Returns the other allies in the lane of the ally at `slotIndex`.
 *
 * @param {DraftState} draft
 * @param {number} slotIndex
 * @returns {string[]}
 */
export function listConflictingAllyIds(draft, slotIndex) {
    const occupantIndexes =
        draft.allies[slotIndex] === null ? [] : listOccupantIndexes(draft, draft.allyLanes[slotIndex]);

    return occupantIndexes.filter((index) => index !== slotIndex).map((index) => draft.allies[index]);
}

/**
 * Returns the lanes that no ally hero holds.
 *
 * @param {DraftState} draft
 * @returns {Lane[]}
 */
export function listOpenLanes(draft) {
    return LANES.filter((lane) => listOccupantIndexes(draft, lane).length === 0);
}

/**
 * Returns the lane of the player's slot while that slot is empty, otherwise null.
 *
 * @param {DraftState} draft
 * @returns {Lane | null}
 */
export function getDefaultPickLane(draft) {
    return draft.allies[draft.myIndex] === null ? draft.allyLanes[draft.myIndex] : null;
}
