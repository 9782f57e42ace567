import {
    createIntegerParser,
    createListParser,
    createNumberParser,
    parseId,
    parseIsoDate,
    parseText,
} from '../cellParsers';

it.each(['', '1.234', '1,234', '1e2', '52.3.1', '101', '-1'])('rejects "%s" as a number from 0 to 100', (cell) => {
    expect(() => createNumberParser(0, 100)(cell)).toThrow('expected a number from 0 to 100 with at most 2 decimals');
});

it.each(['08/01/2027', '2027-02-30', '46395', ''])('rejects "%s" as a date', (cell) => {
    expect(() => parseIsoDate(cell)).toThrow('expected a calendar date as YYYY-MM-DD');
});

it.each(['0', '1.5', '1,000'])('rejects "%s" as an integer from 1 to 9', (cell) => {
    expect(() => createIntegerParser(1, 9)(cell)).toThrow('expected an integer from 1 to 9');
});

it('rejects a display name as an id', () => {
    expect(() => parseId('Yu Zhong')).toThrow('expected a lower-case id');
});

it('rejects a control character in text', () => {
    expect(() => parseText('Miya\0')).toThrow('expected text without control characters');
});

it('trims the entries of a list', () => {
    expect(createListParser(parseId)('exp | jungle')).toEqual(['exp', 'jungle']);
});

it('rejects a repeated list entry', () => {
    expect(() => createListParser(parseId)('exp|exp')).toThrow('"exp" is listed twice');
});

it('rejects a list below its minimum length', () => {
    expect(() => createListParser(parseId, {minLength: 1})('')).toThrow('expected 1 or more values, got 0');
});
