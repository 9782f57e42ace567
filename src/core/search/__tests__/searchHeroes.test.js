import {listHeroesForKey, searchHeroes} from 'core/search';
import {createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'valentina', roles: ['mage']},
        {id: 'vale', roles: ['mage']},
        {id: 'chang-e', name: "Chang'e", roles: ['mage']},
        {id: 'angela', roles: ['support']},
        {id: 'yi-sun-shin', name: 'Yi Sun-shin', aliases: ['YSS']},
        {id: 'sun'},
        {id: 'khufra', roles: ['tank']},
        {id: 'hylos', roles: ['tank']},
        {id: 'x-borg', name: 'X.Borg'},
        {id: 'wanwan'},
        {id: '9s', name: '9S'},
    ],
});

function getIds(heroes) {
    return heroes.map((hero) => hero.id);
}

describe('searchHeroes', () => {
    it.each([
        ['ignores case', 'KHUFRA', ['khufra']],
        ['ignores spaces', ' x borg ', ['x-borg']],
        ['ignores a typographic apostrophe', 'chang’e', ['chang-e']],
        ['ignores accents', 'hýlös', ['hylos']],
        ['matches an alias', 'yss', ['yi-sun-shin']],
        ['ranks an exact name before a prefix', 'vale', ['vale', 'valentina']],
        ['ranks an exact name before a word', 'sun', ['sun', 'yi-sun-shin']],
        ['ranks a prefix before a substring', 'ang', ['angela', 'chang-e']],
        ['forgives a missing letter', 'kufra', ['khufra']],
        ['forgives a wrong letter', 'hilos', ['hylos']],
        ['forgives transposed letters', 'hkufra', ['khufra']],
        ['forgives a typo in a prefix', 'valne', ['vale', 'valentina']],
        ['matches nothing for another script', '英雄', []],
    ])('%s', (_, query, expectedIds) => {
        expect(getIds(searchHeroes({catalog, query}))).toEqual(expectedIds);
    });

    it('lists a role by name for a blank query', () => {
        expect(getIds(searchHeroes({catalog, query: '', role: 'mage'}))).toEqual(['chang-e', 'vale', 'valentina']);
    });
});

describe('listHeroesForKey', () => {
    it('lists both initials of a shared key', () => {
        expect(getIds(listHeroesForKey({catalog, key: 'WX'}))).toEqual(['wanwan', 'x-borg']);
    });

    it('lists a name without an initial letter under the first key', () => {
        expect(getIds(listHeroesForKey({catalog, key: 'A'}))).toEqual(['9s', 'angela']);
    });
});
