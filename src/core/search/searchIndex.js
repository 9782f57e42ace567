const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Whitespace, the four ASCII punctuation ranges, and the typographic dashes and quotes that keyboards insert.
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

const indexesByCatalog = new WeakMap();

function splitWords(text) {
    return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase().split(SEPARATORS);
}

/** Removes case, accents, spaces and punctuation. */
export function normalizeText(text) {
    return splitWords(text).join('');
}

function createEntry(hero) {
    const wordsByName = Array.from(new Set([hero.names.en, hero.names.id]), splitWords);

    return {
        hero,
        names: wordsByName.map((words) => words.join('')),
        words: wordsByName.flat(),
        aliases: hero.aliases.map(normalizeText),
    };
}

/** Returns each hero with its normalized search terms, in name order. Built on first use, to keep it out of start-up. */
export function getSearchIndex(catalog) {
    if (!indexesByCatalog.has(catalog)) {
        indexesByCatalog.set(catalog, catalog.heroes.map(createEntry));
    }

    return indexesByCatalog.get(catalog);
}
