import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon} from 'app/components';
import {colors, iconSizes, layout, radius} from 'app/theme';

/** An item of a build strip, marked when it is a counter. It shrinks below `size` in a narrow row. */
export function BuildItemIcon({item, size = 28}) {
    return (
        <View style={[styles.frame, {width: size}]}>
            <GameIcon kind="item" iconKey={item.itemId} size="100%" />
            {item.counteredEnemyIds.length > 0 && (
                <View style={[layout.center, styles.counterMark]}>
                    <Icon name="lightning-bolt" size={iconSizes.xs} color="onAccent" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flexShrink: 1, aspectRatio: 1},
    counterMark: {
        position: 'absolute',
        top: -4,
        right: -2,
        width: 15,
        height: 15,
        borderWidth: 1,
        borderColor: colors.background,
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
    },
});
