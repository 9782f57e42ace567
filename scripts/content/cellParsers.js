/**
 * Converts the trimmed text of a cell, or throws an Error that describes the expected value.
 *
 * @typedef {(cell: string) => unknown} CellParser
 */

const ID_PATTERN = /^[a-z][a-z0-9]*(-[a-z0-9]+)*$/;
const LIST_SEPARATOR = '|';

// At most two decimals, so "1.234" is never read as a fraction where a spreadsheet meant a thousands separator.
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d{1,2})?$/;

export function parseText(cell) {
    if (cell === '') {
        throw new Error('expected a value, got an empty cell');
    }
    if (/\p{Cc}/u.test(cell)) {
        throw new Error(`expected text without control characters, got ${JSON.stringify(cell)}`);
    }

    return cell;
}

export function parseId(cell) {
    if (!ID_PATTERN.test(cell)) {
        throw new Error(`expected a lower-case id such as "yi-sun-shin", got "${cell}"`);
    }

    return cell;
}

export function createIntegerParser(minimum, maximum) {
    return (cell) => {
        const value = Number(cell);
        if (!/^\d+$/.test(cell) || value < minimum || value > maximum) {
            throw new Error(`expected an integer from ${minimum} to ${maximum}, got "${cell}"`);
        }

        return value;
    };
}

/** Reads an empty cell as false. */
export function parseBoolean(cell) {
    if (!/^(yes|true|no|false|)$/i.test(cell)) {
        throw new Error(`expected yes, no or an empty cell, got "${cell}"`);
    }

    return /^(yes|true)$/i.test(cell);
}

export function parseIsoDate(cell) {
    if (new Date(cell).toJSON()?.slice(0, 10) !== cell) {
        throw new Error(`expected a calendar date as YYYY-MM-DD, got "${cell}"`);
    }

    return cell;
}

/** Accepts a decimal point or a decimal comma. */
export function createNumberParser(minimum, maximum) {
    return (cell) => {
        const value = Number(cell.replace(',', '.'));
        if (!DECIMAL_PATTERN.test(cell) || value < minimum || value > maximum) {
            throw new Error(`expected a number from ${minimum} to ${maximum} with at most 2 decimals, got "${cell}"`);
        }

        return value;
    };
}

export function createEnumParser(allowedValues) {
    return (cell) => {
        if (!allowedValues.includes(cell)) {
            throw new Error(`expected one of ${allowedValues.join(', ')}, got "${cell}"`);
        }

        return cell;
    };
}

/** Accepts the `id` of one of `rows`, which were read from `fileName`. */
export function createReferenceParser(rows, fileName) {
    const knownIds = new Set(rows.map((row) => row.id));

    return (cell) => {
        if (!knownIds.has(cell)) {
            throw new Error(`expected an id from ${fileName}, got "${cell}"`);
        }

        return cell;
    };
}

/** Reads values joined by "|". An empty cell is an empty list. */
export function createListParser(parseEntry, {minLength = 0, allowsDuplicates = false} = {}) {
    return (cell) => {
        const entries = cell === '' ? [] : cell.split(LIST_SEPARATOR).map((entry) => entry.trim());
        if (entries.length < minLength) {
            throw new Error(`expected ${minLength} or more values, got ${entries.length}`);
        }

        const duplicateEntry = entries.find((entry, index) => entries.indexOf(entry) !== index);
        if (duplicateEntry && !allowsDuplicates) {
            throw new Error(`"${duplicateEntry}" is listed twice`);
        }

        return entries.map((entry) => parseEntry(entry));
    };
}

/** Reads an empty cell as undefined. */
export function createOptionalParser(parseValue) {
    return (cell) => (cell === '' ? undefined : parseValue(cell));
}
