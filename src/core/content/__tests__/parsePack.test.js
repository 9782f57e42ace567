import {parsePack} from 'core/content';
import {createPack} from 'test/factories';

const packJson = JSON.stringify(createPack());

it('accepts unknown fields from a newer schema', () => {
    expect(parsePack(JSON.stringify({...createPack(), seasons: [43]})).version).toBe(1);
});

it('accepts a pack of exactly 1,500,000 bytes', () => {
    expect(parsePack(packJson.padEnd(1500000)).version).toBe(1);
});

it('rejects a pack of one byte more', () => {
    expect(() => parsePack(packJson.padEnd(1500001))).toThrow('exceeds 1500000 bytes');
});

it('counts multi-byte text in bytes', () => {
    const paddedJson = JSON.stringify({...createPack(), padding: '€'.repeat(500000)});

    expect(() => parsePack(paddedJson)).toThrow('exceeds 1500000 bytes');
});

it('rejects an invalid pack with its first error', () => {
    const invalidJson = JSON.stringify({...createPack(), jungleSpellId: 'missing'});

    expect(() => parsePack(invalidJson)).toThrow('parse content pack: jungleSpellId: unknown id "missing"');
});
