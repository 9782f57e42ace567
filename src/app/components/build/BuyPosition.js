import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'app/components';
import {iconSizes, layout, spacing} from 'app/theme';

/** An item's number in the buy order: gold, under an arrow, when the item moved earlier. */
export function BuyPosition({position, isMovedEarlier}) {
    return (
        <View style={[layout.center, styles.column]}>
            {isMovedEarlier && (
                <View style={styles.arrow}>
                    <Icon name="chevron-up" size={iconSizes.sm} color="accent" />
                </View>
            )}
            <Text variant="heading" color={isMovedEarlier ? 'accent' : 'muted'} maxFontScale={1}>
                {position}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {width: iconSizes.sm, marginLeft: -spacing.xxs},
    arrow: {marginTop: -spacing.sm, marginBottom: -spacing.xs},
});
