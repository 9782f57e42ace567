import {RANK_BANDS} from 'core/content';
import {findBuildRow} from './buildRows';
import {ContentError} from './ContentError';

function checkTags(hero, {heroTags}) {
    const excludedTag = heroTags.find(
        (tag) => hero.tags.includes(tag.id) && tag.excludedDamageType === hero.damageType,
    );
    if (excludedTag) {
        throw new ContentError(hero.location, `tag "${excludedTag.id}" excludes damage type "${hero.damageType}"`);
    }
}

function checkBuildCoverage(hero, {builds}) {
    const missingLane = hero.lanes.find((lane) => !findBuildRow(builds, {heroId: hero.id, lane}));
    if (missingLane) {
        throw new ContentError(hero.location, `builds.csv has no row for "${hero.id}" in lane "${missingLane}"`);
    }
}

function checkRateCoverage(hero, {rates}) {
    const missingBand = RANK_BANDS.find(
        (rankBand) => !rates.some((rate) => rate.heroId === hero.id && rate.rankBand === rankBand),
    );
    if (missingBand) {
        throw new ContentError(
            hero.location,
            `measured/rates.csv has no row for "${hero.id}" in rank band "${missingBand}"`,
        );
    }
}

/** Throws a ContentError when a hero lacks a build or a rate, or has a tag that its damage type excludes. */
export function checkHeroes(tables) {
    tables.heroes.forEach((hero) => {
        checkTags(hero, tables);
        checkBuildCoverage(hero, tables);
        checkRateCoverage(hero, tables);
    });
}
