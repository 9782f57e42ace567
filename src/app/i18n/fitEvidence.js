/** @import {Evidence} from './describeSuggestion' */

/**
 * Returns `entries`, then a copy for each further entry whose names become a count: from the last entry to the first,
 * with weaknesses after all others. Only an entry that names at least `minNameCount` heroes is counted.
 */
function listCountedLines(entries, minNameCount) {
    const namedEntries = entries.filter(({nameCount}) => nameCount >= minNameCount);
    const nextEntry = namedEntries.findLast(({isWeakness}) => !isWeakness) ?? namedEntries.at(-1);
    if (!nextEntry) {
        return [entries];
    }
    const countedEntries = entries.map((entry) =>
        entry === nextEntry ? {...entry, label: entry.countLabel, nameCount: 0} : entry,
    );

    return [entries, ...listCountedLines(countedEntries, minNameCount)];
}

/** Returns every form of the line, the most preferred first. */
function listLines(entries) {
    const lines = listCountedLines(entries, 2);
    const canDropEntry = entries.length > 1 && !entries.at(-1).isRequired;
    const shorterLines = canDropEntry ? listLines(entries.slice(0, -1)) : listCountedLines(lines.at(-1), 1);

    return [...lines, ...shorterLines];
}

/**
 * Fits a suggestion's evidence to one line. Until it fits: the text takes the next smaller variant, lists of names
 * become counts, trailing entries that are not required drop, and single names become counts. The width that a dropped
 * entry frees goes back to the names.
 *
 * @param {object} options
 * @param {Evidence[]} options.evidence The first entry never drops.
 * @param {number} options.width The line's width in dp.
 * @param {(text: string, variant: string) => number} options.measureText
 * @param {string[]} options.variants Text variants, largest first.
 * @param {number} options.gap The space between two entries.
 * @param {number} [options.iconWidth] The width that an entry takes besides its text.
 * @returns {{entries: Evidence[], variant: string}} The shortest form when none fits.
 */
export function fitEvidence({evidence, width, measureText, variants, gap, iconWidth = 0}) {
    const measureLine = ({entries, variant}) =>
        entries.reduce((sum, {label}) => sum + iconWidth + measureText(label, variant), gap * (entries.length - 1));
    const candidates = listLines(evidence).flatMap((entries) => variants.map((variant) => ({entries, variant})));

    return candidates.find((candidate) => measureLine(candidate) <= width) ?? candidates.at(-1);
}
