import {memo} from 'react';
import {View} from 'react-native';
import {layout} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** One line of text after a small icon. */
export const IconLabel = memo(function IconLabel({
    icon,
    label,
    color = 'secondary',
    iconColor = color,
    variant = 'caption',
    iconSize = 13,
    style,
}) {
    return (
        <View style={[layout.tightRow, layout.shrink, style]}>
            <Icon name={icon} size={iconSize} color={iconColor} />
            <Text variant={variant} color={color} numberOfLines={1} style={layout.shrink}>
                {label}
            </Text>
        </View>
    );
});
