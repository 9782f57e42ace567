import {ContentError} from './ContentError';

// App 1.0.0 ignores `isAdvisory` and requires a category. Boots are always a core item, so this one replaces nothing.
const UNREPLACEABLE_CATEGORY = 'movement';

function findCounterReason({counterReasons}, rule) {
    const row = counterReasons.find((reason) => reason.enemyTag === rule.enemyTag && reason.itemId === rule.itemId);
    if (!row) {
        throw new ContentError(rule.location, `counter-reasons.csv has no "${rule.itemId}" row for "${rule.enemyTag}"`);
    }

    return {en: row.reasonEnglish, id: row.reasonIndonesian};
}

function compileCounterRule(tables, rule) {
    if (rule.isAdvisory && rule.replacesCategory) {
        throw new ContentError(rule.location, 'an advisory rule replaces nothing; clear its replaces_category');
    }
    if (!rule.isAdvisory && !rule.replacesCategory) {
        throw new ContentError(rule.location, 'expected a replaces_category, or "yes" in is_advisory');
    }

    return {
        enemyTag: rule.enemyTag,
        archetypes: rule.archetypes,
        itemId: rule.itemId,
        replacesCategory: rule.replacesCategory ?? UNREPLACEABLE_CATEGORY,
        isAdvisory: rule.isAdvisory,
        buyPosition: rule.buyPosition,
        reason: findCounterReason(tables, rule),
        weight: rule.weight,
    };
}

/** Returns the pack's `counterRules` in table order, which breaks ties between rules. */
export function compileCounterRules(tables) {
    return tables.counterRules.map((rule) => compileCounterRule(tables, rule));
}
