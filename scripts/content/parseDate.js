// A spreadsheet may append a time of day.
const DATE_PATTERN = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})([ T]\d{1,2}:\d{2}.*)?$/;

const SAVE_ADVICE = 'format the cell as text and type the date as YYYY-MM-DD';

function formatDate([year, month, day]) {
    return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function isCalendarDate(isoDate) {
    return new Date(isoDate).toJSON()?.slice(0, 10) === isoDate;
}

/**
 * Reads a numeric date with a four-digit year, first or last, and returns it as YYYY-MM-DD.
 *
 * @type {import('./cellParsers').CellParser}
 */
export function parseDate(cell) {
    const [, first = '', second = '', third = ''] = cell.match(DATE_PATTERN) ?? [];
    const fieldOrders = [
        [first, second, third],
        [third, second, first],
        [third, first, second],
    ];
    const dates = [...new Set(fieldOrders.map(formatDate).filter(isCalendarDate))];

    if (dates.length === 0) {
        throw new Error(`expected a calendar date, got "${cell}"; ${SAVE_ADVICE}`);
    }
    if (dates.length > 1) {
        throw new Error(`"${cell}" is ambiguous (${dates.join(' or ')}); ${SAVE_ADVICE}`);
    }

    return dates[0];
}
