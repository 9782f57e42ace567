import {useState} from 'react';
import {View} from 'react-native';
import {DetailRow, Icon, OptionRow} from 'app/components';
import {LANGUAGES, selectDeviceLanguage, useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useActions, useAppState} from 'app/store';

export function LanguageSetting() {
    const {t} = useLocalization();
    const {updateSettings} = useActions();
    const languageOverride = useAppState((state) => state.settings.languageOverride);
    const deviceLanguage = useAppState(selectDeviceLanguage);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const getLanguageName = (language) => t(`language.names.${language}`);

    function selectLanguage(language) {
        updateSettings({languageOverride: language});
        setIsSheetOpen(false);
    }

    return (
        <>
            <DetailRow
                icon="translate"
                title={t('language.title')}
                description={
                    languageOverride
                        ? getLanguageName(languageOverride)
                        : t('language.phoneWithName', {name: getLanguageName(deviceLanguage)})
                }
                hasDivider
                onPress={() => setIsSheetOpen(true)}>
                <Icon name="chevron-right" color="muted" />
            </DetailRow>
            {isSheetOpen && (
                <Sheet
                    title={t('language.title')}
                    description={t('language.note')}
                    onClose={() => setIsSheetOpen(false)}>
                    <View role="radiogroup">
                        <OptionRow
                            title={t('language.phone')}
                            description={t('language.current', {name: getLanguageName(deviceLanguage)})}
                            isSelected={languageOverride === null}
                            onPress={() => selectLanguage(null)}
                        />
                        {LANGUAGES.map((language) => (
                            <OptionRow
                                key={language}
                                title={getLanguageName(language)}
                                isSelected={language === languageOverride}
                                onPress={() => selectLanguage(language)}
                            />
                        ))}
                    </View>
                </Sheet>
            )}
        </>
    );
}
