import {StyleSheet, View} from 'react-native';
import {FittedName, Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useDraft} from 'app/store';
import {colors, LANE_ICONS, layout, radius, spacing} from 'app/theme';
import {LANES} from 'core/content';
import {getDefaultPickLane} from 'core/draft';

/** The five lanes, each with the ally that holds it. `selectedNote` replaces that note on the selected tile. */
export function LaneTiles({selectedLane, selectedNote, onSelectLane}) {
    const {t, getHeroName} = useLocalization();
    const draft = useDraft();

    function describeOccupant(lane) {
        const heroId = draft.allies.find((allyId, index) => allyId !== null && draft.allyLanes[index] === lane);
        if (heroId) {
            return {note: getHeroName(heroId), noteColor: 'muted'};
        }

        return {note: lane === getDefaultPickLane(draft) ? t('lane.mine') : t('lane.open'), noteColor: 'positive'};
    }

    return (
        <View role="radiogroup" style={[layout.wrap, styles.tiles]}>
            {LANES.map((lane) => {
                const isSelected = lane === selectedLane;
                const {note, noteColor} = describeOccupant(lane);
                const shownNote = isSelected ? (selectedNote ?? note) : note;

                return (
                    <Touchable
                        key={lane}
                        role="radio"
                        aria-label={`${t(`lanes.${lane}`)}, ${shownNote}`}
                        aria-checked={isSelected}
                        onPress={() => onSelectLane(lane)}
                        style={[layout.center, styles.tile, isSelected && styles.selected]}>
                        <Icon
                            name={isSelected ? 'check-circle' : LANE_ICONS[lane]}
                            color={isSelected ? 'onAccent' : 'ally'}
                        />
                        <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
                            {t(`lanes.${lane}`)}
                        </Text>
                        <FittedName name={shownNote} color={isSelected ? 'onAccent' : noteColor} />
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: {gap: spacing.xs},
    tile: {
        flexGrow: 1,
        flexBasis: 44,
        minHeight: 66,
        overflow: 'hidden',
        borderRadius: radius.slot,
        backgroundColor: colors.raised,
    },
    selected: {backgroundColor: colors.accent},
});
