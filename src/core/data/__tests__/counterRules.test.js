import {composeBuild} from 'core/build';
import {createCatalog} from 'core/content';
import pack from '../contentPack.json';

const COUNTERED_TAGS = [
    'healer',
    'shielder',
    'burstMage',
    'sustainedMagic',
    'physicalBurst',
    'attackSpeed',
    'crit',
    'highHp',
    'highArmor',
    'crowdControl',
];

const catalog = createCatalog(pack);

it('uses exactly the hero tags that the app labels', () => {
    expect(new Set(pack.heroMeta.flatMap((meta) => meta.tags))).toEqual(new Set([...COUNTERED_TAGS, 'frontline']));
});

it.each(COUNTERED_TAGS)('has a %s rule for every archetype', (tag) => {
    const coveredArchetypes = pack.counterRules
        .filter((rule) => rule.enemyTag === tag)
        .flatMap((rule) => rule.archetypes);
    const buildArchetypes = pack.baseBuilds.map((build) => build.archetype);

    expect(buildArchetypes.filter((archetype) => !coveredArchetypes.includes(archetype))).toEqual([]);
});

it.each(COUNTERED_TAGS.filter((tag) => tag !== 'crowdControl'))('tags at most a fifth of the heroes as %s', (tag) => {
    const taggedCount = pack.heroMeta.filter((meta) => meta.tags.includes(tag)).length;

    expect(taggedCount / pack.heroes.length).toBeLessThanOrEqual(0.2);
});

it('counters Estes with an anti-heal item for Miya', () => {
    const {items} = composeBuild({catalog, heroId: 'miya', lane: 'gold', enemyIds: ['estes']});

    const counterItem = items.find((item) => item.counteredEnemyIds.includes('estes'));

    expect(catalog.itemsById.get(counterItem.itemId).tags).toContain('antiHeal');
});
