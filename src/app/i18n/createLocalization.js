const LOCALES_BY_LANGUAGE = {en: 'en-GB', id: 'id-ID'};
const SEPARATORS_BY_LANGUAGE = {en: {decimal: '.', thousands: ','}, id: {decimal: ',', thousands: '.'}};
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** i18next's lookups are the largest cost of a draft change outside React, and most repeat from tap to tap. */
function cacheTranslations(translate) {
    const textsByLookup = new Map();

    return (key, options) => {
        const lookup = JSON.stringify([key, options]);
        if (!textsByLookup.has(lookup)) {
            textsByLookup.set(lookup, translate(key, options));
        }

        return textsByLookup.get(lookup);
    };
}

/** Returns `t` with the functions that turn ids, numbers and dates into text of one language. */
export function createLocalization({t: translate, language, catalog}) {
    const t = cacheTranslations(translate);
    const locale = LOCALES_BY_LANGUAGE[language];
    const separators = SEPARATORS_BY_LANGUAGE[language];
    const recordsByKind = {
        hero: catalog.heroesById,
        item: catalog.itemsById,
        emblem: catalog.emblemsById,
        spell: catalog.spellsById,
        talent: catalog.talentsById,
        component: catalog.componentsById,
    };
    const getName = (kind, id) => recordsByKind[kind].get(id).names[language];
    const getHeroName = (heroId) => getName('hero', heroId);
    // Not Intl.NumberFormat: on Hermes each call crosses into Java, and every tier list row has three rates.
    const formatDecimal = (value) => (Math.round(value * 10) / 10).toFixed(1).replace('.', separators.decimal);

    return {
        t,
        getName,
        getHeroName,
        getPackText: (localizedText) => localizedText[language],
        getSlotName: ({slotGroup, slotIndex}) => t(`slot.${slotGroup}`, {number: slotIndex + 1}),
        joinHeroNames: (heroIds) => heroIds.map(getHeroName).join(', '),

        /** `conjunction` is "and" or "or". */
        joinWords: (words, conjunction) =>
            words.length < 2
                ? words.join('')
                : t(`common.${conjunction}`, {first: words.slice(0, -1).join(', '), last: words.at(-1)}),

        formatDecimal,
        formatPercent: (value) => `${formatDecimal(value)}%`,
        formatPoints: (points) => `${points < 0 ? '−' : '+'}${formatDecimal(Math.abs(points))}`,
        formatInteger: (value) => String(value).replace(THOUSANDS_BOUNDARY, separators.thousands),

        formatDate: (isoDate) =>
            new Date(isoDate).toLocaleDateString(locale, {
                day: 'numeric',
                month: 'short',
                year: 'numeric',
                timeZone: 'UTC',
            }),
        formatTime: (date) => date.toLocaleTimeString(locale, {hour: '2-digit', minute: '2-digit'}),
    };
}
