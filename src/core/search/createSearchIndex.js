import {getConsonantKey, getPhoneticKey} from './phoneticKeys';

/** @import {Hero} from 'core/content' */

/**
 * @typedef {object} SearchEntry A hero's normalized search terms.
 * @property {Hero} hero
 * @property {string[]} names Each whole name, with and without its conjunctions. The English name is first.
 * @property {string[]} aliases
 * @property {string[]} terms The names, their words and the aliases.
 * @property {string[]} phoneticKeys Of `terms`.
 * @property {string[]} consonantKeys Of `terms`.
 */

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Whitespace, the four ASCII punctuation ranges, and the typographic dashes and quotes that keyboards insert.
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;
const CONJUNCTIONS = ['and', 'dan'];

/** Returns the words of `text`, without case, accents or punctuation. */
export function splitWords(text) {
    return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase().split(SEPARATORS).filter(Boolean);
}

/** Keeps the first word, which can be the start of a name. */
export function removeConjunctions(words) {
    return words.filter((word, index) => index === 0 || !CONJUNCTIONS.includes(word));
}

function removeDuplicates(values) {
    return Array.from(new Set(values));
}

function createEntry(hero) {
    const wordsByName = removeDuplicates([hero.names.en, hero.names.id]).map(splitWords);
    const names = removeDuplicates(
        wordsByName.flatMap((words) => [words.join(''), removeConjunctions(words).join('')]),
    );
    const aliases = hero.aliases.map((alias) => splitWords(alias).join(''));
    const terms = removeDuplicates([...names, ...wordsByName.flatMap(removeConjunctions), ...aliases]);
    const phoneticKeys = terms.map(getPhoneticKey);

    return {hero, names, aliases, terms, phoneticKeys, consonantKeys: phoneticKeys.map(getConsonantKey)};
}

/**
 * @param {Hero[]} heroes
 * @returns {SearchEntry[]} In the order of `heroes`.
 */
export function createSearchIndex(heroes) {
    return heroes.map(createEntry);
}
