import {ContentError} from './ContentError';
import {convertToKebabCase} from './convertCase';

function checkUniqueNames(rows) {
    const rowsByName = new Map();

    rows.forEach((row) => {
        const nameKey = convertToKebabCase(row.name);
        const earlierRow = rowsByName.get(nameKey);
        if (earlierRow) {
            throw new ContentError(row.location, `name "${row.name}" is already used in ${earlierRow.location}`);
        }
        rowsByName.set(nameKey, row);
    });
}

/** Throws a ContentError when two rows of one table have the same name, ignoring case and punctuation. */
export function checkNames({heroes, items, components, emblems, talents, spells}) {
    [heroes, items, components, emblems, talents, spells].forEach(checkUniqueNames);
}
