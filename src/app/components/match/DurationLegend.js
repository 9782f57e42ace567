import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {layout, SLOT_GROUP_COLORS} from 'app/theme';
import {getSeriesStyle} from './seriesStyles';

/** TalkBack skips the legend, because each bucket of the chart names its series. */
export function DurationLegend({series, isCompact = false}) {
    return (
        <View aria-hidden style={isCompact ? layout.tightRow : layout.row}>
            {series.map(({slotGroup, label}) => (
                <View key={slotGroup} style={layout.tightRow}>
                    <View style={[styles.swatch, getSeriesStyle(slotGroup, isCompact)]} />
                    <Text variant={isCompact ? 'micro' : 'caption'} color={SLOT_GROUP_COLORS[slotGroup]}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    swatch: {width: 9, height: 9, borderRadius: 2},
});
