import {convertToCamelCase, convertToKebabCase} from './convertCase';

/**
 * Converts the trimmed text of a cell, or throws an Error that describes the expected value.
 *
 * @typedef {(cell: string) => unknown} CellParser
 */

const LIST_SEPARATOR = '|';
const THOUSANDS_SEPARATOR_PATTERN = /(?<=^[1-9]\d{0,2})[., ](?=\d{3}\b)/;

// What a failed formula or an export writes in place of a value: #N/A, #REF!, #DIV/0!, ####, Err:502, NULL, a dash.
const PLACEHOLDER_PATTERN = /^(#\S*|Err:\d+|n\/?a|null|nan|[-–—]+)$/i;

export function parseText(cell) {
    if (cell === '') {
        throw new Error('expected a value, got an empty cell');
    }
    if (PLACEHOLDER_PATTERN.test(cell)) {
        throw new Error(`expected a value, got the spreadsheet error or placeholder "${cell}"`);
    }
    if (/\p{Cc}/u.test(cell)) {
        throw new Error(`expected text without control characters, got ${JSON.stringify(cell)}`);
    }

    return cell;
}

/** Reads a kebab-case id in any casing. Other punctuation is refused, since "Chang'e" could be two ids. */
export function parseId(cell) {
    if (!/^[a-z][a-z0-9]*([-_ ][a-z0-9]+)*$/i.test(cell)) {
        throw new Error(`expected an id of letters, digits and hyphens, such as "yi-sun-shin", got "${cell}"`);
    }

    return convertToKebabCase(parseText(cell));
}

/** Reads a camelCase id, such as "burstMage" or "Burst Mage". */
export function parseCamelCaseId(cell) {
    return convertToCamelCase(parseId(cell));
}

/** Reads an empty cell as false. */
export function parseBoolean(cell) {
    if (!/^(yes|true|no|false|)$/i.test(cell)) {
        throw new Error(`expected yes, no or an empty cell, got "${cell}"`);
    }

    return /^(yes|true)$/i.test(cell);
}

/** Reads a point or a comma as the decimal mark, and returns NaN for any other text than a number. */
function convertToNumber(cell) {
    return /^[+-]?(\d*[.,])?\d+(e[+-]?\d+)?$/i.test(cell) ? Number(cell.replace(',', '.')) : NaN;
}

/** Accepts thousands separators ("2,050") and zero decimals ("2050.00"), if only one reading is within the range. */
export function createIntegerParser(minimum, maximum) {
    return (cell) => {
        const readings = new Set([cell, cell.replace(THOUSANDS_SEPARATOR_PATTERN, '')].map(convertToNumber));
        const values = [...readings].filter((value) => Number.isInteger(value) && value >= minimum && value <= maximum);
        if (values.length !== 1) {
            throw new Error(`expected an integer from ${minimum} to ${maximum}, got "${cell}"`);
        }

        return values[0];
    };
}

/** Reads a number that is too small for a thousands separator, and rounds it to two decimals. */
function parseDecimal(cell) {
    const value = convertToNumber(cell);
    if (!Number.isFinite(value)) {
        throw new Error(`expected a number, got "${cell}"`);
    }

    return Number(value.toFixed(2));
}

/** Reads a percentage or percentage points, with or without the sign. */
export function parsePercentage(cell) {
    return parseDecimal(cell.replace(/ ?%$/, ''));
}

/** Reads a number as parseDecimal does, within a range. */
export function createNumberParser(minimum, maximum) {
    return (cell) => {
        const value = parseDecimal(cell);
        if (value < minimum || value > maximum) {
            throw new Error(`expected a number from ${minimum} to ${maximum}, got "${cell}"`);
        }

        return value;
    };
}

/** Returns a function that finds the `id` of the row that a cell spells: as its id in any casing, or as its name. */
export function createIdFinder(rows) {
    const namedRows = rows.filter((row) => row.name);
    const idsBySpelling = new Map([
        ...namedRows.map(({id, name}) => [convertToKebabCase(name), id]),
        ...rows.map(({id}) => [id.toLowerCase(), id]),
        ...rows.map(({id}) => [convertToKebabCase(id), id]),
    ]);

    return (cell) => idsBySpelling.get(convertToKebabCase(cell));
}

/** Accepts one of `allowedValues`, in any casing. */
export function createEnumParser(allowedValues) {
    const findValue = createIdFinder(allowedValues.map((id) => ({id})));

    return (cell) => {
        const value = findValue(cell);
        if (!value) {
            throw new Error(`expected one of ${allowedValues.join(', ')}, got "${cell}"`);
        }

        return value;
    };
}

/** Accepts the `id` or the `name` of one of `rows`, which were read from `fileName`, and returns the id. */
export function createReferenceParser(rows, fileName) {
    const findId = createIdFinder(rows);

    return (cell) => {
        const id = findId(cell);
        if (!id) {
            throw new Error(`expected an id from ${fileName}, got "${cell}"`);
        }

        return id;
    };
}

/** Reads values joined by "|". An empty cell is an empty list. */
export function createListParser(parseEntry, {minLength = 0, allowsDuplicates = false} = {}) {
    return (cell) => {
        const values = cell === '' ? [] : cell.split(LIST_SEPARATOR).map((entry) => parseEntry(entry.trim()));
        if (values.length < minLength) {
            throw new Error(`expected ${minLength} or more values, got ${values.length}`);
        }

        const duplicateValue = values.find((value, index) => values.indexOf(value) !== index);
        if (duplicateValue && !allowsDuplicates) {
            throw new Error(`"${duplicateValue}" is listed twice`);
        }

        return values;
    };
}

/** Reads an empty cell as undefined. */
export function createOptionalParser(parseValue) {
    return (cell) => (cell === '' ? undefined : parseValue(cell));
}
