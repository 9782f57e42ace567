import {ContentError} from './ContentError';

// Boots are always a core item, so a rule with this category finds nothing to replace.
const ADVISORY_CATEGORY = 'movement';

function getLocalizedReason(row) {
    return {en: row.reasonEnglish, id: row.reasonIndonesian};
}

/** Prefers the hero's own reason, then the archetype's, then the item's default. */
function findItemReason({signatureReasons, itemReasons}, build, itemId) {
    const row =
        signatureReasons.find((reason) => reason.itemId === itemId && reason.heroId === build.heroId) ??
        itemReasons.find((reason) => reason.itemId === itemId && reason.archetypes.includes(build.archetype)) ??
        itemReasons.find((reason) => reason.itemId === itemId && reason.archetypes.length === 0);
    if (!row) {
        throw new ContentError(build.location, `item-reasons.csv has no "${itemId}" row for "${build.archetype}"`);
    }

    return getLocalizedReason(row);
}

function findCounterReason({counterReasons}, rule) {
    const row = counterReasons.find((reason) => reason.enemyTag === rule.enemyTag && reason.itemId === rule.itemId);
    if (!row) {
        throw new ContentError(rule.location, `counter-reasons.csv has no "${rule.itemId}" row for "${rule.enemyTag}"`);
    }

    return getLocalizedReason(row);
}

/** Returns the pack's `baseBuilds`, grouped by archetype so that repeated reasons fall within gzip's window. */
export function compileBaseBuilds(tables) {
    return tables.archetypes
        .flatMap((archetype) => tables.builds.filter((build) => build.archetype === archetype.id))
        .map((build) => ({
            heroId: build.heroId,
            lane: build.lane,
            archetype: build.archetype,
            emblemId: build.emblemId,
            spellId: build.spellId,
            blessingId: build.blessingId,
            items: build.itemIds.map((itemId) => ({itemId, reason: findItemReason(tables, build, itemId)})),
        }));
}

/** Returns the pack's `counterRules` in table order, which breaks ties between rules. */
export function compileCounterRules(tables) {
    return tables.counterRules.map((rule) => ({
        enemyTag: rule.enemyTag,
        archetypes: rule.archetypes,
        itemId: rule.itemId,
        replacesCategory: rule.replacesCategory ?? ADVISORY_CATEGORY,
        reason: findCounterReason(tables, rule),
        weight: rule.weight,
    }));
}
