import {gzipSync} from 'node:zlib';
import {composeBuild} from 'core/build';
import {createCatalog, findPackErrors} from 'core/content';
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
const localizedTexts = [
    ...pack.baseBuilds.flatMap((build) => build.items).map((item) => item.reason),
    ...pack.counterRules.map((rule) => rule.reason),
    ...[...pack.emblems, ...pack.spells].map((record) => record.summary),
];

it('is a valid pack', () => {
    expect(findPackErrors(pack)).toEqual([]);
});

it('is at most 50 KB gzipped', () => {
    expect(gzipSync(JSON.stringify(pack), {level: 9}).length).toBeLessThanOrEqual(50000);
});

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

it.each([
    ['YSS', 'yi-sun-shin'],
    ['YZ', 'yu-zhong'],
    ['PK', 'popol-and-kupa'],
])('gives the alias %s to %s only', (alias, heroId) => {
    expect(pack.heroes.filter((hero) => hero.aliases.includes(alias)).map((hero) => hero.id)).toEqual([heroId]);
});

it('answers Estes with an anti-heal item for Miya', () => {
    const {items} = composeBuild({catalog, heroId: 'miya', lane: 'gold', enemyIds: ['estes']});

    const counterItem = items.find((item) => item.counteredEnemyIds.includes('estes'));

    expect(catalog.itemsById.get(counterItem.itemId).tags).toContain('antiHeal');
});

it('avoids the literal translations that Indonesian players do not use', () => {
    const avoidedWords = /\b(pahlawan|tangki|hutan|larangan|mantra|kerusakan|anda)\b/i;

    expect(localizedTexts.filter((text) => avoidedWords.test(text.id))).toEqual([]);
});

it('uses US spelling in English', () => {
    expect(localizedTexts.filter((text) => /armour|defence/i.test(text.en))).toEqual([]);
});
