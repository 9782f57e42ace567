import {findBuildRow, getBuildKey} from '../content/buildRows';
import {ContentError} from '../content/ContentError';
import {listCombinations} from './listCombinations';

/** Returns the distinct values of `field`, by their summed share. The most played combination wins a tie. */
function rankByTotalShare(combinations, field) {
    const totalsByValue = new Map();
    combinations.forEach(({[field]: value, share}) => {
        totalsByValue.set(value, (totalsByValue.get(value) ?? 0) + share);
    });

    return [...totalsByValue.keys()].sort((first, second) => totalsByValue.get(second) - totalsByValue.get(first));
}

function findMeasuredLoadout(source, build) {
    const combinations = listCombinations(source, build);
    if (combinations.length === 0) {
        return undefined;
    }

    const [emblemId] = rankByTotalShare(combinations, 'emblemId');
    const [spellId, secondSpellId] = rankByTotalShare(combinations, 'spellId');
    const [talent1, talent2, talent3] = combinations.find((combination) => combination.emblemId === emblemId).talentIds;

    return {heroId: build.heroId, lane: build.lane, emblemId, talent1, talent2, talent3, spellId, secondSpellId};
}

/**
 * Derives loadouts.csv. A build without a measured combination keeps its old row.
 *
 * @returns {import('./deriveMeasuredTables').DerivedTable}
 * @throws {ContentError} When a build has neither.
 */
export function deriveLoadouts(source, {builds, loadouts}) {
    const unmeasuredBuilds = builds.filter((build) => !findMeasuredLoadout(source, build));

    const missingKeys = unmeasuredBuilds.filter((build) => !findBuildRow(loadouts, build)).map(getBuildKey);
    if (missingKeys.length > 0) {
        throw new ContentError(
            source.location,
            `statistics.json has no loadout for ${missingKeys.join(', ')}; add a row for each to measured/loadouts.csv`,
        );
    }

    return {
        rows: builds.map((build) => findMeasuredLoadout(source, build) ?? findBuildRow(loadouts, build)),
        unmeasuredKeys: unmeasuredBuilds.map(getBuildKey),
    };
}
