import {gzipSync} from 'node:zlib';
import {findPackErrors} from 'core/content';
import pack from '../contentPack.json';

const localizedTexts = [
    ...pack.baseBuilds.flatMap((build) => build.items).map((item) => item.reason),
    ...pack.counterRules.map((rule) => rule.reason),
    ...[...pack.emblems, ...pack.talents, ...pack.spells].map((record) => record.summary),
];

it('is a valid pack', () => {
    expect(findPackErrors(pack)).toEqual([]);
});

it('is at most 60 KB gzipped', () => {
    expect(gzipSync(JSON.stringify(pack), {level: 9}).length).toBeLessThanOrEqual(60000);
});

it.each([
    ['YSS', 'yi-sun-shin'],
    ['YZ', 'yu-zhong'],
    ['PK', 'popol-and-kupa'],
])('gives the alias %s to %s only', (alias, heroId) => {
    expect(pack.heroes.filter((hero) => hero.aliases.includes(alias)).map((hero) => hero.id)).toEqual([heroId]);
});

it('avoids the literal translations that Indonesian players do not use', () => {
    const avoidedWords = /\b(pahlawan|tangki|hutan|larangan|mantra|kerusakan|anda)\b/i;

    expect(localizedTexts.filter((text) => avoidedWords.test(text.id))).toEqual([]);
});

it('uses US spelling in English', () => {
    expect(localizedTexts.filter((text) => /armour|defence/i.test(text.en))).toEqual([]);
});
