import {StyleSheet, View} from 'react-native';
import {Glow, IconLabel, Text} from 'app/components';
import {DAMAGE_APPEARANCES} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, spacing} from 'app/theme';
import {MatchupSummary} from './MatchupSummary';

/** The lane opponent, its damage type and the player's first item against it, in `width` dp. */
export function OpponentBanner({opponent, width, style}) {
    const {t, getName} = useLocalization();
    const {isInferred, damageType} = opponent;
    const [counterItemId] = opponent.counterItemIds;

    return (
        <View accessible role="summary" style={[styles.banner, style]}>
            <Glow slotGroup="enemies" style={styles.glow} />
            <Text variant="overline">{t(isInferred ? 'match.opponent.inferred' : 'match.opponent.chosen')}</Text>
            <MatchupSummary isOpponent matchup={opponent} width={width} />
            <View style={[layout.wrap, styles.details]}>
                <Text variant="micro" color={DAMAGE_APPEARANCES[damageType].color}>
                    {t(counterItemId ? `match.damage.shortTypes.${damageType}` : `match.damage.types.${damageType}`)}
                </Text>
                {counterItemId && (
                    <IconLabel
                        icon="lightning-bolt"
                        iconSize={iconSizes.xs}
                        iconColor="accent"
                        variant="micro"
                        color="text"
                        label={getName('item', counterItemId)}
                        style={styles.counterItem}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: spacing.xxs, overflow: 'hidden'},
    glow: {left: -150, top: -60, width: 360, height: 200},
    details: {columnGap: spacing.xs},
    counterItem: {gap: 0},
});
