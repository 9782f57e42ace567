import {hasHeroTag} from 'core/content';
import {findPickPlacement, listHeroIds, listOpenLanes} from 'core/draft';
import {getPhysicalPercent} from './getPhysicalPercent';
import {rankPicks} from './suggestPicks';

/** @import {Lane, RankBand} from 'core/content' */
/** @import {DraftContext} from 'core/draft' */

const MIN_ALLY_COUNT = 3;
const MAX_DAMAGE_TYPE_PERCENT = 80;

/**
 * @typedef {object} TeamGap
 * @property {'frontline' | 'crowdControl' | 'mostlyPhysical' | 'mostlyMagic' | 'openLanes'} type
 * @property {string | null} heroId The best-scoring free hero that closes the gap in an open lane, if there is one.
 * @property {Lane | null} lane That open lane, which is the filter to pass to `addPick`.
 */

/**
 * @typedef {object} TeamCheck
 * @property {number} physicalPercent
 * @property {boolean} isDamageBalanced
 * @property {Lane[]} openLanes
 * @property {TeamGap[]} gaps Most important first.
 */

function lacksTag(catalog, heroIds, tag) {
    return !heroIds.some((heroId) => hasHeroTag(catalog, heroId, tag));
}

function isMostlyPhysical(catalog, heroIds) {
    return getPhysicalPercent(catalog, heroIds) > MAX_DAMAGE_TYPE_PERCENT;
}

function isMostlyMagic(catalog, heroIds) {
    return 100 - getPhysicalPercent(catalog, heroIds) > MAX_DAMAGE_TYPE_PERCENT;
}

const COMPOSITION_GAPS = [
    {type: 'frontline', hasGap: (catalog, heroIds) => lacksTag(catalog, heroIds, 'frontline')},
    {type: 'crowdControl', hasGap: (catalog, heroIds) => lacksTag(catalog, heroIds, 'crowdControl')},
    {type: 'mostlyPhysical', hasGap: isMostlyPhysical},
    {type: 'mostlyMagic', hasGap: isMostlyMagic},
];

/** Returns the hero's first lane that a pick under that lane's filter would fill, or undefined. */
function findFillableLane({catalog, draft, heroId, myHeroes}) {
    return catalog.heroesById
        .get(heroId)
        .lanes.find((lane) => findPickPlacement({catalog, draft, heroId, lane, myHeroes})?.filledLane === lane);
}

/**
 * Reports the allies' damage mix and gaps.
 *
 * @param {DraftContext & {rankBand: RankBand, myHeroes?: Map<string, Lane[]>}} options
 * @returns {TeamCheck | null} Null with fewer than three allies.
 */
export function checkTeam({catalog, draft, rankBand, myHeroes}) {
    const allyIds = listHeroIds(draft, 'allies');
    if (allyIds.length < MIN_ALLY_COUNT) {
        return null;
    }
    const openLanes = listOpenLanes(draft);
    const heroes = catalog.heroes.filter((hero) => hero.lanes.some((lane) => openLanes.includes(lane)));
    const candidateIds = rankPicks({catalog, draft, rankBand, heroes}).map(({heroId}) => heroId);

    function createGap(type, closesGap) {
        const findLane = (heroId) => findFillableLane({catalog, draft, heroId, myHeroes});
        const heroId = candidateIds.find((candidateId) => closesGap(candidateId) && findLane(candidateId));

        return heroId ? {type, heroId, lane: findLane(heroId)} : {type, heroId: null, lane: null};
    }

    const compositionGaps = COMPOSITION_GAPS.filter(({hasGap}) => hasGap(catalog, allyIds)).map(({type, hasGap}) =>
        createGap(type, (heroId) => !hasGap(catalog, [...allyIds, heroId])),
    );

    return {
        physicalPercent: getPhysicalPercent(catalog, allyIds),
        isDamageBalanced: !isMostlyPhysical(catalog, allyIds) && !isMostlyMagic(catalog, allyIds),
        openLanes,
        gaps: openLanes.length === 0 ? compositionGaps : [...compositionGaps, createGap('openLanes', () => true)],
    };
}
