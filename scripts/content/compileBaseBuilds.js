import {findBuildRow} from './buildRows';
import {ContentError} from './ContentError';

/** Prefers the hero's own reason, then the archetype's, then the item's default. */
function findItemReason({signatureReasons, itemReasons}, build, itemId) {
    const row =
        signatureReasons.find((reason) => reason.itemId === itemId && reason.heroId === build.heroId) ??
        itemReasons.find((reason) => reason.itemId === itemId && reason.archetypes.includes(build.archetype)) ??
        itemReasons.find((reason) => reason.itemId === itemId && reason.archetypes.length === 0);
    if (!row) {
        throw new ContentError(build.location, `item-reasons.csv has no "${itemId}" row for "${build.archetype}"`);
    }

    return {en: row.reasonEnglish, id: row.reasonIndonesian};
}

function compileLoadout({loadouts}, build) {
    const {emblemId, talent1, talent2, talent3, spellId, secondSpellId} = findBuildRow(loadouts, build);

    return {emblemId, talentIds: talent1 && [talent1, talent2, talent3], spellId, secondSpellId};
}

/** Returns the pack's `baseBuilds`, grouped by archetype so that repeated reasons fall within gzip's window. */
export function compileBaseBuilds(tables) {
    return tables.archetypes
        .flatMap((archetype) => tables.builds.filter((build) => build.archetype === archetype.id))
        .map((build) => ({
            heroId: build.heroId,
            lane: build.lane,
            archetype: build.archetype,
            ...compileLoadout(tables, build),
            blessingId: build.blessingId,
            items: build.itemIds.map((itemId) => ({itemId, reason: findItemReason(tables, build, itemId)})),
        }));
}
