import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components';
import {colors, iconSizes, layout, radius} from 'app/theme';
import {SUGGESTION_KINDS} from './suggestionKinds';

/** Shows on a hero's icon whether a tap picks or bans it. `style` gives its position. */
export function ActionMark({kind, style}) {
    const {icon, color} = SUGGESTION_KINDS[kind];

    return (
        <View style={[layout.center, styles.mark, style]}>
            <Icon name={icon} size={iconSizes.sm} color={color} />
        </View>
    );
}

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        width: iconSizes.md,
        height: iconSizes.md,
        borderRadius: radius.pill,
        backgroundColor: colors.background,
    },
});
