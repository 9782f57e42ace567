import {StyleSheet, View} from 'react-native';
import {Chip} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, LANE_ICONS, layout, spacing} from 'app/theme';

export function OpenLaneOffers({lanes, onSelectLane}) {
    const {t} = useLocalization();

    return (
        <View style={[layout.wrap, styles.offers]}>
            {lanes.map((lane) => (
                <Chip
                    key={lane}
                    icon={LANE_ICONS[lane]}
                    label={t('filter.openLane', {lane: t(`lanes.${lane}`)})}
                    onPress={() => onSelectLane(lane)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    offers: {
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
});
