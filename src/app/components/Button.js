import {StyleSheet} from 'react-native';
import {colors, layout, radius, sizes, spacing} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {primary: 'onAccent', secondary: 'text', plain: 'secondary'};

export function Button({label, icon, variant = 'primary', style, ...touchableProps}) {
    return (
        <Touchable aria-label={label} style={[layout.row, styles.button, styles[variant], style]} {...touchableProps}>
            {icon && <Icon name={icon} color={LABEL_COLORS[variant]} />}
            <Text variant="name" color={LABEL_COLORS[variant]} style={[layout.shrink, layout.centerText]}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.bar,
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        borderRadius: radius.button,
    },
    primary: {backgroundColor: colors.accent},
    secondary: {backgroundColor: colors.raised},
});
