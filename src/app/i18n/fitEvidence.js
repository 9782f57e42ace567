/** @import {Evidence} from './describeSuggestion' */

/** Replaces the names of one entry that names at least `minNameCount` heroes: the last one, a weakness after all others. */
function replaceNamesWithCount(entries, minNameCount) {
    const namedEntries = entries.filter(({nameCount}) => nameCount >= minNameCount);
    const target = namedEntries.findLast(({isWeakness}) => !isWeakness) ?? namedEntries.at(-1);

    return (
        target && entries.map((entry) => (entry === target ? {...entry, label: entry.countLabel, nameCount: 0} : entry))
    );
}

function dropLastEntry(entries) {
    return entries.at(-1).isRequired ? undefined : entries.slice(0, -1);
}

/** Returns `entries` one step shorter, or undefined when no step is left. */
function shortenEntries(entries) {
    return replaceNamesWithCount(entries, 2) ?? dropLastEntry(entries) ?? replaceNamesWithCount(entries, 1);
}

/**
 * Fits a suggestion's evidence to one line. Until it fits: the text takes the next smaller variant, lists of names
 * become counts, trailing entries that are not required drop, and single names become counts.
 *
 * @param {object} options
 * @param {Evidence[]} options.evidence
 * @param {number} options.width The line's width in dp.
 * @param {(text: string, variant: string) => number} options.measureText
 * @param {string[]} options.variants Text variants, largest first.
 * @param {number} options.gap The space between two entries.
 * @param {number} [options.iconWidth] The width that an entry takes besides its text.
 * @returns {{entries: Evidence[], variant: string}} The shortest form when none fits.
 */
export function fitEvidence({evidence, ...line}) {
    const {width, measureText, variants, gap, iconWidth = 0} = line;
    const measureLine = (variant) =>
        evidence.reduce((sum, {label}) => sum + iconWidth + measureText(label, variant), gap * (evidence.length - 1));
    const fittingVariant = variants.find((variant) => measureLine(variant) <= width);
    if (fittingVariant) {
        return {entries: evidence, variant: fittingVariant};
    }
    const shorterEvidence = shortenEntries(evidence);

    return shorterEvidence
        ? fitEvidence({evidence: shorterEvidence, ...line})
        : {entries: evidence, variant: variants.at(-1)};
}
