import {parseDate} from '../parseDate';

it.each(['2026-12-28', '2026/12/28', '2026-12-28 00:00:00', '28/12/2026', '12/28/2026', '28.12.2026'])(
    'reads "%s" as 2026-12-28',
    (cell) => {
        expect(parseDate(cell)).toBe('2026-12-28');
    },
);

it('reads a date whose day equals its month', () => {
    expect(parseDate('1/1/2027')).toBe('2027-01-01');
});

it('says how to save an ambiguous date', () => {
    expect(() => parseDate('08/01/2027')).toThrow(
        '"08/01/2027" is ambiguous (2027-01-08 or 2027-08-01); format the cell as text and type the date as YYYY-MM-DD',
    );
});

it.each(['2027-02-30', '28/12/26', '46395', ''])('says how to save "%s"', (cell) => {
    expect(() => parseDate(cell)).toThrow(`got "${cell}"; format the cell as text and type the date as YYYY-MM-DD`);
});
