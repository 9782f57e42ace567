import {ContentError} from './ContentError';

const BLESSING_CATEGORIES = ['jungle', 'roam'];

// A blessing is free, and a hero's own item may not be for sale.
function requiresRecipe(item) {
    return !BLESSING_CATEGORIES.includes(item.category) && item.allowedHeroIds.length === 0;
}

// A price above the sum of the components' prices also rules out a recipe that contains itself.
function checkRecipe({price, componentIds, location}, pricesByComponentId) {
    const unknownId = componentIds.find((componentId) => !pricesByComponentId.has(componentId));
    if (unknownId) {
        throw new ContentError(
            location,
            `column "component_ids": expected an id from components.csv, got "${unknownId}"`,
        );
    }

    const componentTotal = componentIds.reduce((sum, componentId) => sum + pricesByComponentId.get(componentId), 0);
    if (price <= componentTotal) {
        throw new ContentError(location, `price ${price} must exceed the ${componentTotal} that its components cost`);
    }
}

/** Throws a ContentError when a shop item has no recipe, or a recipe is inconsistent. */
export function checkRecipes({items, recipes, components}) {
    const itemWithoutRecipe = items.find(
        (item) => requiresRecipe(item) && !recipes.some((recipe) => recipe.itemId === item.id),
    );
    if (itemWithoutRecipe) {
        throw new ContentError(itemWithoutRecipe.location, `recipes.csv has no row for "${itemWithoutRecipe.id}"`);
    }

    const pricesByComponentId = new Map(components.map((component) => [component.id, component.price]));
    [...components, ...recipes].forEach((recipe) => checkRecipe(recipe, pricesByComponentId));
}
