import {findSubmittedHeroId, listHeroesForKey, searchHeroes} from 'core/search';
import {createTestCatalog} from 'test/factories';

const catalog = createTestCatalog({
    heroes: [
        {id: 'valentina', roles: ['mage']},
        {id: 'vale', roles: ['mage']},
        {id: 'chang-e', name: "Chang'e", roles: ['mage']},
        {id: 'angela', roles: ['support']},
        {id: 'yi-sun-shin', name: 'Yi Sun-shin', aliases: ['YSS']},
        {id: 'sun', roles: ['fighter']},
        {id: 'yin', roles: ['fighter']},
        {id: 'yu-zhong'},
        {id: 'popol-and-kupa', name: 'Popol and Kupa'},
        {id: 'khufra', roles: ['tank']},
        {id: 'hylos', roles: ['tank']},
        {id: 'minotaur', roles: ['support', 'tank']},
        {id: 'x-borg', name: 'X.Borg'},
        {id: 'wanwan'},
        {id: '9s', name: '9S'},
    ],
});

function getIds(heroes) {
    return heroes.map((hero) => hero.id);
}

/** Searches a roster that has only `heroIds`. */
function searchRoster(heroIds, query) {
    return getIds(searchHeroes({catalog: createTestCatalog({heroes: heroIds.map((id) => ({id}))}), query}));
}

describe('searchHeroes', () => {
    it.each([
        ['ignores case', 'KHUFRA', ['khufra']],
        ['ignores spaces', ' x borg ', ['x-borg']],
        ['ignores a typographic apostrophe', 'chang’e', ['chang-e']],
        ['ignores the symbols of a regular expression', 'hyk\\^$.|?*+()[]{}os', ['hylos']],
        ['ignores accents', 'hýlös', ['hylos']],
        ['matches an alias', 'yss', ['yi-sun-shin']],
        ['matches one letter only at the start of a word', 'a', ['angela']],
        ['ranks an exact name before a prefix', 'vale', ['vale', 'valentina']],
        ['ranks an exact name before a word', 'sun', ['sun', 'yi-sun-shin']],
        ['ranks a prefix before a substring', 'ang', ['angela', 'chang-e']],
        ['forgives a missing letter', 'angea', ['angela']],
        ['forgives an extra letter', 'hylops', ['hylos']],
        ['forgives a wrong letter', 'hykos', ['hylos']],
        ['forgives a wrong first letter', 'bylos', ['hylos']],
        ['forgives transposed letters', 'hkufra', ['khufra']],
        ['forgives a wrong letter in a prefix', 'mibot', ['minotaur']],
        ['forgives a missing letter in a prefix', 'mnota', ['minotaur']],
        ['forgives a typo in a later word', 'zhomg', ['yu-zhong']],
        ['forgives a typo in each word', 'popl and kuppaa', ['popol-and-kupa']],
        ['forgives no typo in two letters', 'hk', []],
        ['forgives no two vowels in a short prefix', 'moun', []],
        ['adds no typo match to a prefix match', 'yin', ['yin']],
        ['matches nothing by the initial of an unknown name', 'k nobody', []],
        ['matches nothing for another script', '英雄', []],
    ])('%s', (_, query, expectedIds) => {
        expect(getIds(searchHeroes({catalog, query}))).toEqual(expectedIds);
    });

    it.each(['popol and kupa', 'popol & kupa', 'popol dan kupa', 'popol kupa', 'popolandkupa', 'popol an'])(
        'finds a name with a conjunction as "%s"',
        (query) => {
            expect(searchRoster(['popol', 'popol-and-kupa'], query)).toEqual(['popol-and-kupa']);
        },
    );

    it.each([
        ['zong', 'yu-zhong'],
        ['minsitar', 'minsitthar'],
        ['leslie', 'lesley'],
        ['dirot', 'dyrroth'],
        ['kalid', 'khaleed'],
        ['glu', 'gloo'],
        ['sesilion', 'cecilion'],
        ['tamus', 'thamuz'],
        ['sapier', 'xavier'],
        ['peksana', 'vexana'],
        ['pakito', 'paquito'],
        ['karmila', 'carmilla'],
        ['rojer', 'roger'],
        ['odet', 'odette'],
    ])('lists the sound of "%s" beside a prefix match', (query, heroId) => {
        const prefixMatchId = `${query}a`;

        expect(searchRoster([prefixMatchId, heroId], query)).toEqual([prefixMatchId, heroId]);
    });

    it('ranks an alias between an exact name and a prefix', () => {
        const heroes = [
            {id: 'leo'},
            {id: 'leofric'},
            {id: 'leomord', aliases: ['Leo']},
            {id: 'akai', aliases: ['Leo']},
        ];

        const results = searchHeroes({catalog: createTestCatalog({heroes}), query: 'leo'});

        expect(getIds(results)).toEqual(['leo', 'akai', 'leomord', 'leofric']);
    });

    it('ranks the start of a name before the start of a later word', () => {
        expect(searchRoster(['yu-zhong', 'zhask'], 'zh')).toEqual(['zhask', 'yu-zhong']);
    });

    it('searches for a conjunction that is the first word', () => {
        expect(searchRoster(['badang', 'miya'], 'dan')).toEqual(['badang']);
    });

    it('matches the start of a name by sound', () => {
        expect(searchRoster(['carmilla', 'karina'], 'kar')).toEqual(['karina', 'carmilla']);
    });

    it('ranks the same sound before a substring', () => {
        expect(searchRoster(['alissa', 'salis', 'alice'], 'alis')).toEqual(['alissa', 'alice', 'salis']);
    });

    it.each([
        ['klod', 'claude'],
        ['saiklop', 'cyclops'],
    ])('forgives the vowels of "%s"', (query, heroId) => {
        expect(searchRoster([heroId], query)).toEqual([heroId]);
    });

    it('ranks a typo in a whole name before one in a prefix', () => {
        expect(searchRoster(['ibiara', 'ixia'], 'imia')).toEqual(['ixia', 'ibiara']);
    });

    it('forgives a typo in a name spelled by sound', () => {
        expect(searchRoster(['khufra'], 'kuffrs')).toEqual(['khufra']);
    });

    it('ranks a wrong vowel before a wrong consonant', () => {
        expect(searchRoster(['kalea', 'khaleed'], 'kaled')).toEqual(['khaleed', 'kalea']);
    });

    it.each(['', ' . '])('lists a role by name for the blank query "%s"', (query) => {
        expect(getIds(searchHeroes({catalog, query, role: 'mage'}))).toEqual(['chang-e', 'vale', 'valentina']);
    });

    it('filters by a second role', () => {
        expect(getIds(searchHeroes({catalog, query: 'm', role: 'tank'}))).toEqual(['minotaur']);
    });

    it('offers no typo match for a correct name of another role', () => {
        expect(searchHeroes({catalog, query: 'Yin', role: 'tank'})).toEqual([]);
    });
});

describe('findSubmittedHeroId', () => {
    it.each([
        ['chooses the best match', 'val', null, 'vale'],
        ['chooses a typo match', 'hykos', 'tank', 'hylos'],
        ['chooses a prefix match while the filter hides a better one', 'sun', 'marksman', 'yi-sun-shin'],
        ['chooses nothing for punctuation', '.', null, null],
        ['chooses nothing for a name that the filter hides', 'Yin', 'tank', null],
        ['chooses no typo match while the filter hides a better one', 'tin', 'tank', null],
        ['chooses no substring match while the filter hides a better one', 'ang', 'mage', null],
    ])('%s', (_, query, role, expectedHeroId) => {
        const listedHeroIds = getIds(searchHeroes({catalog, query, role}));

        expect(findSubmittedHeroId({catalog, query, listedHeroIds})).toBe(expectedHeroId);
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
