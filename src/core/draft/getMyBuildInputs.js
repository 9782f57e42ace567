import {composeBuild} from 'core/build';
import {getMyHeroId} from 'core/draft';

/**
 * Returns the build of the player's hero in its slot's lane, or null while that slot is empty.
 *
 * @param {import('core/draft').DraftContext & {preparations?: import('core/preparation').Preparation[]}} options
 * @returns {import('core/build').Build | null}
 */
export function composeMyBuild({catalog, draft, preparations}) {
    const heroId = getMyHeroId(draft);
    const lane = draft.allyLanes[draft.myIndex];

    return heroId === null ? null : composeBuild({catalog, heroId, lane, enemyIds: draft.enemies, preparations});
}
