import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, SLOT_GROUP_COLORS, SLOT_GROUP_ICONS, spacing} from 'app/theme';
import {listPickTurns} from 'core/entry';

/** One answer to the first-pick question, with the pick order that follows from it. */
export function FirstPickCard({teamGroup, onPress}) {
    const {t} = useLocalization();
    const teamName = t(`nextMatch.teams.${teamGroup}`);

    return (
        <Touchable aria-label={teamName} onPress={onPress} style={[layout.center, styles.card, styles[teamGroup]]}>
            <Icon name={SLOT_GROUP_ICONS[teamGroup]} size={iconSizes.xl} color={SLOT_GROUP_COLORS[teamGroup]} />
            <Text variant="title">{teamName}</Text>
            <View style={styles.turns}>
                {listPickTurns(teamGroup).map((slots, turnIndex) => (
                    <View key={turnIndex} style={[layout.center, styles.turn, styles[slots[0].slotGroup]]}>
                        <Text variant="micro">{slots.length}</Text>
                    </View>
                ))}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {flex: 1, gap: spacing.xs, borderBottomWidth: 2, borderRadius: radius.button},
    allies: {borderColor: colors.ally, backgroundColor: colors.allyPlate},
    enemies: {borderColor: colors.enemy, backgroundColor: colors.enemyPlate},
    turns: {
        flexDirection: 'row',
        gap: spacing.xxs,
        padding: spacing.xxs,
        borderRadius: radius.slot,
        backgroundColor: colors.background,
    },
    turn: {width: iconSizes.md, height: iconSizes.md, borderRadius: radius.chip},
});
