function listEditPatterns(text, index) {
    const before = text.slice(0, index);
    const letter = text[index];
    const after = text.slice(index + 1);
    const replacementOrDeletion = `${before}.?${after}`;
    const insertion = `${before}.${letter}${after}`;
    const transposition = `${before}${after.charAt(0)}${letter}${after.slice(1)}`;

    return [replacementOrDeletion, insertion, transposition];
}

/**
 * Returns patterns for the terms that are at most one edit away from `text`, as a whole or in a prefix. One pattern per
 * query is faster than an edit distance per term. `text` is normalized, so it has no character to escape.
 *
 * @param {string} text
 * @returns {{whole: RegExp, prefix: RegExp}}
 */
export function createTypoPatterns(text) {
    const editPatterns = text.split('').flatMap((_, index) => listEditPatterns(text, index));
    const alternatives = [...editPatterns, `${text}.`].join('|');

    return {whole: new RegExp(`^(?:${alternatives})$`), prefix: new RegExp(`^(?:${alternatives})`)};
}
