import {createRateScale, DEFAULT_SORT, getPatchChange, hasPatchChanges, listTierRows, toggleSort} from 'core/tierList';
import {createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'layla', tier: 'B', winRate: 49, banRate: 5, patchChange: 'buffed'},
        {id: 'miya', tier: 'B', winRate: 56, banRate: 1, lanes: ['gold', 'jungle'], patchChange: 'revamped'},
        {id: 'khufra', tier: 'S', winRate: 52, banRate: 3, roles: ['tank', 'support'], lanes: ['roam']},
    ],
});

function listHeroIds(options) {
    return listTierRows({catalog, rankBand: 'high', ...options}).map((tierRow) => tierRow.heroId);
}

describe('listTierRows', () => {
    it('orders by tier, then win rate, by default', () => {
        expect(listHeroIds()).toEqual(['khufra', 'miya', 'layla']);
    });

    it('sorts a new column descending', () => {
        expect(listHeroIds({sort: toggleSort(DEFAULT_SORT, 'banRate')})).toEqual(['layla', 'khufra', 'miya']);
    });

    it('reverses the sorted column', () => {
        const sort = toggleSort({column: 'banRate', isDescending: true}, 'banRate');

        expect(listHeroIds({sort})).toEqual(['miya', 'khufra', 'layla']);
    });

    it.each([
        ['a second role', {role: 'support'}, ['khufra']],
        ['a second lane', {lane: 'jungle'}, ['miya']],
        ['a prepared lane', {lane: 'mid', myHeroes: new Map([['layla', ['gold', 'mid']]])}, ['layla']],
        ['a query', {query: 'laila'}, ['layla']],
        ['a query within a lane', {query: 'layla', lane: 'roam'}, []],
    ])('filters by %s', (_, filters, expectedIds) => {
        expect(listHeroIds(filters)).toEqual(expectedIds);
    });

    describe('with a query', () => {
        const mageCatalog = createTestCatalog({
            heroes: [
                {id: 'vale', tier: 'D'},
                {id: 'valentina', tier: 'S'},
            ],
        });

        it('puts an exact name above a better tier', () => {
            expect(listHeroIds({catalog: mageCatalog, query: 'vale'})).toEqual(['vale', 'valentina']);
        });

        it('sorts equal matches', () => {
            expect(listHeroIds({catalog: mageCatalog, query: 'val'})).toEqual(['valentina', 'vale']);
        });
    });
});

describe('createRateScale', () => {
    it('grows from the lowest rate to the highest', () => {
        const tierRows = [{winRate: 46}, {winRate: 48}, {winRate: 54}];

        expect(tierRows.map(createRateScale(tierRows, 'winRate'))).toEqual([0, 0.25, 1]);
    });

    it('is full when all rates are equal', () => {
        expect(createRateScale([{banRate: 2}], 'banRate')({banRate: 2})).toBe(1);
    });
});

describe('getPatchChange', () => {
    it.each([
        ['returns a known change', 'layla', 'buffed'],
        ['ignores an unknown change', 'miya', null],
        ['returns null for an unchanged hero', 'khufra', null],
    ])('%s', (_, heroId, expectedChange) => {
        expect(getPatchChange(catalog, heroId)).toBe(expectedChange);
    });
});

describe('hasPatchChanges', () => {
    it('is true with one changed hero', () => {
        expect(hasPatchChanges(catalog)).toBe(true);
    });

    it('is false with none', () => {
        expect(hasPatchChanges(createTestCatalog({heroes: [{id: 'miya'}]}))).toBe(false);
    });
});
