import {createCatalog} from 'core/content';
import bundledPack from 'core/data/contentPack.json';
import {searchHeroes} from 'core/search';

const catalog = createCatalog(bundledPack);

function listFailedQueries(listQueries, isFound) {
    return catalog.heroes.flatMap((hero) =>
        listQueries(hero).filter((query) => !isFound(searchHeroes({catalog, query}), hero)),
    );
}

const isFirst = (heroes, hero) => heroes[0] === hero;
const isListed = (heroes, hero) => heroes.includes(hero);

/** Returns one query per letter of the hero's name, from the text before and after that letter. */
function mapLetters(hero, createQuery) {
    const name = hero.names.en;

    return Array.from(name, (letter, index) => createQuery(name.slice(0, index), letter, name.slice(index + 1)));
}

it('ranks every hero first for its name', () => {
    expect(listFailedQueries((hero) => [hero.names.en, hero.names.id], isFirst)).toEqual([]);
});

it('ranks every hero first for its aliases', () => {
    expect(listFailedQueries((hero) => hero.aliases, isFirst)).toEqual([]);
});

it('lists every hero after each keystroke of its name', () => {
    const listPrefixes = (hero) => mapLetters(hero, (before, letter) => before + letter);

    expect(listFailedQueries(listPrefixes, isListed)).toEqual([]);
});

it('lists every hero with a stray character anywhere in its name', () => {
    const listTypos = (hero) => mapLetters(hero, (before, letter, after) => `${before}0${letter}${after}`);

    expect(listFailedQueries(listTypos, isListed)).toEqual([]);
});
