import {findMainEnemyThreat} from 'core/suggestions';
import {createDraft, createTestCatalog} from 'test/factories';

const TWO_ENEMY_TAGS = [
    'crowdControl',
    'burstMage',
    'physicalBurst',
    'sustainedMagic',
    'selfHealer',
    'shielder',
    'highHp',
    'attackSpeed',
];

/** Returns the main threat of a team with one enemy for each of `tags`. */
function findThreat(tags) {
    const heroes = tags.map((tag, index) => ({id: `enemy-${index}`, tags: [tag]}));

    return findMainEnemyThreat({
        catalog: createTestCatalog({heroes}),
        draft: createDraft({enemies: heroes.map(({id}) => id)}),
    });
}

it('reports a single healer', () => {
    expect(findThreat(['healer'])).toBe('healer');
});

it.each(TWO_ENEMY_TAGS)('does not report one %s enemy', (tag) => {
    expect(findThreat([tag])).toBeNull();
});

it.each(TWO_ENEMY_TAGS)('reports two %s enemies', (tag) => {
    expect(findThreat([tag, tag])).toBe(tag);
});

it('reports a healer before any other threat', () => {
    expect(findThreat(['crowdControl', 'crowdControl', 'healer'])).toBe('healer');
});
