import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, LANE_ICONS, layout, radius, sizes, spacing} from 'app/theme';

/** Offers each of `lanes` as a one-tap filter. */
export function OpenLaneButtons({lanes}) {
    const {t} = useLocalization();
    const {setLaneFilter} = useLaneFilter();

    return (
        <View style={[layout.tightRow, styles.buttons]}>
            {lanes.map((lane) => (
                <Touchable
                    key={lane}
                    hitSlop={spacing.xxs}
                    onPress={() => setLaneFilter(lane)}
                    style={[layout.center, styles.button]}>
                    <Icon name={LANE_ICONS[lane]} size={iconSizes.sm} color="ally" />
                    <Text variant={lanes.length === 1 ? 'label' : 'micro'} style={layout.shrink}>
                        {t('filter.openLane', {lane: t(`lanes.${lane}`)})}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: {height: sizes.panelTouchTarget},
    button: {
        flex: 1,
        flexDirection: 'row',
        gap: spacing.xxs,
        height: 36,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.slot,
        backgroundColor: colors.raised,
    },
});
