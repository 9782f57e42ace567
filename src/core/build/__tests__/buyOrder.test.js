import {BASE_ITEM_IDS} from 'test/factories';
import {composeMiyaBuild, getItemIds, HEALER_RULE, MAGIC_RULE, PHYSICAL_RULE} from './counterFixture';

function createHeldItemRule(itemId, buyPosition) {
    return {...PHYSICAL_RULE, itemId, buyPosition};
}

it('moves a replacement up to its position, with the other items in their order', () => {
    const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, buyPosition: 3}], enemyIds: ['estes']});

    expect(getItemIds(items).slice(2)).toEqual(['sea-halberd', 'windtalker', 'golden-staff', 'malefic-roar']);
});

it('keeps the replaced item with a moved replacement', () => {
    const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, buyPosition: 3}], enemyIds: ['estes']});

    expect(items.map((item) => item.replacedItemId)).toEqual([null, null, 'haas-claws', null, null, null]);
});

it('flags only the item that moved up', () => {
    const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, buyPosition: 4}], enemyIds: ['estes']});

    expect(items.map((item) => item.isMovedEarlier)).toEqual([false, false, false, true, false, false]);
});

it('moves up an item that the build already holds', () => {
    const {items} = composeMiyaBuild({rules: [createHeldItemRule('malefic-roar', 4)], enemyIds: ['fanny']});

    expect(getItemIds(items).slice(2)).toEqual(['windtalker', 'malefic-roar', 'golden-staff', 'haas-claws']);
});

it('never moves an item down to its position', () => {
    const {items} = composeMiyaBuild({rules: [createHeldItemRule('windtalker', 5)], enemyIds: ['fanny']});

    expect(getItemIds(items)).toEqual(BASE_ITEM_IDS);
});

it('ignores the position of a rule that matches no enemy', () => {
    const {items} = composeMiyaBuild({rules: [createHeldItemRule('malefic-roar', 3)], enemyIds: ['estes']});

    expect(getItemIds(items)).toEqual(BASE_ITEM_IDS);
});

it('gives a position that two items claim to the higher weight', () => {
    const rules = [{...HEALER_RULE, buyPosition: 3}, createHeldItemRule('malefic-roar', 3)];

    const {items} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny']});

    expect(getItemIds(items).slice(2)).toEqual(['sea-halberd', 'malefic-roar', 'windtalker', 'golden-staff']);
});

it('gives an item that several rules match their smallest position', () => {
    const rules = [{...HEALER_RULE, buyPosition: 4}, createHeldItemRule('sea-halberd', 3)];

    expect(composeMiyaBuild({rules, enemyIds: ['estes', 'fanny']}).items[2].itemId).toBe('sea-halberd');
});

it('does not flag an item that only returns to its base position', () => {
    const rules = [{...HEALER_RULE, itemId: 'golden-staff', buyPosition: 4}, createHeldItemRule('malefic-roar', 3)];

    const {items} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny']});

    expect(items[3]).toMatchObject({itemId: 'golden-staff', isMovedEarlier: false});
});

it('moves an item that several rules match with their highest weight', () => {
    const rules = [
        {...HEALER_RULE, buyPosition: 4},
        createHeldItemRule('malefic-roar', 4),
        {...MAGIC_RULE, itemId: 'sea-halberd', weight: 0.1},
    ];

    expect(composeMiyaBuild({rules, enemyIds: ['estes', 'fanny', 'eudora']}).items[3].itemId).toBe('sea-halberd');
});
