/** @typedef {[subject: string, details: string[]]} Entry */

/**
 * Returns the text of each section: its title above one indented line per entry. Entries without details are omitted,
 * and so are the sections that have no other.
 *
 * @param {[title: string, entries: Entry[]][]} sections
 */
export function formatSections(sections) {
    return sections.flatMap(([title, entries]) => {
        const lines = entries
            .filter(([, details]) => details.length > 0)
            .map(([subject, details]) => `  ${subject}: ${details.join(', ')}`);

        return lines.length > 0 ? [[`${title}:`, ...lines].join('\n')] : [];
    });
}
