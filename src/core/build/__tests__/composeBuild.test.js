import {composeBuild} from 'core/build';
import {BASE_ITEM_IDS, createPreparation, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog();

describe('lane', () => {
    it('uses the build of the requested lane', () => {
        expect(composeBuild({catalog, heroId: 'chou', lane: 'roam'})).toMatchObject({
            fallbackLane: null,
            blessingId: 'conceal',
        });
    });

    it("falls back to the hero's first lane", () => {
        expect(composeBuild({catalog, heroId: 'chou', lane: 'mid'}).fallbackLane).toBe('exp');
    });

    it('drops the blessing of a fallback build', () => {
        expect(composeBuild({catalog, heroId: 'franco', lane: 'exp'}).blessingId).toBeNull();
    });

    it('gives a fallback build the jungle spell in Jungle', () => {
        expect(composeBuild({catalog, heroId: 'miya', lane: 'jungle'}).spellId).toBe('retribution');
    });

    it('replaces the jungle spell of a fallback build outside Jungle', () => {
        expect(composeBuild({catalog, heroId: 'ling', lane: 'gold'}).spellId).toBe('flicker');
    });
});

describe('preparation', () => {
    function composePreparedBuild(preparationOverrides, lane = preparationOverrides.lane) {
        const preparation = createPreparation(preparationOverrides);

        return composeBuild({catalog, heroId: preparation.heroId, lane, preparations: [preparation]});
    }

    it('replaces the loadout', () => {
        expect(composePreparedBuild({lane: 'mid'})).toMatchObject({
            emblemId: 'assassin',
            spellId: 'purify',
            isPrepared: true,
        });
    });

    it('leaves the items unchanged', () => {
        expect(composePreparedBuild({lane: 'mid'}).items.map((item) => item.itemId)).toEqual(BASE_ITEM_IDS);
    });

    it('wins over the spell of a fallback build', () => {
        expect(composePreparedBuild({lane: 'jungle'}).spellId).toBe('purify');
    });

    it('does not apply to another lane', () => {
        expect(composePreparedBuild({lane: 'mid'}, 'gold').isPrepared).toBe(false);
    });

    it('is ignored when it cites an unknown id', () => {
        expect(composePreparedBuild({lane: 'mid', spellId: 'removed-spell'}).spellId).toBe('inspire');
    });

    it('hides the jungle blessing when it replaces the jungle spell', () => {
        expect(composePreparedBuild({heroId: 'ling', lane: 'jungle'}).blessingId).toBeNull();
    });
});

it('names an unknown hero in its error', () => {
    expect(() => composeBuild({catalog, heroId: 'missing', lane: 'mid'})).toThrow('unknown heroId "missing"');
});
