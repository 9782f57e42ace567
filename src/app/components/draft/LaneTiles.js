import {StyleSheet, View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {LANE_ICONS, layout, spacing} from 'app/theme';
import {listLaneStatuses} from 'core/draft';
import {LaneTile} from './LaneTile';

/** The five lanes, each with its status. `selectedNote` replaces the status on the selected tile. */
export function LaneTiles({selectedLane, selectedNote, onSelectLane}) {
    const {t, getHeroName} = useLocalization();
    const laneStatuses = listLaneStatuses(useDraft());

    return (
        <View role="radiogroup" aria-label={t('lane.label')} style={[layout.wrap, styles.tiles]}>
            {laneStatuses.map(({lane, status, heroId}) => {
                const isSelected = lane === selectedLane;
                const statusNote = status === 'taken' ? getHeroName(heroId) : t(`lane.${status}`);

                return (
                    <LaneTile
                        key={lane}
                        icon={LANE_ICONS[lane]}
                        title={t(`lanes.${lane}`)}
                        note={isSelected && selectedNote ? selectedNote : statusNote}
                        noteColor={status === 'taken' ? 'muted' : 'positive'}
                        isSelected={isSelected}
                        onPress={() => onSelectLane(lane)}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: {gap: spacing.xs},
});
