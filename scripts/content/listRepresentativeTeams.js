/** @typedef {(enemyTags: string[]) => import('core/build').BuildItem[]} ItemComposer */

function hasReplacement(items) {
    return items.some((item) => item.replacedItemId !== null);
}

function getMarkedItemsKey(items) {
    return items
        .filter((item) => !item.isCore && item.counteredEnemyIds.length > 0)
        .map((item) => item.itemId)
        .sort()
        .join();
}

/** Returns one team for each set of replaceable items that `markingTags` can mark: at most 16 teams. */
function listMarkingTeams(markingTags, composeItems) {
    const teamsByMarkedItems = new Map([['', []]]);

    markingTags.forEach((tag) => {
        const extendedTeams = Array.from(teamsByMarkedItems.values(), (team) => [...team, tag]);
        extendedTeams.forEach((team) => {
            const key = getMarkedItemsKey(composeItems(team));
            if (!teamsByMarkedItems.has(key)) {
                teamsByMarkedItems.set(key, team);
            }
        });
    });

    return [...teamsByMarkedItems.values()];
}

/** Returns the teams of up to two tags. Enemy counts break a weight tie, so either tag of a pair also comes twice. */
function listReplacingTeams(replacingTags) {
    const pairTeams = replacingTags.flatMap((tag, index) =>
        replacingTags.slice(index + 1).flatMap((otherTag) => [
            [tag, otherTag],
            [tag, tag, otherTag],
            [tag, otherTag, otherTag],
        ]),
    );

    return [[], ...replacingTags.map((tag) => [tag]), ...pairTeams];
}

/**
 * Returns teams that together give one build every set of items that any team can give it. A team is a list of tags,
 * one per enemy, and their number is quadratic in the number of `ruleTags`.
 *
 * A tag that replaces nothing on its own never replaces anything, because other tags only make slots unavailable. It
 * affects the items only by marking some, which protects them. Of the other tags, only the two that obtain the two
 * replacements affect the items.
 *
 * @param {string[]} ruleTags
 * @param {ItemComposer} composeItems
 * @returns {string[][]}
 */
export function listRepresentativeTeams(ruleTags, composeItems) {
    const replacingTags = ruleTags.filter((tag) => hasReplacement(composeItems([tag])));
    const markingTags = ruleTags.filter((tag) => !replacingTags.includes(tag));
    const replacingTeams = listReplacingTeams(replacingTags);

    return listMarkingTeams(markingTags, composeItems).flatMap((markingTeam) =>
        replacingTeams.map((replacingTeam) => [...replacingTeam, ...markingTeam]),
    );
}
