import path from 'node:path';
import {createIntegerParser, createListParser, createReferenceParser, parseId, parseText} from './cellParsers';
import {readTable} from './readTable';

// Components refer to their own table, so checkRecipes resolves `component_ids`.
const RECIPE_COLUMNS = {
    price: createIntegerParser(10, 9999),
    component_ids: createListParser(parseId, {allowsDuplicates: true}),
};

/** Reads the price and the direct components of each item and of each component. */
export function readRecipeTables(contentDirectory, {items}) {
    return {
        components: readTable(path.join(contentDirectory, 'components.csv'), {
            keyColumns: ['id'],
            columns: {id: parseId, name: parseText, ...RECIPE_COLUMNS},
        }),
        recipes: readTable(path.join(contentDirectory, 'recipes.csv'), {
            keyColumns: ['item_id'],
            columns: {item_id: createReferenceParser(items, 'items.csv'), ...RECIPE_COLUMNS},
        }),
    };
}
