import {ScrollView, StyleSheet} from 'react-native';
import {DetailRow, ScreenHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {Screen} from 'app/screenComponents';
import {spacing} from 'app/theme';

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
                    <DetailRow
                        key={topic}
                        icon={icon}
                        iconColor="accent"
                        hasDivider
                        style={styles.row}
                        {...t(`credits.${topic}`)}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'flex-start', marginHorizontal: spacing.lg, paddingVertical: spacing.lg},
});
