import {composeBuild} from 'core/build';
import {createCatalog} from 'core/content';
import {BASE_ITEM_IDS, createPreparation, createTestCatalog, createVersion1Pack} from 'test/factories';

const catalog = createTestCatalog();

describe('a measured build', () => {
    const build = composeBuild({catalog, heroId: 'chou', lane: 'roam'});

    it('has its talents in tier order', () => {
        expect(build.talentIds).toEqual(['swift', 'weapon-master', 'quantum-charge']);
    });

    it('has its second spell', () => {
        expect(build.secondSpellId).toBe('flicker');
    });

    it('flags its first two items as core', () => {
        expect(build.items.map((item) => item.isCore)).toEqual([true, true, false, false, false, false]);
    });
});

it('attaches the blessing to the boots, wherever they are', () => {
    const itemIds = ['windtalker', 'swift-boots', 'corrosion-scythe', 'golden-staff', 'haas-claws', 'malefic-roar'];
    const roamerCatalog = createTestCatalog({heroes: [{id: 'floryn', lanes: ['roam'], itemIds}]});

    const {items} = composeBuild({catalog: roamerCatalog, heroId: 'floryn', lane: 'roam'});

    expect(items.map((item) => item.blessingId)).toEqual([null, 'conceal', null, null, null, null]);
});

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

    it('drops the talents of a fallback build in Jungle', () => {
        expect(composeBuild({catalog, heroId: 'miya', lane: 'jungle'}).talentIds).toEqual([]);
    });

    it('drops the talents of a Jungle build in another lane', () => {
        expect(composeBuild({catalog, heroId: 'ling', lane: 'gold'}).talentIds).toEqual([]);
    });

    it('drops the second spell of a fallback build in Jungle', () => {
        expect(composeBuild({catalog, heroId: 'miya', lane: 'jungle'}).secondSpellId).toBeNull();
    });

    it('keeps the loadout of a fallback build between two other lanes', () => {
        expect(composeBuild({catalog, heroId: 'miya', lane: 'mid'})).toMatchObject({
            talentIds: ['swift', 'weapon-master', 'quantum-charge'],
            spellId: 'inspire',
            secondSpellId: 'flicker',
        });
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

    it('replaces the talents when it has its own', () => {
        expect(composePreparedBuild({lane: 'mid', talentIds: ['rupture', 'tenacity', 'killing-spree']})).toMatchObject({
            talentIds: ['rupture', 'tenacity', 'killing-spree'],
        });
    });

    it("keeps the build's talents when it has none", () => {
        expect(composePreparedBuild({lane: 'mid'})).toMatchObject({
            talentIds: ['swift', 'weapon-master', 'quantum-charge'],
        });
    });

    it('loses only its talents when it cites an unknown one', () => {
        expect(composePreparedBuild({lane: 'mid', talentIds: ['rupture', 'removed', 'killing-spree']})).toMatchObject({
            talentIds: ['swift', 'weapon-master', 'quantum-charge'],
            spellId: 'purify',
        });
    });

    it('gives its talents to a fallback build in Jungle', () => {
        const build = composePreparedBuild({lane: 'jungle', talentIds: ['rupture', 'tenacity', 'killing-spree']});

        expect(build.talentIds).toEqual(['rupture', 'tenacity', 'killing-spree']);
    });

    it('hides the second spell', () => {
        expect(composePreparedBuild({lane: 'mid'}).secondSpellId).toBeNull();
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

describe('with a 1.0.0 pack', () => {
    const version1Catalog = createCatalog(createVersion1Pack());
    const build = composeBuild({catalog: version1Catalog, heroId: 'miya', lane: 'gold', enemyIds: ['franco']});

    it('has no talents', () => {
        expect(build.talentIds).toEqual([]);
    });

    it('has no second spell', () => {
        expect(build.secondSpellId).toBeNull();
    });

    it('treats a rule for the movement category as advisory', () => {
        expect(build.alsoConsider.map((item) => item.itemId)).toEqual(['tough-boots']);
    });
});

it('names an unknown hero in its error', () => {
    expect(() => composeBuild({catalog, heroId: 'missing', lane: 'mid'})).toThrow('unknown heroId "missing"');
});
