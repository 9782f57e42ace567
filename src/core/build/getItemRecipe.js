/**
 * @typedef {object} ItemRecipe
 * @property {number} price The total, in gold.
 * @property {number} combinePrice `price` minus the prices of `components`.
 * @property {{componentId: string, price: number, componentIds: string[]}[]} components A component that is needed
 *     twice is listed twice.
 */

/**
 * Returns null for an item without a price: a blessing, an item that is not sold, or any item of a pack without recipes.
 *
 * @param {{catalog: import('core/content').Catalog, itemId: string}} options
 * @returns {ItemRecipe | null}
 */
export function getItemRecipe({catalog, itemId}) {
    const item = catalog.itemsById.get(itemId);
    if (item.price === undefined) {
        return null;
    }

    const components = (item.componentIds ?? []).map((componentId) => {
        const {price, componentIds = []} = catalog.componentsById.get(componentId);

        return {componentId, price, componentIds};
    });
    const componentsPrice = components.reduce((sum, component) => sum + component.price, 0);

    return {price: item.price, combinePrice: item.price - componentsPrice, components};
}
