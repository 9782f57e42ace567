import {getItemRecipe} from 'core/build';
import {createCatalog} from 'core/content';
import {createTestCatalog, createVersion1Pack} from 'test/factories';

const catalog = createTestCatalog();

it('has the total price', () => {
    expect(getItemRecipe({catalog, itemId: 'sea-halberd'}).price).toBe(2000);
});

it('lists each direct component with its own components', () => {
    expect(getItemRecipe({catalog, itemId: 'sea-halberd'}).components).toEqual([
        {componentId: 'legion-sword', price: 910, componentIds: ['dagger', 'dagger']},
        {componentId: 'dagger', price: 250, componentIds: []},
    ]);
});

it('subtracts the direct components for the combine price', () => {
    expect(getItemRecipe({catalog, itemId: 'sea-halberd'}).combinePrice).toBe(840);
});

it('is null for an item without a price', () => {
    expect(getItemRecipe({catalog, itemId: 'conceal'})).toBeNull();
});

it('is null with a 1.0.0 pack', () => {
    expect(getItemRecipe({catalog: createCatalog(createVersion1Pack()), itemId: 'sea-halberd'})).toBeNull();
});
