import {TEAM_SLOT_INDEXES} from './draftState';
import {findAutomaticLane, getMyLane, listOpenLanes} from './lanes';

/** @import {Hero, Lane} from 'core/content' */
/** @import {DraftContext} from './draftState' */

/**
 * @typedef {object} PickPlacement
 * @property {number} slotIndex The ally slot that the hero goes to.
 * @property {Lane} lane The lane that the hero gets.
 * @property {Lane | null} filledLane Equal to `lane` when that lane is open and the hero plays it, otherwise null.
 */

/**
 * Returns the lanes that count for filtering and placement: for one of `myHeroes`, its prepared lanes too.
 *
 * @param {Hero} hero
 * @param {Map<string, Lane[]>} myHeroes
 * @returns {Lane[]}
 */
export function listPlayedLanes(hero, myHeroes) {
    return myHeroes.get(hero.id) ?? hero.lanes;
}

function findSlotIndex({draft, laneFilter, playedLanes, isMyHero}) {
    const emptyIndexes = TEAM_SLOT_INDEXES.filter((index) => draft.allies[index] === null);
    const myLane = getMyLane(draft);
    const isForMySlot = myLane === null ? isMyHero : laneFilter === myLane;
    if (isForMySlot && emptyIndexes.includes(draft.myIndex)) {
        return draft.myIndex;
    }
    const matchingLanes = laneFilter === null ? playedLanes : [laneFilter];

    return (
        emptyIndexes.find((index) => matchingLanes.includes(draft.allyLanes[index])) ??
        emptyIndexes.find((index) => draft.allyLanes[index] === null) ??
        emptyIndexes[0]
    );
}

/**
 * Decides which ally slot and lane a suggested hero gets under the lane filter `lane`.
 *
 * @param {DraftContext & {heroId: string, lane?: Lane | null, myHeroes?: Map<string, Lane[]>}} options
 * @returns {PickPlacement | null} Null when the team is full or the hero is unknown.
 */
export function findPickPlacement({catalog, draft, heroId, lane: laneFilter = null, myHeroes = new Map()}) {
    const hero = catalog.heroesById.get(heroId);
    if (!hero || !draft.allies.includes(null)) {
        return null;
    }

    const playedLanes = listPlayedLanes(hero, myHeroes);
    const slotIndex = findSlotIndex({draft, laneFilter, playedLanes, isMyHero: myHeroes.has(heroId)});
    const lane = draft.allyLanes[slotIndex] ?? laneFilter ?? findAutomaticLane(hero, draft, slotIndex);
    const isLaneFilled = playedLanes.includes(lane) && listOpenLanes(draft).includes(lane);

    return {slotIndex, lane, filledLane: isLaneFilled ? lane : null};
}
