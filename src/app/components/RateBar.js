import {StyleSheet, View} from 'react-native';
import {colors, radius} from 'app/theme';

/** A horizontal bar filled to `share`, from 0 to 1. `style` gives its size. */
export function RateBar({share, color = 'accent', style}) {
    return (
        <View style={[styles.track, style]}>
            <View style={[styles.fill, {width: `${share * 100}%`, backgroundColor: colors[color]}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {borderRadius: radius.pill, backgroundColor: colors.divider},
    fill: {flex: 1, minWidth: 3, borderRadius: radius.pill},
});
