import {renderToStaticMarkup} from 'react-dom/server';
import {getTranslator, LANGUAGES} from 'app/i18n/translator';
import {colors} from 'app/theme/colors';

const STYLE_SHEET = `
body {max-width: 40rem; margin: auto; padding: 1.5rem; font: 1rem/1.6 system-ui, sans-serif}
body {background: ${colors.background}; color: ${colors.secondary}}
nav {display: flex; gap: 1.5rem}
article {margin-top: 1.5rem; border-top: 1px solid ${colors.divider}}
h1, a {color: ${colors.accent}; line-height: 1.2}
h2 {margin-bottom: 0; color: ${colors.text}; font-size: 1.15rem}
p {margin-top: 0.25rem}
`;

function renderPolicy(language) {
    const t = getTranslator(language);
    const policy = t('privacy');

    return (
        <article key={language} id={language} lang={language}>
            <h1>{`${t('common.appName')}: ${policy.title}`}</h1>
            <p>{policy.updated}</p>
            {[policy.summary, ...Object.values(policy.sections)].map(({title, description}) => (
                <section key={title}>
                    <h2>{title}</h2>
                    <p>{description}</p>
                </section>
            ))}
        </article>
    );
}

/** Returns a self-contained HTML page with the app's privacy policy in every language. */
export function renderPrivacyPage() {
    const t = getTranslator('en');
    const markup = renderToStaticMarkup(
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>{`${t('common.appName')}: ${t('privacy.title')}`}</title>
                <style>{STYLE_SHEET}</style>
            </head>
            <body>
                <nav>
                    {LANGUAGES.map((language) => (
                        <a key={language} href={`#${language}`} lang={language}>
                            {t(`language.names.${language}`)}
                        </a>
                    ))}
                </nav>
                <main>{LANGUAGES.map(renderPolicy)}</main>
            </body>
        </html>,
    );

    return `<!doctype html>\n${markup}\n`;
}
