import {BASE_ITEM_IDS} from 'test/factories';
import {composeMiyaBuild, getItemIds, HEALER_RULE, MAGIC_RULE, PHYSICAL_RULE} from './counterFixture';

describe('replacement', () => {
    it('takes the last item of the category that is not percent penetration', () => {
        const {items} = composeMiyaBuild({rules: [HEALER_RULE], enemyIds: [null, 'estes']});

        expect(items[4]).toMatchObject({itemId: 'sea-halberd', replacedItemId: 'haas-claws'});
    });

    it("has the rule's reason", () => {
        const {items} = composeMiyaBuild({rules: [HEALER_RULE], enemyIds: ['estes']});

        expect(items[4].reason.en).toBe('Cuts healing.');
    });

    it('can take the third item', () => {
        const itemIds = ['swift-boots', 'windtalker', 'dominance-ice', 'golden-staff', 'haas-claws', 'malefic-roar'];
        const rules = [{...PHYSICAL_RULE, replacesCategory: 'defense'}];

        expect(composeMiyaBuild({rules, enemyIds: ['fanny'], itemIds}).items[2].itemId).toBe('wind-of-nature');
    });

    it('never takes the second item', () => {
        const itemIds = ['swift-boots', 'dominance-ice', 'windtalker', 'golden-staff', 'haas-claws', 'malefic-roar'];
        const rules = [{...PHYSICAL_RULE, replacesCategory: 'defense'}];

        expect(composeMiyaBuild({rules, enemyIds: ['fanny'], itemIds}).items[1].itemId).toBe('dominance-ice');
    });

    it('prefers weight to enemy count', () => {
        const {items} = composeMiyaBuild({rules: [MAGIC_RULE, HEALER_RULE], enemyIds: ['estes', 'eudora', 'kagura']});

        expect(items[4].itemId).toBe('sea-halberd');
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

    it('names the enemies of every tag that the item counters', () => {
        const rules = [HEALER_RULE, {...MAGIC_RULE, itemId: 'sea-halberd'}];

        const {items} = composeMiyaBuild({rules, enemyIds: ['kagura', 'fanny', 'estes']});

        expect(items[4].counteredEnemyIds).toEqual(['estes', 'kagura']);
    });

    it.each([
        ['is advisory', {isAdvisory: true}],
        ['suits another archetype', {archetypes: ['mage']}],
        ['finds no item of its category', {replacesCategory: 'defense'}],
        ['would replace a core item', {itemId: 'tough-boots', replacesCategory: 'movement'}],
        ['would add a second pair of boots', {itemId: 'tough-boots'}],
    ])('skips a rule that %s', (_, overrides) => {
        const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, ...overrides}], enemyIds: ['estes']});

        expect(getItemIds(items)).toEqual(BASE_ITEM_IDS);
    });

    it("uses the tag's next rule when the first finds no item", () => {
        const rules = [
            {...HEALER_RULE, replacesCategory: 'defense'},
            {enemyTag: 'healer', itemId: 'dominance-ice'},
        ];

        expect(composeMiyaBuild({rules, enemyIds: ['estes']}).items[4].itemId).toBe('dominance-ice');
    });

    it('never adds a second item with one unique passive', () => {
        const rules = [HEALER_RULE, {...PHYSICAL_RULE, itemId: 'dominance-ice'}];

        const {items} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny']});

        expect(getItemIds(items)).not.toContain('dominance-ice');
    });

    it('skips a rule whose tag is already countered', () => {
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

    it('is marked by a rule for an item with the same unique passive', () => {
        const {items} = composeMiyaBuild({
            rules: [{...HEALER_RULE, itemId: 'dominance-ice'}],
            enemyIds: ['estes'],
            itemIds,
        });

        expect(items[5]).toMatchObject({itemId: 'sea-halberd', counteredEnemyIds: ['estes']});
    });

    it('is marked by an advisory rule', () => {
        const {items} = composeMiyaBuild({rules: [{...HEALER_RULE, isAdvisory: true}], enemyIds: ['estes'], itemIds});

        expect(items[5].counteredEnemyIds).toEqual(['estes']);
    });

    it('has the reason of the rule that names it, among rules for one tag', () => {
        const rules = [{enemyTag: 'healer', itemId: 'dominance-ice', weight: 1}, HEALER_RULE];

        expect(composeMiyaBuild({rules, enemyIds: ['estes'], itemIds}).items[5].reason.en).toBe('Cuts healing.');
    });

    it('has the reason of the highest-weight tag', () => {
        const rules = [{...PHYSICAL_RULE, itemId: 'sea-halberd'}, HEALER_RULE];

        const {items} = composeMiyaBuild({rules, enemyIds: ['fanny', 'estes'], itemIds});

        expect(items[5].reason.en).toBe('Cuts healing.');
    });

    it('leaves both replacements to other items', () => {
        const rules = [HEALER_RULE, PHYSICAL_RULE, MAGIC_RULE];

        const {items} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny', 'eudora'], itemIds});

        expect(getItemIds(items).slice(3)).toEqual(['rose-gold-meteor', 'wind-of-nature', 'sea-halberd']);
    });
});

describe('alsoConsider', () => {
    it('lists the two highest-weight tags that no item counters', () => {
        const rules = [PHYSICAL_RULE, MAGIC_RULE, HEALER_RULE].map((rule) => ({...rule, replacesCategory: 'defense'}));

        const {alsoConsider} = composeMiyaBuild({rules, enemyIds: ['estes', 'fanny', 'eudora']});

        expect(getItemIds(alsoConsider)).toEqual(['sea-halberd', 'wind-of-nature']);
    });

    it('lists the item of an advisory rule with its enemies', () => {
        const {alsoConsider} = composeMiyaBuild({rules: [{...HEALER_RULE, isAdvisory: true}], enemyIds: ['estes']});

        expect(alsoConsider).toEqual([
            {itemId: 'sea-halberd', reason: {en: 'Cuts healing.', id: 'Potong heal.'}, counteredEnemyIds: ['estes']},
        ]);
    });

    it('lists one item per tag', () => {
        const rules = [PHYSICAL_RULE, {...PHYSICAL_RULE, itemId: 'rose-gold-meteor'}];

        const {alsoConsider} = composeMiyaBuild({
            rules: rules.map((rule) => ({...rule, isAdvisory: true})),
            enemyIds: ['fanny'],
        });

        expect(getItemIds(alsoConsider)).toEqual(['wind-of-nature']);
    });

    it('omits a countered tag', () => {
        expect(composeMiyaBuild({rules: [HEALER_RULE], enemyIds: ['estes']}).alsoConsider).toEqual([]);
    });
});
