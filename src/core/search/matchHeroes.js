import {removeConjunctions, splitWords} from './createSearchIndex';
import {createTypoPatterns} from './createTypoPatterns';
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

function hasTypo(terms, text, typoPattern) {
    return text.length >= MIN_APPROXIMATE_LENGTH && terms.some((term) => typoPattern.test(term));
}

function hasPhoneticTypo(entry, {phoneticKey, phoneticTypoPatterns}) {
    return hasTypo(entry.phoneticKeys, phoneticKey, phoneticTypoPatterns.whole);
}

function hasSameConsonants(entry, {consonantKey}) {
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
    (entry, queryKeys) => hasSameConsonants(entry, queryKeys) && hasPhoneticTypo(entry, queryKeys),
    (entry, {text, typoPatterns}) => hasTypo(entry.terms, text, typoPatterns.whole),
    hasPhoneticTypo,
    hasSameConsonants,
    (entry, {text, typoPatterns}) => hasTypo(entry.terms, text, typoPatterns.prefix),
    (entry, {consonantKey}) => hasPrefix(entry.consonantKeys, consonantKey, MIN_CONSONANT_PREFIX_LENGTH),
];

function createQueryKeys(text) {
    const phoneticKey = getPhoneticKey(text);

    return {
        text,
        phoneticKey,
        consonantKey: getConsonantKey(phoneticKey),
        typoPatterns: createTypoPatterns(text),
        phoneticTypoPatterns: createTypoPatterns(phoneticKey),
    };
}

function matchText(searchIndex, text) {
    const queryKeys = createQueryKeys(text);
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
