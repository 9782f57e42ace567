import {getMyHeroId} from './draftState';

/**
 * Returns the parts of `draft` that the player's build depends on. `heroId` is null while their slot is empty.
 *
 * @param {import('./draftState').DraftState} draft
 * @returns {{heroId: string | null, lane: import('core/content').Lane | null, enemyIds: (string | null)[]}}
 */
export function getMyBuildInputs(draft) {
    return {heroId: getMyHeroId(draft), lane: draft.allyLanes[draft.myIndex], enemyIds: draft.enemies};
}
