import {StyleSheet, View} from 'react-native';
import {BASELINE_RATE} from './createChartScale';

const BAR_RADIUS = 2;

/** A bar that rises or hangs from the baseline. Its figure, given as `children`, stays above the baseline. */
export function DurationBar({winRate, scale, style, children}) {
    const height = scale.getBarHeight(winRate);
    const isRising = winRate >= BASELINE_RATE;
    const marginBottom = isRising ? scale.lowerHeight : scale.lowerHeight - height;

    return (
        <View style={styles.column}>
            {children}
            <View
                testID="duration-bar"
                style={[isRising ? styles.rising : styles.hanging, {height, marginBottom}, style]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {alignItems: 'center'},
    rising: {borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS},
    hanging: {borderBottomLeftRadius: BAR_RADIUS, borderBottomRightRadius: BAR_RADIUS},
});
