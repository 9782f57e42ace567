import {StyleSheet, View} from 'react-native';
import {addAlpha, colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function Notice({message, style}) {
    return (
        <View role="alert" style={[layout.row, styles.notice, style]}>
            <Icon name="alert-circle" size={iconSizes.md} color="accent" />
            <Text variant="caption" style={layout.fill}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {padding: spacing.sm, borderRadius: radius.button, backgroundColor: addAlpha(colors.accent, 0.14)},
});
