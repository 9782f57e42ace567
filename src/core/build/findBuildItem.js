/**
 * Returns the build's item or "Also consider" item with `itemId`, or null when it has none.
 *
 * @param {import('./composeBuild').Build} build
 * @param {string | null} itemId
 * @returns {import('./composeItems').BuildItem | import('./composeItems').CounterItem | null}
 */
export function findBuildItem(build, itemId) {
    return [...build.items, ...build.alsoConsider].find((item) => item.itemId === itemId) ?? null;
}
