import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from 'app/theme';

export function DamageMixBar({physicalPercent, style}) {
    return (
        <View style={[styles.bar, style]}>
            {physicalPercent > 0 && <View style={[styles.physical, {flex: physicalPercent}]} />}
            {physicalPercent < 100 && <View style={[styles.magic, {flex: 100 - physicalPercent}]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', gap: spacing.xxs, height: 6},
    physical: {borderRadius: radius.pill, backgroundColor: colors.physical},
    magic: {borderRadius: radius.pill, backgroundColor: colors.magic},
});
