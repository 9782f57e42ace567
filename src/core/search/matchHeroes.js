import measureEditDistance from 'damerau-levenshtein';
import {removeConjunctions, splitWords} from './createSearchIndex';
import {getConsonantKey, getPhoneticKey} from './phoneticKeys';

/** @import {Catalog, Hero} from 'core/content' */

/**
 * @typedef {object} HeroMatch
 * @property {Hero} hero
 * @property {number} rank Lower is better.
 * @property {boolean} isPrefix True when a name, one of its words or an alias starts with the query.
 */

const MIN_SUBSTRING_LENGTH = 2;
const MIN_APPROXIMATE_LENGTH = 3;
const MIN_CONSONANT_PREFIX_LENGTH = 5;

function hasPrefix(terms, prefix, minLength = 1) {
    return prefix.length >= minLength && terms.some((term) => term.startsWith(prefix));
}

/** Rules out most terms cheaply: one edit leaves either the first letter or everything after the second unchanged. */
function isTypoCandidate(text, term) {
    return text.length >= MIN_APPROXIMATE_LENGTH && (term[0] === text[0] || term.includes(text.slice(2)));
}

function isOneEditAway(text, term) {
    return Math.abs(text.length - term.length) <= 1 && measureEditDistance(text, term).steps <= 1;
}

function hasTypo(terms, text) {
    return terms.some((term) => isTypoCandidate(text, term) && isOneEditAway(text, term));
}

function hasPrefixTypo(terms, text) {
    return terms.some(
        (term) =>
            isTypoCandidate(text, term) &&
            (isOneEditAway(text, term.slice(0, text.length)) || isOneEditAway(text, term.slice(0, text.length + 1))),
    );
}

function hasSameConsonants(entry, consonantKey) {
    return consonantKey.length >= MIN_APPROXIMATE_LENGTH && entry.consonantKeys.includes(consonantKey);
}

// The three lists hold the kinds of match, best first.
const PREFIX_MATCHERS = [
    (entry, {text}) => entry.names.includes(text),
    (entry, {text}) => entry.aliases.includes(text),
    (entry, {text}) => hasPrefix(entry.names, text),
    (entry, {text}) => hasPrefix(entry.terms, text),
];

const PARTIAL_MATCHERS = [
    (entry, {phoneticKey}) => entry.phoneticKeys.includes(phoneticKey),
    (entry, {text}) => text.length >= MIN_SUBSTRING_LENGTH && entry.names.some((name) => name.includes(text)),
    (entry, {phoneticKey}) => hasPrefix(entry.phoneticKeys, phoneticKey, MIN_APPROXIMATE_LENGTH),
];

const TYPO_MATCHERS = [
    (entry, {phoneticKey, consonantKey}) =>
        hasSameConsonants(entry, consonantKey) && hasTypo(entry.phoneticKeys, phoneticKey),
    (entry, {text}) => hasTypo(entry.terms, text),
    (entry, {phoneticKey}) => hasTypo(entry.phoneticKeys, phoneticKey),
    (entry, {consonantKey}) => hasSameConsonants(entry, consonantKey),
    (entry, {text}) => hasPrefixTypo(entry.terms, text),
    (entry, {consonantKey}) => hasPrefix(entry.consonantKeys, consonantKey, MIN_CONSONANT_PREFIX_LENGTH),
];

function matchText(searchIndex, text) {
    const phoneticKey = getPhoneticKey(text);
    const queryKeys = {text, phoneticKey, consonantKey: getConsonantKey(phoneticKey)};
    const hasPrefixMatch = searchIndex.some((entry) => hasPrefix(entry.terms, text));
    const matchers = [...PREFIX_MATCHERS, ...PARTIAL_MATCHERS, ...(hasPrefixMatch ? [] : TYPO_MATCHERS)];

    return searchIndex
        .map((entry) => ({hero: entry.hero, rank: matchers.findIndex((isMatch) => isMatch(entry, queryKeys))}))
        .filter(({rank}) => rank !== -1)
        .map(({hero, rank}) => ({hero, rank, isPrefix: rank < PREFIX_MATCHERS.length}))
        .sort((first, second) => first.rank - second.rank);
}

/**
 * Returns the matches for `query`, best first. Typos are considered only when no term starts with the query. Several
 * words that match nothing together fall back to the first of them.
 *
 * @param {{catalog: Catalog, query: string}} options
 * @returns {HeroMatch[]} For a blank query, every hero at the same rank. Equal ranks are in name order.
 */
export function matchHeroes({catalog, query}) {
    const words = removeConjunctions(splitWords(query));
    if (words.length === 0) {
        return catalog.heroes.map((hero) => ({hero, rank: 0, isPrefix: true}));
    }
    const matches = matchText(catalog.searchIndex, words.join(''));
    const canUseFirstWord = words.length > 1 && words[0].length >= MIN_APPROXIMATE_LENGTH;

    return matches.length === 0 && canUseFirstWord ? matchText(catalog.searchIndex, words[0]) : matches;
}
