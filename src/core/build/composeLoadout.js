import {findPreparation, getUsableTalentIds, isPreparationUsable} from 'core/preparation';

/**
 * @typedef {object} Loadout
 * @property {string} emblemId
 * @property {string[]} talentIds One per tier, in tier order, or none.
 * @property {string} spellId
 * @property {string | null} secondSpellId The next most played spell; null unless `spellId` is the measured one.
 * @property {boolean} isPrepared True when the emblem and spell come from a Preparation.
 */

/** Returns a spell other than the measured one only for a fallback build into or out of Jungle. */
function getLaneSpellId(pack, baseBuild, lane) {
    if (lane === baseBuild.lane) {
        return baseBuild.spellId;
    }
    if (lane === 'jungle') {
        return pack.jungleSpellId;
    }

    return baseBuild.spellId === pack.jungleSpellId ? pack.defaultSpellId : baseBuild.spellId;
}

function getBaseLoadout(pack, baseBuild, lane) {
    const {emblemId, talentIds = [], secondSpellId = null} = baseBuild;
    const spellId = getLaneSpellId(pack, baseBuild, lane);

    // A jungler's talents do not suit a lane, nor the reverse.
    if (spellId !== baseBuild.spellId) {
        return {emblemId, talentIds: [], spellId, secondSpellId: null};
    }

    return {emblemId, talentIds, spellId, secondSpellId};
}

/**
 * Returns the emblem, talents and spell of `baseBuild` in `lane`, overridden by the Preparation for that lane.
 *
 * @returns {Loadout}
 */
export function composeLoadout({catalog, baseBuild, lane, preparations}) {
    const baseLoadout = getBaseLoadout(catalog.pack, baseBuild, lane);
    const preparation = findPreparation(preparations, {heroId: baseBuild.heroId, lane});
    if (preparation === undefined || !isPreparationUsable(catalog, preparation)) {
        return {...baseLoadout, isPrepared: false};
    }

    return {
        emblemId: preparation.emblemId,
        talentIds: getUsableTalentIds(catalog, preparation) ?? baseLoadout.talentIds,
        spellId: preparation.spellId,
        secondSpellId: null,
        isPrepared: true,
    };
}
