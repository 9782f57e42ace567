import {array, assert, boolean, constantFrom, property, record} from 'fast-check';
import {composeBuild} from 'core/build';
import {createCounterRule, createTestCatalog} from 'test/factories';
import {listRepresentativeTeams} from '../listRepresentativeTeams';

const HELD_ITEM_IDS = ['swift-boots', 'corrosion-scythe', 'windtalker', 'golden-staff', 'haas-claws', 'dominance-ice'];
const OTHER_ITEM_IDS = ['sea-halberd', 'wind-of-nature', 'rose-gold-meteor', 'malefic-roar'];

function createTags(tagCount) {
    return Array.from({length: tagCount}, (_, index) => `tag${index}`);
}

function createItemComposer(tags, rules) {
    const catalog = createTestCatalog({
        heroes: [{id: 'miya', itemIds: HELD_ITEM_IDS}, ...tags.map((tag) => ({id: tag, tags: [tag]}))],
        counterRules: rules.map(createCounterRule),
    });

    return (enemyIds) => composeBuild({catalog, heroId: 'miya', lane: 'gold', enemyIds}).items;
}

function formatOutcome(items) {
    return items
        .map((item) => `${item.itemId}/${item.replacedItemId}`)
        .sort()
        .join();
}

function listOutcomes(tags, composeItems) {
    return listRepresentativeTeams(tags, composeItems).map((team) => formatOutcome(composeItems(team)));
}

it('covers the outcome of any team under any rules', () => {
    const tags = createTags(5);
    const ruleArbitrary = record({
        enemyTag: constantFrom(...tags),
        itemId: constantFrom(...HELD_ITEM_IDS.slice(3), ...OTHER_ITEM_IDS),
        replacesCategory: constantFrom('attack', 'defense'),
        weight: constantFrom(0.5, 0.7),
        buyPosition: constantFrom(undefined, 3, 4),
        isAdvisory: boolean(),
    });
    const teamArbitrary = array(constantFrom(...tags), {minLength: 3, maxLength: 10});

    assert(
        property(array(ruleArbitrary, {minLength: 6, maxLength: 12}), teamArbitrary, (rules, team) => {
            const composeItems = createItemComposer(tags, rules);

            expect(listOutcomes(tags, composeItems)).toContain(formatOutcome(composeItems(team)));
        }),
        {seed: 1, numRuns: 500},
    );
});

it.each([
    ['first', ['tag0', 'tag1']],
    ['second', ['tag1', 'tag0']],
])('covers an outcome that needs two enemies with the %s tag', (_, [doubledTag, singleTag]) => {
    const tags = createTags(2);
    const composeItems = createItemComposer(tags, [
        {enemyTag: singleTag, itemId: 'wind-of-nature', replacesCategory: 'defense'},
        {enemyTag: singleTag, itemId: 'wind-of-nature', replacesCategory: 'attack'},
        {enemyTag: doubledTag, itemId: 'rose-gold-meteor', replacesCategory: 'defense'},
    ]);

    expect(listOutcomes(tags, composeItems)).toContain(
        formatOutcome(composeItems([singleTag, doubledTag, doubledTag])),
    );
});

it('needs three teams per pair of replacing tags', () => {
    const tags = createTags(20);
    const rules = tags.map((enemyTag) => ({enemyTag, itemId: 'wind-of-nature'}));

    expect(listRepresentativeTeams(tags, createItemComposer(tags, rules))).toHaveLength(1 + 20 + 3 * 190);
});

it('needs one team for all tags that mark the same item', () => {
    const tags = createTags(20);
    const rules = tags.map((enemyTag) => ({enemyTag, itemId: 'haas-claws'}));

    expect(listRepresentativeTeams(tags, createItemComposer(tags, rules))).toEqual([[], ['tag0']]);
});

it('needs no team for a tag that marks only a core item', () => {
    const composeItems = createItemComposer(['tag0'], [{enemyTag: 'tag0', itemId: 'swift-boots'}]);

    expect(listRepresentativeTeams(['tag0'], composeItems)).toEqual([[]]);
});
