import {parsePack} from 'core/content';
import {createPack} from 'test/factories';

it('accepts unknown fields from a newer schema', () => {
    expect(parsePack(JSON.stringify({...createPack(), talents: []})).version).toBe(1);
});

it.each([
    ['an empty array', (pack) => (pack.counterRules = []), 'pack/counterRules: must NOT have fewer than 1 items'],
    ['a rate above 100', (pack) => (pack.tierRows[0].winRate = 101), 'pack/tierRows/0/winRate: must be <= 100'],
    ['a duplicate id', (pack) => pack.heroes.push(pack.heroes[0]), 'heroes: duplicate entry "miya"'],
    ['a dangling item id', (pack) => (pack.baseBuilds[0].items[0].itemId = 'missing'), 'itemId: unknown id "missing"'],
    ['a dangling counter id', (pack) => (pack.heroMeta[0].counters = ['missing']), 'counters: unknown id "missing"'],
    ['a dangling jungle spell', (pack) => (pack.jungleSpellId = 'missing'), 'jungleSpellId: unknown id "missing"'],
    ['a hero without a first-lane build', (pack) => pack.baseBuilds.shift(), 'no build for its first lane "gold"'],
    ['a hero without meta', (pack) => pack.heroMeta.shift(), 'heroMeta: hero "miya" has no entry'],
    ['a hero without a tier row', (pack) => pack.tierRows.shift(), 'no row for rank band "low"'],
    ['more characters than the byte limit', (pack) => (pack.padding = 'x'.repeat(1500000)), 'exceeds 1500000 bytes'],
    ['multi-byte text past the byte limit', (pack) => (pack.padding = '€'.repeat(500000)), 'exceeds 1500000 bytes'],
])('rejects %s', (_, corruptPack, expectedMessage) => {
    const pack = createPack();
    corruptPack(pack);

    expect(() => parsePack(JSON.stringify(pack))).toThrow(expectedMessage);
});
