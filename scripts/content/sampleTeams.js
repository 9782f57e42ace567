import {constant, oneof, sample, tuple} from 'fast-check';
import {LANES} from 'core/content';

const SEED = 1;
// fast-check requires integer weights.
const WEIGHT_PER_PERCENT = 1000;

function createLaneHeroArbitrary(catalog, rankBand, lane) {
    const options = catalog.heroes
        .filter((hero) => hero.lanes.includes(lane))
        .map((hero) => {
            const lanePickRate = catalog.tierRowsByBand[rankBand].get(hero.id).pickRate / hero.lanes.length;

            return {arbitrary: constant(hero.id), weight: Math.round(lanePickRate * WEIGHT_PER_PERCENT)};
        });

    return oneof(...options);
}

/**
 * Samples teams of five distinct heroes, one per lane, by pick rate. The same arguments give the same teams.
 *
 * @param {{catalog: import('core/content').Catalog, rankBand: import('core/content').RankBand, teamCount: number}} options
 * @returns {string[][]} The hero ids of each team.
 */
export function sampleTeams({catalog, rankBand, teamCount}) {
    const teamArbitrary = tuple(...LANES.map((lane) => createLaneHeroArbitrary(catalog, rankBand, lane))).filter(
        (heroIds) => new Set(heroIds).size === heroIds.length,
    );

    return sample(teamArbitrary, {seed: SEED, numRuns: teamCount, unbiased: true});
}
