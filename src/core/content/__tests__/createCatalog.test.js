import {createCatalog} from 'core/content';
import {createTestCatalog, createVersion1Pack} from 'test/factories';

it('sorts the heroes by name, ignoring case', () => {
    const heroes = [
        {id: 'first', name: 'Zilong'},
        {id: 'second', name: 'aamon'},
    ];

    expect(createTestCatalog({heroes}).heroes.map((hero) => hero.id)).toEqual(['second', 'first']);
});

it('indexes the talents by id', () => {
    expect(createTestCatalog().talentsById.get('tenacity').tier).toBe(2);
});

it('indexes the item components by id', () => {
    expect(createTestCatalog().componentsById.get('dagger').price).toBe(250);
});

it.each(['talentsById', 'componentsById'])('leaves %s empty for a pack of schema 1.0.0', (indexName) => {
    expect(createCatalog(createVersion1Pack())[indexName].size).toBe(0);
});
