import {CORE_ITEM_COUNT} from 'core/build';
import {ContentError} from './ContentError';

// Each is also the category of that lane's blessings.
const BLESSING_LANES = ['jungle', 'roam'];

function findLaneError({build, hero, blessing}) {
    if (!hero.lanes.includes(build.lane)) {
        return `heroes.csv does not list lane "${build.lane}" for "${hero.id}"`;
    }
    if (!blessing && BLESSING_LANES.includes(build.lane)) {
        return `lane "${build.lane}" requires a blessing_id`;
    }
    if (blessing && blessing.category !== build.lane) {
        return `"${blessing.id}" is not a blessing for lane "${build.lane}"`;
    }

    return null;
}

function findSlotError(items) {
    const blessing = items.find((item) => BLESSING_LANES.includes(item.category));
    if (blessing) {
        return `blessing "${blessing.id}" takes no item slot; move it to blessing_id`;
    }

    const boots = items.filter((item) => item.category === 'movement');
    if (boots.length !== 1) {
        return `expected one pair of boots, got ${boots.length}`;
    }
    if (items.indexOf(boots[0]) >= CORE_ITEM_COUNT) {
        return `"${boots[0].id}" must be one of the first ${CORE_ITEM_COUNT} items`;
    }

    return null;
}

function findRepetitionError(item, earlierItems) {
    if (earlierItems.includes(item)) {
        return `"${item.id}" is listed twice`;
    }

    const equivalentItem =
        item.uniquePassive && earlierItems.find((other) => other.uniquePassive === item.uniquePassive);
    if (equivalentItem) {
        return `"${item.id}" shares unique passive "${item.uniquePassive}" with "${equivalentItem.id}"`;
    }

    return null;
}

function findExcludedTag(item, {excludedItemTags}) {
    return item.tags.find((tag) => excludedItemTags.includes(tag));
}

function findRestrictionError(item, hero, buildItems) {
    const excludedTag = findExcludedTag(item, hero);
    if (excludedTag) {
        return `"${item.id}" has tag "${excludedTag}", which "${hero.id}" excludes`;
    }
    if (item.requiredRole && !hero.roles.includes(item.requiredRole)) {
        return `"${item.id}" requires role "${item.requiredRole}", which "${hero.id}" lacks`;
    }
    if (item.allowedHeroIds.length > 0 && !item.allowedHeroIds.includes(hero.id)) {
        return `"${item.id}" does not list "${hero.id}" in allowed_hero_ids`;
    }

    const conflictingItem = buildItems.find((other) => findExcludedTag(item, other) || findExcludedTag(other, item));
    if (conflictingItem) {
        return `"${item.id}" conflicts with "${conflictingItem.id}" by excluded_item_tags`;
    }

    return null;
}

function checkBuild(build, tables) {
    const findItem = (itemId) => tables.items.find((item) => item.id === itemId);
    const hero = tables.heroes.find(({id}) => id === build.heroId);
    const items = build.itemIds.map(findItem);
    const blessing = findItem(build.blessingId);

    const buildError = [
        findLaneError({build, hero, blessing}),
        findSlotError(items),
        ...items.map((item, index) => findRepetitionError(item, items.slice(0, index))),
        ...[...items, blessing].filter(Boolean).map((item) => findRestrictionError(item, hero, items)),
    ].find(Boolean);
    if (buildError) {
        throw new ContentError(build.location, buildError);
    }

    tables.counterRules
        .filter((rule) => rule.archetypes.includes(build.archetype))
        .forEach((rule) => {
            const ruleError = findRestrictionError(findItem(rule.itemId), hero, items);
            if (ruleError) {
                throw new ContentError(build.location, `counter item ${ruleError} (${rule.location})`);
            }
        });
}

/** Throws a ContentError when a build, or a counter item offered to it, breaks a rule of the game. */
export function checkBuilds(tables) {
    tables.builds.forEach((build) => checkBuild(build, tables));
}
