import {getUsableTalentIds, listUsablePreparations} from 'core/preparation';
import {createPreparation, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog();

describe('getUsableTalentIds', () => {
    it('returns one known talent per tier', () => {
        const preparation = createPreparation({talentIds: ['rupture', 'tenacity', 'killing-spree']});

        expect(getUsableTalentIds(catalog, preparation)).toEqual(['rupture', 'tenacity', 'killing-spree']);
    });

    it.each([
        ['no talents', undefined],
        ['an unknown talent', ['rupture', 'removed-talent', 'killing-spree']],
        ['a talent of another tier', ['tenacity', 'rupture', 'killing-spree']],
        ['two talents', ['rupture', 'tenacity']],
    ])('returns null for %s', (_, talentIds) => {
        expect(getUsableTalentIds(catalog, createPreparation({talentIds}))).toBeNull();
    });
});

describe('listUsablePreparations', () => {
    it.each(['heroId', 'emblemId', 'spellId'])('omits an entry with an unknown %s', (field) => {
        expect(listUsablePreparations(catalog, [createPreparation({[field]: 'removed-id'})])).toEqual([]);
    });

    it('keeps an entry with an unknown talent', () => {
        const preparation = createPreparation({talentIds: ['rupture', 'removed-talent', 'killing-spree']});

        expect(listUsablePreparations(catalog, [preparation])).toHaveLength(1);
    });

    it('orders the entries by hero', () => {
        const preparations = ['miya', 'chou', 'kagura'].map((heroId) => createPreparation({heroId}));

        const heroIds = listUsablePreparations(catalog, preparations).map(({heroId}) => heroId);

        expect(heroIds).toEqual(['chou', 'kagura', 'miya']);
    });
});
