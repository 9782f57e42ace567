import {StyleSheet} from 'react-native';
import {colors} from 'app/theme';

const styles = StyleSheet.create({
    allies: {borderWidth: 1, borderColor: colors.ally, backgroundColor: colors.allyPlate},
    enemies: {borderWidth: 1, borderColor: colors.enemy, backgroundColor: colors.enemyPlate},
    compactAllies: {backgroundColor: colors.ally},
});

/** Returns the fill of a team's bars and legend swatch. Two narrow outlines look alike, so compact allies are solid. */
export function getSeriesStyle(slotGroup, isCompact) {
    return isCompact && slotGroup === 'allies' ? styles.compactAllies : styles[slotGroup];
}
