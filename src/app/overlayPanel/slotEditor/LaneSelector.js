import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {LaneTiles} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {useActions, useDraft} from 'app/store';
import {spacing} from 'app/theme';

export function LaneSelector({slotIndex, onChange}) {
    const {t} = useLocalization();
    const {setLane} = useActions();
    const {allyLanes} = useDraft();

    function selectLane(lane) {
        setLane({slotIndex, lane});
        onChange();
    }

    return (
        <View style={styles.selector}>
            <Text role="heading" variant="overline" color="secondary">
                {t('lane.label')}
            </Text>
            <LaneTiles selectedLane={allyLanes[slotIndex]} selectedNote={t('lane.current')} onSelectLane={selectLane} />
        </View>
    );
}

const styles = StyleSheet.create({
    selector: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.xxs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
    },
});
