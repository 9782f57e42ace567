import englishTexts from '../en.json';
import indonesianTexts from '../id.json';
import {selectDeviceLanguage} from '../translator';

function listEntries(texts, keyPrefix = '') {
    return Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
    );
}

it('has the same keys in both languages', () => {
    const listKeys = (texts) => listEntries(texts).map(([key]) => key);

    expect(listKeys(indonesianTexts)).toEqual(listKeys(englishTexts));
});

it('has the same placeholders in both languages', () => {
    const listPlaceholders = (texts) => listEntries(texts).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

    expect(listPlaceholders(indonesianTexts)).toEqual(listPlaceholders(englishTexts));
});

it('keeps game terms in English in the Indonesian texts', () => {
    expect(JSON.stringify(indonesianTexts)).not.toMatch(/pahlawan|tangki|hutan|larangan|mantra|kerusakan|\banda\b/i);
});

it.each([
    ['id', 'id'],
    ['id-MY', 'id'],
    ['in_ID', 'id'],
    ['en-ID', 'en'],
    ['inh-RU', 'en'],
    ['fr-FR', 'en'],
])('maps the locale %s to %s', (deviceLocale, expectedLanguage) => {
    expect(selectDeviceLanguage({deviceLocale})).toBe(expectedLanguage);
});
