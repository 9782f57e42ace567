import {indexMyHeroes} from 'core/myHeroes';
import {createPreparation, createTestCatalog} from 'test/factories';

const catalog = createTestCatalog();

function listEntries({poolHeroIds = [], preparations = []}) {
    return Array.from(indexMyHeroes({catalog, poolHeroIds, preparations: preparations.map(createPreparation)}));
}

it('gives a pool hero its own lanes', () => {
    expect(listEntries({poolHeroIds: ['chou']})).toEqual([['chou', ['exp', 'roam']]]);
});

it('includes a prepared hero that is not in the pool', () => {
    expect(listEntries({preparations: [{heroId: 'kagura', lane: 'mid'}]})).toEqual([['kagura', ['mid']]]);
});

it("lists a prepared lane after the hero's own lanes", () => {
    const entries = listEntries({poolHeroIds: ['chou', 'ling'], preparations: [{heroId: 'chou', lane: 'gold'}]});

    expect(entries).toEqual([
        ['chou', ['exp', 'roam', 'gold']],
        ['ling', ['jungle']],
    ]);
});

it('orders the heroes by name', () => {
    const entries = listEntries({poolHeroIds: ['miya', 'atlas'], preparations: [{heroId: 'kagura'}]});

    expect(entries.map(([heroId]) => heroId)).toEqual(['atlas', 'kagura', 'miya']);
});

it('ignores a pool hero that the catalog lacks', () => {
    expect(listEntries({poolHeroIds: ['removed-hero']})).toEqual([]);
});

it('ignores a Preparation whose spell the catalog lacks', () => {
    expect(listEntries({preparations: [{spellId: 'removed-spell'}]})).toEqual([]);
});
