export function listAboutScenes(t) {
    const about = t('about.title');

    return {
        about: {taps: [about]},
        'about-language': {taps: [about, t('language.title')]},
        'about-privacy': {taps: [about, t('privacy.title')]},
        'about-credits': {taps: [about, t('credits.title')]},
    };
}
