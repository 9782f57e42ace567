import fs from 'node:fs';
import path from 'node:path';
import {englishTexts} from '../en';
import {indonesianTexts} from '../id';
import {selectDeviceLanguage} from '../translator';

const PLURAL_SUFFIX = /_(one|other)$/;

function listEntries(texts, keyPrefix = '') {
    return Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
    );
}

/** Maps each key, without its plural suffix, to the placeholders of its last form. */
function indexPlaceholders(texts) {
    return Object.fromEntries(
        listEntries(texts).map(([key, text]) => [
            key.replace(PLURAL_SUFFIX, ''),
            (text.match(/{{\w+}}/g) ?? []).sort(),
        ]),
    );
}

it('has each key with the same placeholders in both languages', () => {
    expect(indexPlaceholders(indonesianTexts)).toEqual(indexPlaceholders(englishTexts));
});

// Without Intl.PluralRules, i18next asks for "_one" in every language. With it, Indonesian always asks for "_other".
// Both fall back to the bare key.
it('has no plural suffix in Indonesian', () => {
    expect(listEntries(indonesianTexts).filter(([key]) => PLURAL_SUFFIX.test(key))).toEqual([]);
});

it('defines each top-level key in one file', () => {
    const textDirectory = path.join(__dirname, '../en');
    const topLevelKeys = fs
        .readdirSync(textDirectory)
        .filter((fileName) => fileName.endsWith('.json'))
        .flatMap((fileName) => Object.keys(require(path.join(textDirectory, fileName))));

    expect(topLevelKeys.sort()).toEqual(Object.keys(englishTexts).sort());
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
