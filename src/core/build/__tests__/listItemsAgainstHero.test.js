import {listItemsAgainstHero} from 'core/build';
import {createCounterRule, createTestCatalog} from 'test/factories';
import {getItemIds, HEALER_RULE, MAGIC_RULE, PHYSICAL_RULE} from './counterFixture';

const FIVE_HEALER_RULES = ['sea-halberd', 'dominance-ice', 'windtalker', 'golden-staff', 'haas-claws'].map(
    (itemId) => ({...HEALER_RULE, itemId}),
);

function listItems(rules) {
    const catalog = createTestCatalog({
        counterRules: rules.map(createCounterRule),
        heroes: [{id: 'alucard', tags: ['healer', 'physicalBurst']}],
    });

    return listItemsAgainstHero({catalog, heroId: 'alucard'});
}

it('orders the items by rule weight', () => {
    expect(getItemIds(listItems([PHYSICAL_RULE, HEALER_RULE]))).toEqual(['sea-halberd', 'wind-of-nature']);
});

it('omits the rules for tags that the hero lacks', () => {
    expect(listItems([MAGIC_RULE])).toEqual([]);
});

it('lists an item once, with the reason of its highest-weight rule', () => {
    expect(listItems([{...PHYSICAL_RULE, itemId: 'sea-halberd'}, HEALER_RULE])).toEqual([
        {itemId: 'sea-halberd', reason: {en: 'Cuts healing.', id: 'Potong heal.'}},
    ]);
});

it('lists at most four items', () => {
    expect(getItemIds(listItems(FIVE_HEALER_RULES))).toEqual([
        'sea-halberd',
        'dominance-ice',
        'windtalker',
        'golden-staff',
    ]);
});

it('keeps an item for the lowest-weight tag', () => {
    expect(getItemIds(listItems([...FIVE_HEALER_RULES, PHYSICAL_RULE]))).toEqual([
        'sea-halberd',
        'dominance-ice',
        'windtalker',
        'wind-of-nature',
    ]);
});
