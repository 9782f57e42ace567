import {LANES} from 'core/content';

/** @import {Lane} from 'core/content' */
/** @import {DraftContext} from './draftState' */

/** The cost of an enemy outside its own lanes. It exceeds any sum of lane indexes. */
const UNMATCHED_COST = 100;

/**
 * Gives each slot one of its own lanes or null, with no lane used twice, at the lowest total cost. Of equal totals it
 * keeps the first, which is the best for the earlier slot.
 */
function assignOwnLanes(lanesBySlot, takenLanes) {
    if (lanesBySlot.length === 0) {
        return {lanes: [], cost: 0};
    }
    const [ownLanes, ...laterLanesBySlot] = lanesBySlot;
    const freeOptions = ownLanes
        .map((lane, index) => ({lane, cost: index}))
        .filter(({lane}) => !takenLanes.includes(lane));

    return [...freeOptions, {lane: null, cost: UNMATCHED_COST}]
        .map(({lane, cost}) => {
            const laterAssignment = assignOwnLanes(laterLanesBySlot, [...takenLanes, lane]);

            return {lanes: [lane, ...laterAssignment.lanes], cost: cost + laterAssignment.cost};
        })
        .reduce((best, assignment) => (assignment.cost < best.cost ? assignment : best));
}

/**
 * Returns each enemy's likely lane: the one-to-one assignment with the most enemies in a lane they play, then the
 * lowest sum of indexes in their lane lists. The other enemies take the remaining lanes, in slot order.
 *
 * @param {DraftContext} options
 * @returns {(Lane | null)[]} One entry per enemy slot; null for an empty slot.
 */
export function inferEnemyLanes({catalog, draft}) {
    const lanesBySlot = draft.enemies.map((heroId) => (heroId === null ? [] : catalog.heroesById.get(heroId).lanes));
    const {lanes} = assignOwnLanes(lanesBySlot, []);
    const remainingLanes = LANES.filter((lane) => !lanes.includes(lane));

    return draft.enemies.map((heroId, slotIndex) =>
        heroId === null ? null : (lanes[slotIndex] ?? remainingLanes.shift()),
    );
}
