import {hasHeroTag} from 'core/content';
import {listHeroIds, listOpenLanes, TEAM_SIZE} from 'core/draft';
import {suggestPicks} from './suggestPicks';

/** @import {Catalog, Lane, RankBand} from 'core/content' */

const MIN_ALLY_COUNT = 3;
const PHYSICAL_SHARE_BY_DAMAGE_TYPE = {physical: 1, mixed: 0.5, magic: 0};

/**
 * @typedef {object} TeamGap
 * @property {'frontline' | 'magic' | 'physical' | 'crowdControl' | 'openLanes'} type
 * @property {string | null} heroId The best-scoring free hero that closes the gap; null for a full team.
 */

/**
 * Reports the allies' damage mix and gaps, or null with fewer than three allies.
 *
 * @param {{catalog: Catalog, draft: import('core/draft').DraftState, rankBand: RankBand}} options
 * @returns {{physicalPercent: number, openLanes: Lane[], gaps: TeamGap[]} | null}
 */
export function checkTeam({catalog, draft, rankBand}) {
    const allies = listHeroIds(draft, 'allies').map((heroId) => catalog.heroesById.get(heroId));
    if (allies.length < MIN_ALLY_COUNT) {
        return null;
    }

    const unmetRequirements = [
        {type: 'frontline', isMetBy: (hero) => hasHeroTag(catalog, hero.id, 'frontline')},
        {type: 'magic', isMetBy: (hero) => hero.damageType !== 'physical'},
        {type: 'physical', isMetBy: (hero) => hero.damageType !== 'magic'},
        {type: 'crowdControl', isMetBy: (hero) => hasHeroTag(catalog, hero.id, 'crowdControl')},
    ].filter(({isMetBy}) => !allies.some(isMetBy));

    const openLanes = listOpenLanes(draft);
    if (openLanes.length > 0) {
        unmetRequirements.push({
            type: 'openLanes',
            isMetBy: (hero) => hero.lanes.some((lane) => openLanes.includes(lane)),
        });
    }

    function findBestHeroId(isMetBy) {
        const candidateHeroIds = catalog.heroes.filter(isMetBy).map((hero) => hero.id);

        return suggestPicks({catalog, draft, rankBand, candidateHeroIds})[0]?.heroId ?? null;
    }

    const physicalShareSum = allies.reduce((sum, hero) => sum + PHYSICAL_SHARE_BY_DAMAGE_TYPE[hero.damageType], 0);

    return {
        physicalPercent: Math.round((100 * physicalShareSum) / allies.length),
        openLanes,
        gaps: unmetRequirements.map(({type, isMetBy}) => ({
            type,
            heroId: allies.length === TEAM_SIZE ? null : findBestHeroId(isMetBy),
        })),
    };
}
