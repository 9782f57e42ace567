import {StyleSheet, View} from 'react-native';
import {Icon, IconLabel, Text, Touchable} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {DAMAGE_APPEARANCES, getRelationAppearance, MatchupPoints} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, iconSizes, layout, radius, spacing} from 'app/theme';

/** `lane` is the player's lane. */
export function LaneOpponentCard({opponent, lane, onPress}) {
    const {t, getName, getHeroName} = useLocalization();
    const {heroId, isInferred, damageType, counterItemIds} = opponent;
    const {textKey, icon, color} = getRelationAppearance(opponent.relation);
    const titleKey = isInferred ? 'match.opponent.inferredInLane' : 'match.opponent.chosenInLane';
    const counterItemNames = counterItemIds.map((itemId) => getName('item', itemId));

    return (
        <Touchable onPress={onPress} style={styles.card}>
            <View style={layout.row}>
                <HeroIcon heroId={heroId} size={gameIconSizes.row} />
                <View style={layout.fill}>
                    <Text variant="overline" color="muted">
                        {t(titleKey, {lane: t(`lanes.${lane}`)})}
                    </Text>
                    <View style={[layout.wrap, styles.entries]}>
                        <Text variant="name">{getHeroName(heroId)}</Text>
                        <View style={[layout.tightRow, layout.shrink]}>
                            <IconLabel icon={icon} color={color} label={t(`match.opponent.relations.${textKey}`)} />
                            <MatchupPoints points={opponent.points} />
                        </View>
                    </View>
                </View>
                <View style={layout.spreadRow}>
                    <Text variant="label" color="secondary">
                        {t('match.opponent.change')}
                    </Text>
                    <Icon name="menu-down" size={iconSizes.md} />
                </View>
            </View>
            <View style={[layout.wrap, styles.entries]}>
                <IconLabel {...DAMAGE_APPEARANCES[damageType]} label={t(`match.damage.types.${damageType}`)} />
                {counterItemNames.length > 0 && (
                    <IconLabel
                        icon="lightning-bolt"
                        iconColor="accent"
                        label={t('match.opponent.counterItems', {items: counterItemNames.join(', ')})}
                    />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.xs,
        marginBottom: spacing.xxs,
        padding: spacing.sm,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    entries: {alignItems: 'center', columnGap: spacing.sm},
});
