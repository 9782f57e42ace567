import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppState, useCatalog} from 'app/store';
import {createLocalization} from './createLocalization';
import {i18n, selectLanguage} from './translator';

const LocalizationContext = createContext(null);

export function LocalizationProvider({children}) {
    const language = useAppState(selectLanguage);
    const catalog = useCatalog();
    const {t} = useTranslation('translation', {i18n, lng: language});
    const localization = createLocalization({t, language, catalog});

    return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization() {
    return useContext(LocalizationContext);
}
