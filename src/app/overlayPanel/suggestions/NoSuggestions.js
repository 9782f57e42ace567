import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';

export function NoSuggestions({isTeamFull}) {
    const {t} = useLocalization();
    const textKey = isTeamFull ? 'panel.teamFull' : 'suggestions.empty.noMatches';

    return (
        <View style={styles.message}>
            <Text role="heading" variant="heading" style={layout.centerText}>
                {t(`${textKey}.title`)}
            </Text>
            <Text variant="caption" color="secondary" style={layout.centerText}>
                {t(`${textKey}.description`)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    message: {flexGrow: 1, justifyContent: 'center', padding: spacing.md},
});
