/** @typedef {'allies' | 'enemies'} TeamGroup */
/** @typedef {TeamGroup | 'bans'} SlotGroup */
/** @typedef {{slotGroup: SlotGroup, slotIndex: number}} Slot */

/**
 * @typedef {object} DraftState
 * @property {(string | null)[]} allies
 * @property {(import('core/content').Lane | null)[]} allyLanes
 * @property {boolean[]} laneManual
 * @property {(string | null)[]} enemies
 * @property {(string | null)[]} bans
 * @property {number} myIndex
 * @property {TeamGroup | null} firstPickGroup The team that picks first, as the player stated it; null when unknown.
 * @property {boolean} [areBansEnded] True once the player has ended the bans with ban slots still empty.
 * @property {string} [laneOpponentId] The enemy that the player chose as the lane opponent.
 */

/** @typedef {{catalog: import('core/content').Catalog, draft: DraftState}} DraftContext */

/** Slots per team. */
export const TEAM_SIZE = 5;

/** The slot indexes of one team. */
export const TEAM_SLOT_INDEXES = Array.from({length: TEAM_SIZE}, (_, index) => index);

const BAN_SLOT_COUNT = 10;

/**
 * In the order that a draft fills them.
 *
 * @type {SlotGroup[]}
 */
export const SLOT_GROUPS = ['bans', 'allies', 'enemies'];

/** @returns {DraftState} */
export function createEmptyDraft() {
    return {
        allies: Array(TEAM_SIZE).fill(null),
        allyLanes: Array(TEAM_SIZE).fill(null),
        laneManual: Array(TEAM_SIZE).fill(false),
        enemies: Array(TEAM_SIZE).fill(null),
        bans: Array(BAN_SLOT_COUNT).fill(null),
        myIndex: 0,
        firstPickGroup: null,
    };
}

/**
 * Returns the heroes entered in a group, in slot order.
 *
 * @param {DraftState} draft
 * @param {SlotGroup} slotGroup
 * @returns {string[]}
 */
export function listHeroIds(draft, slotGroup) {
    return draft[slotGroup].filter((heroId) => heroId !== null);
}

/**
 * Maps each picked or banned hero to its group. A hero that is absent is free.
 *
 * @param {DraftState} draft
 * @returns {Map<string, SlotGroup>}
 */
export function indexSlotGroupsByHeroId(draft) {
    return new Map(
        SLOT_GROUPS.flatMap((slotGroup) => listHeroIds(draft, slotGroup).map((heroId) => [heroId, slotGroup])),
    );
}

/**
 * Returns the group's first empty slot, or null when it is full.
 *
 * @param {DraftState} draft
 * @param {SlotGroup} slotGroup
 * @returns {Slot | null}
 */
export function findEmptySlot(draft, slotGroup) {
    const slotIndex = draft[slotGroup].indexOf(null);

    return slotIndex === -1 ? null : {slotGroup, slotIndex};
}

/**
 * Returns true when the group has no empty slot.
 *
 * @param {DraftState} draft
 * @param {SlotGroup} slotGroup
 * @returns {boolean}
 */
export function isGroupFull(draft, slotGroup) {
    return !draft[slotGroup].includes(null);
}

/**
 * Returns the hero in a slot, or null while that slot is empty.
 *
 * @param {DraftState} draft
 * @param {Slot} slot
 * @returns {string | null}
 */
export function getSlotHeroId(draft, {slotGroup, slotIndex}) {
    return draft[slotGroup][slotIndex];
}

/**
 * Returns true when the draft has no hero and no lane.
 *
 * @param {DraftState} draft
 * @returns {boolean}
 */
export function isDraftEmpty(draft) {
    return indexSlotGroupsByHeroId(draft).size === 0 && draft.allyLanes.every((lane) => lane === null);
}

/**
 * Returns the number of heroes that both teams have picked.
 *
 * @param {DraftState} draft
 * @returns {number}
 */
export function countPicks(draft) {
    return listHeroIds(draft, 'allies').length + listHeroIds(draft, 'enemies').length;
}

/**
 * Returns true when both teams are full.
 *
 * @param {DraftState} draft
 * @returns {boolean}
 */
export function arePicksComplete(draft) {
    return countPicks(draft) === 2 * TEAM_SIZE;
}

/**
 * Returns true until the bans are full, the player ends them, or a pick is entered.
 *
 * @param {DraftState} draft
 * @returns {boolean}
 */
export function isBanPhase(draft) {
    return draft.bans.includes(null) && !draft.areBansEnded && countPicks(draft) === 0;
}

/**
 * Returns true when `draft` has an ally that `previousDraft` lacks.
 *
 * @param {DraftState} previousDraft
 * @param {DraftState} draft
 * @returns {boolean}
 */
export function hasNewAlly(previousDraft, draft) {
    return listHeroIds(draft, 'allies').some((heroId) => !previousDraft.allies.includes(heroId));
}

/**
 * Returns the hero in the player's slot, or null while that slot is empty.
 *
 * @param {DraftState} draft
 * @returns {string | null}
 */
export function getMyHeroId(draft) {
    return draft.allies[draft.myIndex];
}

/**
 * Returns true for the ally slot that has the "my hero" marker.
 *
 * @param {DraftState} draft
 * @param {Slot} slot
 * @returns {boolean}
 */
export function isMySlot(draft, {slotGroup, slotIndex}) {
    return slotGroup === 'allies' && slotIndex === draft.myIndex;
}

/** Returns a copy of `draft` with `value` at `slotIndex` of the array `field`. */
export function updateSlot(draft, field, slotIndex, value) {
    return {...draft, [field]: draft[field].map((currentValue, index) => (index === slotIndex ? value : currentValue))};
}
