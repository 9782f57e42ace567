import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, radius, sizes, spacing} from 'app/theme';

export function ToastBar({icon, message, onUndo}) {
    const {t} = useLocalization();

    return (
        <View role="alert" aria-live="polite" collapsable={false} style={[layout.row, styles.bar]}>
            <Icon name={icon} color="background" />
            <Text color="background" style={styles.message}>
                {message}
            </Text>
            {onUndo && (
                <Touchable onPress={onUndo} style={[layout.center, styles.action]}>
                    <Text variant="name" color="allyPlate">
                        {t('common.undo')}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: spacing.md, borderRadius: radius.button, backgroundColor: colors.text},
    message: {flex: 1, paddingVertical: spacing.md},
    action: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm},
});
