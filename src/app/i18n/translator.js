import {createInstance} from 'i18next';
import {englishTexts} from './en';
import {indonesianTexts} from './id';

export const LANGUAGES = ['en', 'id'];

// Android reports Indonesian as "in" before version 15.
const INDONESIAN_LOCALE = /^(id|in)([-_]|$)/i;

/** Holds the texts only. The current language is derived from the store and passed with each lookup. */
export const i18n = createInstance();

i18n.init({
    lng: 'en',
    initAsync: false,
    // A key that names a group, such as a row's title and description, returns the group's texts as an object.
    returnObjects: true,
    resources: {en: {translation: englishTexts}, id: {translation: indonesianTexts}},
    interpolation: {escapeValue: false},
});

export function getTranslator(language) {
    return i18n.getFixedT(language);
}

export function selectDeviceLanguage(state) {
    return INDONESIAN_LOCALE.test(state.deviceLocale) ? 'id' : 'en';
}

export function selectLanguage(state) {
    return state.settings.languageOverride ?? selectDeviceLanguage(state);
}
