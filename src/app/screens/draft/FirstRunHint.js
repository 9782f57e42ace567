import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions} from 'app/store';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';

export function FirstRunHint() {
    const {t} = useLocalization();
    const {updateSettings} = useActions();

    return (
        <View style={[layout.row, styles.hint]}>
            <Icon name="gesture-tap" size={iconSizes.xl} color="onAccent" />
            <View style={styles.lines}>
                <Text variant="label" color="onAccent">
                    {t('draft.hintTitle')}
                </Text>
                <Text variant="caption" color="onAccent">
                    {t('draft.hintBody')}
                </Text>
            </View>
            <IconButton
                icon="close"
                color="onAccent"
                label={t('draft.dismissHint')}
                onPress={() => updateSettings({isHintDismissed: true})}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    hint: {paddingLeft: spacing.sm, borderRadius: radius.button, backgroundColor: colors.accent},
    lines: {flex: 1, paddingVertical: spacing.xs},
});
