import {LANES} from 'core/content';
import {getMyHeroId, TEAM_SLOT_INDEXES, updateSlot} from './draftState';

/** @import {Lane} from 'core/content' */
/** @import {DraftState} from './draftState' */

const MAX_OFFERED_LANE_COUNT = 2;

function listOccupantIndexes(draft, lane) {
    return TEAM_SLOT_INDEXES.filter((index) => draft.allies[index] !== null && draft.allyLanes[index] === lane);
}

/** Returns the first lane of `hero` that no slot but `slotIndex` has, or its first lane when all are taken. */
export function findAutomaticLane(hero, draft, slotIndex) {
    const takenLanes = draft.allyLanes.filter((_, index) => index !== slotIndex);

    return hero.lanes.find((lane) => !takenLanes.includes(lane)) ?? hero.lanes[0];
}

/** Gives the slot its hero's automatic lane, or no lane when it is empty. */
export function assignAutomaticLane(catalog, draft, slotIndex) {
    const hero = catalog.heroesById.get(draft.allies[slotIndex]);

    return updateSlot(draft, 'allyLanes', slotIndex, hero ? findAutomaticLane(hero, draft, slotIndex) : null);
}

/** Returns a copy of `draft` with `lane` as the manual lane of the ally at `slotIndex`. */
export function assignManualLane(draft, slotIndex, lane) {
    return updateSlot(updateSlot(draft, 'laneManual', slotIndex, true), 'allyLanes', slotIndex, lane);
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

/** Returns the slot indexes of the other allies in the lane of the ally at `slotIndex`. */
export function listSameLaneIndexes(draft, slotIndex) {
    if (draft.allies[slotIndex] === null) {
        return [];
    }

    return listOccupantIndexes(draft, draft.allyLanes[slotIndex]).filter((index) => index !== slotIndex);
}

/**
 * Returns the other allies in the lane of the ally at `slotIndex`.
 *
 * @param {DraftState} draft
 * @param {number} slotIndex
 * @returns {string[]}
 */
export function listConflictingAllyIds(draft, slotIndex) {
    return listSameLaneIndexes(draft, slotIndex).map((index) => draft.allies[index]);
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
 * Returns the manual lane of the player's slot, or null.
 *
 * @param {DraftState} draft
 * @returns {Lane | null}
 */
export function getMyLane(draft) {
    return draft.laneManual[draft.myIndex] ? draft.allyLanes[draft.myIndex] : null;
}

/**
 * Returns each lane with its status: taken by the ally `heroId`, reserved for the player's empty slot, or open.
 *
 * @param {DraftState} draft
 * @returns {{lane: Lane, status: 'taken' | 'mine' | 'open', heroId: string | null}[]}
 */
export function listLaneStatuses(draft) {
    return LANES.map((lane) => {
        const [occupantIndex] = listOccupantIndexes(draft, lane);
        if (occupantIndex !== undefined) {
            return {lane, status: 'taken', heroId: draft.allies[occupantIndex]};
        }

        return {lane, status: lane === getMyLane(draft) ? 'mine' : 'open', heroId: null};
    });
}

/**
 * Returns the default lane filter of the pick suggestions: my lane while my slot is empty, otherwise null.
 *
 * @param {DraftState} draft
 * @returns {Lane | null}
 */
export function getDefaultPickLane(draft) {
    return getMyHeroId(draft) === null ? getMyLane(draft) : null;
}

/**
 * Returns the lanes to offer as one-tap filters: the last one or two open ones, while `laneFilter` is null and the
 * team has an empty slot.
 *
 * @param {DraftState} draft
 * @param {Lane | null} laneFilter
 * @returns {Lane[]}
 */
export function listOfferedLanes(draft, laneFilter) {
    if (laneFilter !== null || !draft.allies.includes(null)) {
        return [];
    }
    const openLanes = listOpenLanes(draft);

    return openLanes.length <= MAX_OFFERED_LANE_COUNT ? openLanes : [];
}
