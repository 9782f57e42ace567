import {createCatalog, getMatchup, listMatchups} from 'core/content';
import {createTestCatalog, createVersion1Pack} from 'test/factories';

const heroes = [
    {id: 'khufra', counterPoints: {miya: 1.5, layla: 3.4, fanny: 1.5}},
    {id: 'valir', counterPoints: {fanny: 2.6}},
    {id: 'fanny'},
    {id: 'layla'},
    {id: 'miya'},
];
const catalog = createTestCatalog({heroes});
const catalogWithoutPoints = createCatalog(createVersion1Pack({heroes}));

describe('getMatchup', () => {
    it('gives positive points to the hero that counters', () => {
        expect(getMatchup(catalog, 'khufra', 'layla')).toEqual({relation: 'counters', points: 3.4});
    });

    it('gives negative points to the countered hero', () => {
        expect(getMatchup(catalog, 'layla', 'khufra')).toEqual({relation: 'weakTo', points: -3.4});
    });

    it('has no relation for an unlisted pair', () => {
        expect(getMatchup(catalog, 'layla', 'miya')).toEqual({relation: null, points: null});
    });

    it.each([
        ['counters', 'khufra', 'layla'],
        ['weakTo', 'layla', 'khufra'],
    ])('gives the relation %s without points when the pack has none', (relation, heroId, opponentId) => {
        expect(getMatchup(catalogWithoutPoints, heroId, opponentId)).toEqual({relation, points: null});
    });
});

describe('listMatchups', () => {
    it('sorts countered heroes by points, then by name', () => {
        expect(listMatchups(catalog, 'khufra', 'counters')).toEqual([
            {heroId: 'layla', points: 3.4},
            {heroId: 'fanny', points: 1.5},
            {heroId: 'miya', points: 1.5},
        ]);
    });

    it('lists the largest weakness first', () => {
        expect(listMatchups(catalog, 'fanny', 'weakTo')).toEqual([
            {heroId: 'valir', points: -2.6},
            {heroId: 'khufra', points: -1.5},
        ]);
    });

    it('sorts by name when the pack has no points', () => {
        expect(listMatchups(catalogWithoutPoints, 'khufra', 'counters')).toEqual([
            {heroId: 'fanny', points: null},
            {heroId: 'layla', points: null},
            {heroId: 'miya', points: null},
        ]);
    });
});
