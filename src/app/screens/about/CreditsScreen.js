import {ScrollView} from 'react-native';
import {ScreenHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {TextSection} from './TextSection';

const ICONS_BY_TOPIC = {
    data: 'database-outline',
    advice: 'sword-cross',
    glyphs: 'palette-outline',
    fonts: 'format-font',
};

export function CreditsScreen({onBack}) {
    const {t} = useLocalization();

    return (
        <Screen>
            <ScreenHeader title={t('credits.title')} onBack={onBack} />
            <ScrollView>
                {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
                    <TextSection key={topic} icon={icon} {...t(`credits.${topic}`)} />
                ))}
            </ScrollView>
        </Screen>
    );
}
