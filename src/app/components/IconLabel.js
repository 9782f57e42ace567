import {memo} from 'react';
import {View} from 'react-native';
import {iconSizes, layout} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** Text after a small icon. */
export const IconLabel = memo(function IconLabel({
    icon,
    label,
    color = 'secondary',
    iconColor = color,
    variant = 'caption',
    iconSize = iconSizes.sm,
    maxFontScale,
    style,
}) {
    return (
        <View style={[layout.tightRow, layout.shrink, style]}>
            <Icon name={icon} size={iconSize} color={iconColor} />
            <Text variant={variant} color={color} maxFontScale={maxFontScale} style={layout.shrink}>
                {label}
            </Text>
        </View>
    );
});
