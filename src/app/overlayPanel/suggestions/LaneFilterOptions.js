import {StyleSheet, View} from 'react-native';
import {useLaneFilter} from 'app/hooks/useLaneFilter';
import {useLocalization} from 'app/i18n';
import {LANE_ICONS, ROLE_ICONS, spacing} from 'app/theme';
import {LANES} from 'core/content';
import {OptionTiles} from '../OptionTiles';

export function LaneFilterOptions({onClose}) {
    const {t} = useLocalization();
    const {laneFilter, setLaneFilter} = useLaneFilter();
    const options = [
        ...LANES.map((lane) => ({value: lane, title: t(`lanes.${lane}`), icon: LANE_ICONS[lane]})),
        {value: null, title: t('panel.allLanes'), icon: ROLE_ICONS.all},
    ];

    function selectLane(lane) {
        setLaneFilter(lane);
        onClose();
    }

    return (
        <View style={styles.options}>
            <OptionTiles
                label={t('panel.laneFilter')}
                options={options}
                selectedValue={laneFilter}
                onSelect={selectLane}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    options: {flex: 1, paddingHorizontal: spacing.xxs},
});
