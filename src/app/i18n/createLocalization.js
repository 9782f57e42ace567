const LOCALES_BY_LANGUAGE = {en: 'en-GB', id: 'id-ID'};
const DECIMAL_SEPARATORS_BY_LANGUAGE = {en: '.', id: ','};

/** Returns `t` with the functions that turn ids, numbers and dates into text of one language. */
export function createLocalization({t, language, catalog}) {
    const locale = LOCALES_BY_LANGUAGE[language];
    const recordsByKind = {
        hero: catalog.heroesById,
        item: catalog.itemsById,
        emblem: catalog.emblemsById,
        spell: catalog.spellsById,
    };
    const getName = (kind, id) => recordsByKind[kind].get(id).names[language];
    const getHeroName = (heroId) => getName('hero', heroId);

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

        // Not Intl.NumberFormat: on Hermes each call crosses into Java, and every tier list row has three rates.
        formatPercent: (value) =>
            `${(Math.round(value * 10) / 10).toFixed(1).replace('.', DECIMAL_SEPARATORS_BY_LANGUAGE[language])}%`,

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
