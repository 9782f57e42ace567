import {layout, sizes} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `label` is read by TalkBack; `caption` is drawn under the icon. */
export function IconButton({
    icon,
    caption,
    label = caption,
    color = 'text',
    size = sizes.touchTarget,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            style={[layout.center, {minWidth: size, minHeight: size}, style]}
            {...touchableProps}>
            <Icon name={icon} size={size / 2} color={color} />
            {caption && (
                <Text variant="micro" color="secondary" numberOfLines={1}>
                    {caption}
                </Text>
            )}
        </Touchable>
    );
}
