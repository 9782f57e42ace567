import {TALENT_TIERS} from 'core/content';
import {findBuildRow} from './buildRows';
import {ContentError} from './ContentError';

function findSpellError({lane, spellId, secondSpellId}, {metadata: {jungleSpellId}}) {
    if (lane === 'jungle' && spellId !== jungleSpellId) {
        return `lane "jungle" requires spell "${jungleSpellId}", got "${spellId}"`;
    }
    if (lane !== 'jungle' && [spellId, secondSpellId].includes(jungleSpellId)) {
        return `spell "${jungleSpellId}" requires lane "jungle", got "${lane}"`;
    }
    if (secondSpellId === spellId) {
        return `second_spell_id repeats spell_id "${spellId}"`;
    }

    return null;
}

function findTalentError({talent1, talent2, talent3}, {talents}) {
    const talentIds = [talent1, talent2, talent3].filter(Boolean);
    if (talentIds.length > 0 && talentIds.length < TALENT_TIERS.length) {
        return `expected ${TALENT_TIERS.length} talents or none, got ${talentIds.length}`;
    }

    const misplacedTalent = talentIds
        .map((talentId) => talents.find((talent) => talent.id === talentId))
        .find((talent, index) => talent.tier !== TALENT_TIERS[index]);
    if (misplacedTalent) {
        return `"${misplacedTalent.id}" belongs in column "talent_${misplacedTalent.tier}", by its tier in talents.csv`;
    }

    return null;
}

/** Throws a ContentError unless each build has exactly one loadout, with spells and talents that the game allows. */
export function checkLoadouts(tables) {
    const buildWithoutLoadout = tables.builds.find((build) => !findBuildRow(tables.loadouts, build));
    if (buildWithoutLoadout) {
        const {location, heroId, lane} = buildWithoutLoadout;
        throw new ContentError(location, `measured/loadouts.csv has no row for "${heroId}" in lane "${lane}"`);
    }

    tables.loadouts.forEach((loadout) => {
        const {location, heroId, lane} = loadout;
        if (!findBuildRow(tables.builds, loadout)) {
            throw new ContentError(location, `builds.csv has no row for "${heroId}" in lane "${lane}"`);
        }

        const error = findSpellError(loadout, tables) ?? findTalentError(loadout, tables);
        if (error) {
            throw new ContentError(location, error);
        }
    });
}
