import measureEditDistance from 'damerau-levenshtein';
import {getSearchIndex, normalizeText} from './searchIndex';

/** @import {Catalog, Hero, Role} from 'core/content' */

const MIN_SUBSTRING_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;

/** Best kind of match first. */
const MATCHERS = [
    (entry, query) => entry.names.includes(query),
    (entry, query) => entry.aliases.includes(query),
    (entry, query) => entry.names.some((name) => name.startsWith(query)),
    (entry, query) => entry.words.some((word) => word.startsWith(query)),
    (entry, query) => entry.aliases.some((alias) => alias.startsWith(query)),
    (entry, query) => query.length >= MIN_SUBSTRING_LENGTH && entry.names.some((name) => name.includes(query)),
];

function isOneEditAway(query, text) {
    // One edit leaves the lengths within one, and one of the first two letters among the other text's first two.
    const isCandidate =
        Math.abs(query.length - text.length) <= 1 &&
        (text.slice(0, 2).includes(query[0]) || text.slice(0, 2).includes(query[1]));

    return isCandidate && measureEditDistance(query, text).steps <= 1;
}

function isPrefixOneEditAway(query, name) {
    return [query.length, query.length + 1].some((prefixLength) => isOneEditAway(query, name.slice(0, prefixLength)));
}

const TYPO_MATCHERS = [
    (entry, query) => entry.names.some((name) => isOneEditAway(query, name)),
    (entry, query) => entry.names.some((name) => isPrefixOneEditAway(query, name)),
];

function rankMatches(entries, query, matchers) {
    const heroesByRank = matchers.map(() => []);
    entries.forEach((entry) => {
        const rankIndex = matchers.findIndex((isMatch) => isMatch(entry, query));
        if (rankIndex !== -1) {
            heroesByRank[rankIndex].push(entry.hero);
        }
    });

    return heroesByRank.flat();
}

/**
 * Returns the matching heroes, best match first; for a blank query, all of them by name. A typo is forgiven when
 * nothing matches as typed.
 *
 * @param {{catalog: Catalog, query: string, role?: Role | null}} options
 * @returns {Hero[]}
 */
export function searchHeroes({catalog, query, role = null}) {
    const entries = getSearchIndex(catalog).filter(({hero}) => role === null || hero.roles.includes(role));
    const normalizedQuery = normalizeText(query);
    const heroes = rankMatches(entries, normalizedQuery, MATCHERS);

    return heroes.length === 0 && normalizedQuery.length >= MIN_TYPO_LENGTH
        ? rankMatches(entries, normalizedQuery, TYPO_MATCHERS)
        : heroes;
}
