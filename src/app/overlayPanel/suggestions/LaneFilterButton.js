import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

export const LANE_FILTER_WIDTH = 62;

export function LaneFilterButton({onPress}) {
    const {t} = useLocalization();
    const {isLandscape} = usePanelLayout();
    const {laneFilter} = useLaneFilter();
    const filterName = laneFilter ? t(`lanes.${laneFilter}`) : t('filter.allLanes');
    const arrow = <Icon name="menu-down" size={iconSizes.md} />;

    return (
        <Touchable
            aria-label={`${t('panel.laneFilter')}, ${filterName}`}
            hitSlop={spacing.xxs}
            onPress={onPress}
            style={[styles.button, isLandscape ? styles.landscape : layout.spreadRow, laneFilter && styles.active]}>
            {isLandscape && (
                <View style={layout.spreadRow}>
                    <Text variant="overline" color="ally">
                        {t('suggestions.pick')}
                    </Text>
                    {arrow}
                </View>
            )}
            <Text variant={laneFilter ? 'label' : 'micro'} color={laneFilter ? 'accent' : 'text'}>
                {filterName}
            </Text>
            {!isLandscape && arrow}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        height: 36,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xxs,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.slot,
        backgroundColor: colors.raised,
    },
    landscape: {justifyContent: 'center', width: LANE_FILTER_WIDTH},
    active: {borderColor: colors.accent},
});
