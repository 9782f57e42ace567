import {composeBuild} from 'core/build';
import {BASE_ITEM_IDS, createCounterRule, createTestCatalog} from 'test/factories';

const HEALER_RULE = {enemyTag: 'healer', itemId: 'sea-halberd', weight: 1};
const PHYSICAL_RULE = {enemyTag: 'physicalBurst', itemId: 'wind-of-nature'};
const MAGIC_RULE = {enemyTag: 'burstMage', itemId: 'rose-gold-meteor'};

function composeMiyaBuild({rules, enemyIds, itemIds}) {
    const catalog = createTestCatalog({
        counterRules: rules.map(createCounterRule),
        heroes: [
            {id: 'miya', itemIds},
            {id: 'estes', tags: ['healer']},
            {id: 'fanny', tags: ['physicalBurst']},
            {id: 'eudora', tags: ['burstMage']},
            {id: 'kagura', tags: ['burstMage']},
        ],
    });

    return composeBuild({catalog, heroId: 'miya', lane: 'gold', enemyIds});
}

function getItemIds(items) {
    return items.map((item) => item.itemId);
}

describe('replacement', () => {
    it('takes the last item of the category that is not percent penetration', () => {
        const {items} = composeMiyaBuild({rules: [HEALER_RULE], enemyIds: [null, 'estes']});

        expect(items[4]).toEqual({
            itemId: 'sea-halberd',
            reason: {en: 'sea-halberd answers healer', id: 'sea-halberd melawan healer'},
            counteredEnemyIds: ['estes'],
            replacedItemId: 'haas-claws',
        });
    });

    it('applies only the two highest-weight rules', () => {
        const rules = [{...MAGIC_RULE, weight: 0.1}, PHYSICAL_RULE, HEALER_RULE];

        const {items} = composeMiyaBuild({rules, enemyIds: ['eudora', 'fanny', 'estes']});

        expect(getItemIds(items).slice(2)).toEqual(['windtalker', 'wind-of-nature', 'sea-halberd', 'malefic-roar']);
    });

    it('breaks a weight tie by enemy count', () => {
        const {items} = composeMiyaBuild({rules: [PHYSICAL_RULE, MAGIC_RULE], enemyIds: ['fanny', 'eudora', 'kagura']});

        expect(items[4].itemId).toBe('rose-gold-meteor');
    });

    it('breaks a full tie by pack order', () => {
        const {items} = composeMiyaBuild({rules: [PHYSICAL_RULE, MAGIC_RULE], enemyIds: ['eudora', 'fanny']});

        expect(items[4].itemId).toBe('wind-of-nature');
    });

    it('names the enemies of every tag that the item answers', () => {
        const rules = [HEALER_RULE, {...MAGIC_RULE, itemId: 'sea-halberd'}];

        const {items} = composeMiyaBuild({rules, enemyIds: ['kagura', 'fanny', 'estes']});

        expect(items[4].counteredEnemyIds).toEqual(['estes', 'kagura']);
    });

    it.each([
        ['suits another archetype', {archetypes: ['mage']}],
        ['finds no item of its category', {replacesCategory: 'defense'}],
        ['would replace a core item', {itemId: 'tough-boots', replacesCategory: 'movement'}],
        ['would add a second pair of boots', {itemId: 'tough-boots'}],
    ])('skips a rule that %s', (_, overrides) => {
        const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, ...overrides}], enemyIds: ['estes']});

        expect(getItemIds(items)).toEqual(BASE_ITEM_IDS);
    });

    it('skips a rule whose tag is already answered', () => {
        const rules = [HEALER_RULE, {enemyTag: 'healer', itemId: 'wind-of-nature'}];

        expect(getItemIds(composeMiyaBuild({rules, enemyIds: ['estes']}).items)).not.toContain('wind-of-nature');
    });
});

describe('an item that the build already holds', () => {
    const itemIds = ['swift-boots', 'corrosion-scythe', 'windtalker', 'golden-staff', 'haas-claws', 'sea-halberd'];

    it('is marked at its index', () => {
        const {items} = composeMiyaBuild({rules: [HEALER_RULE], enemyIds: ['estes'], itemIds});

        expect(items[5]).toMatchObject({itemId: 'sea-halberd', counteredEnemyIds: ['estes'], replacedItemId: null});
    });

    it('answers a rule for an item with the same unique passive', () => {
        const {items} = composeMiyaBuild({
            rules: [{...HEALER_RULE, itemId: 'dominance-ice'}],
            enemyIds: ['estes'],
            itemIds,
        });

        expect(items[5]).toMatchObject({itemId: 'sea-halberd', counteredEnemyIds: ['estes']});
    });

    it('leaves both replacements to other items', () => {
        const rules = [HEALER_RULE, PHYSICAL_RULE, MAGIC_RULE];

        const {items} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny', 'eudora'], itemIds});

        expect(getItemIds(items).slice(3)).toEqual(['rose-gold-meteor', 'wind-of-nature', 'sea-halberd']);
    });
});

describe('alsoConsider', () => {
    it('lists the two highest-weight unanswered tags', () => {
        const rules = [PHYSICAL_RULE, MAGIC_RULE, HEALER_RULE].map((rule) => ({...rule, replacesCategory: 'defense'}));

        const {alsoConsider} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny', 'eudora']});

        expect(getItemIds(alsoConsider)).toEqual(['sea-halberd', 'wind-of-nature']);
    });

    it('omits an answered tag', () => {
        expect(composeMiyaBuild({rules: [HEALER_RULE], enemyIds: ['estes']}).alsoConsider).toEqual([]);
    });
});
