import {DEFAULT_SORT, listTierRows, toggleSort} from 'core/tierList';
import {createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'layla', tier: 'B', winRate: 49, banRate: 5},
        {id: 'miya', tier: 'B', winRate: 56, banRate: 1},
        {id: 'khufra', tier: 'S', winRate: 52, banRate: 3, roles: ['tank']},
    ],
});

function listHeroIds(options) {
    return listTierRows({catalog, rankBand: 'high', ...options}).map((tierRow) => tierRow.heroId);
}

it('orders by tier, then win rate, by default', () => {
    expect(listHeroIds()).toEqual(['khufra', 'miya', 'layla']);
});

it('filters by role', () => {
    expect(listHeroIds({role: 'tank'})).toEqual(['khufra']);
});

it('sorts a new column descending', () => {
    expect(listHeroIds({sort: toggleSort(DEFAULT_SORT, 'banRate')})).toEqual(['layla', 'khufra', 'miya']);
});

it('reverses the sorted column', () => {
    const sort = toggleSort({column: 'banRate', isDescending: true}, 'banRate');

    expect(listHeroIds({sort})).toEqual(['miya', 'khufra', 'layla']);
});
