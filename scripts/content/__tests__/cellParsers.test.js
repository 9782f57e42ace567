import {
    createEnumParser,
    createIntegerParser,
    createListParser,
    createNumberParser,
    createReferenceParser,
    parseBoolean,
    parseCamelCaseId,
    parseId,
    parsePercentage,
    parseText,
} from '../cellParsers';

describe('numbers', () => {
    it.each(['49.19', '49,19', '49.19%', '49,19 %', '+49.19', '49.190', '49.189999', '4.919E+01'])(
        'reads "%s" as 49.19',
        (cell) => {
            expect(parsePercentage(cell)).toBe(49.19);
        },
    );

    it.each(['', '%', '0x10', '52.3.1', '1,234.5', '#N/A'])('rejects "%s" as a percentage', (cell) => {
        expect(() => parsePercentage(cell)).toThrow('expected a number');
    });

    it.each(['-0.1', '1.1', '1%'])('rejects "%s" as a number from 0 to 1', (cell) => {
        expect(() => createNumberParser(0, 1)(cell)).toThrow('expected a number');
    });

    it.each(['2000', '2,000', '2.000', '2 000', '2000.00', '2,000.00', '2.0E+03'])(
        'reads "%s" as the price 2000',
        (cell) => {
            expect(createIntegerParser(10, 9999)(cell)).toBe(2000);
        },
    );

    it.each(['', '9', '10000', '20.5', '20,50', '0.250'])('rejects "%s" as an integer from 10 to 9999', (cell) => {
        expect(() => createIntegerParser(10, 9999)(cell)).toThrow('expected an integer from 10 to 9999');
    });

    it('rejects an integer with two readings in its range', () => {
        expect(() => createIntegerParser(1, 9999)('2.000')).toThrow('expected an integer');
    });
});

describe('ids', () => {
    const heroes = [
        {id: 'yu-zhong', name: 'Yu Zhong'},
        {id: 'chang-e', name: "Chang'e"},
    ];

    it.each(['yu-zhong', 'Yu Zhong', 'YU_ZHONG'])('reads "%s" as the id yu-zhong', (cell) => {
        expect(parseId(cell)).toBe('yu-zhong');
    });

    it('rejects a name with an apostrophe as a new id', () => {
        expect(() => parseId("Chang'e")).toThrow('expected an id of letters, digits and hyphens');
    });

    it('rejects a placeholder as a new id', () => {
        expect(() => parseId('NULL')).toThrow('placeholder "NULL"');
    });

    it.each(['burstMage', 'BurstMage', 'Burst Mage'])('reads "%s" as the id burstMage', (cell) => {
        expect(parseCamelCaseId(cell)).toBe('burstMage');
    });

    it.each(['chang-e', 'CHANG-E', "Chang'e"])('resolves the reference "%s"', (cell) => {
        expect(createReferenceParser(heroes, 'heroes.csv')(cell)).toBe('chang-e');
    });

    it('rejects a misspelled reference', () => {
        expect(() => createReferenceParser(heroes, 'heroes.csv')('Yu Zong')).toThrow('expected an id from heroes.csv');
    });

    it.each(['antiHeal', 'Anti-heal', 'ANTIHEAL'])('reads "%s" as the enum value antiHeal', (cell) => {
        expect(createEnumParser(['antiHeal', 'crit'])(cell)).toBe('antiHeal');
    });
});

describe('text', () => {
    it.each(['#N/A', '#REF!', '#DIV/0!', '#NAME?', '####', 'Err:502', 'N/A', 'NULL', '-'])('rejects "%s"', (cell) => {
        expect(() => parseText(cell)).toThrow(`got the spreadsheet error or placeholder "${cell}"`);
    });

    it('accepts a name that starts like a placeholder', () => {
        expect(parseText('Nana')).toBe('Nana');
    });

    it('rejects a control character', () => {
        expect(() => parseText('Miya\0')).toThrow('expected text without control characters');
    });
});

describe('booleans', () => {
    it.each([
        ['yes', true],
        ['TRUE', true],
        ['No', false],
        ['', false],
    ])('reads "%s" as %s', (cell, expectedValue) => {
        expect(parseBoolean(cell)).toBe(expectedValue);
    });

    it('rejects another word', () => {
        expect(() => parseBoolean('maybe')).toThrow('expected yes, no or an empty cell');
    });
});

describe('lists', () => {
    it('trims the entries', () => {
        expect(createListParser(parseId)('exp | jungle')).toEqual(['exp', 'jungle']);
    });

    it('rejects an entry that is repeated in another casing', () => {
        expect(() => createListParser(parseId)('exp|Exp')).toThrow('"exp" is listed twice');
    });

    it('rejects a list below its minimum length', () => {
        expect(() => createListParser(parseId, {minLength: 1})('')).toThrow('expected 1 or more values, got 0');
    });
});
