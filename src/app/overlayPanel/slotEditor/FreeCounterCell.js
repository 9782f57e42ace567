import {StyleSheet, View} from 'react-native';
import {CornerMark, FittedName, Icon, Text, TierBadge, Touchable} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {MatchupPoints} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../usePanelLayout';

function describeLane({filledLane, takenLane}, t) {
    if (filledLane !== null) {
        return t('suggestions.evidence.fills', {lane: t(`lanes.${filledLane}`)});
    }

    return takenLane && t('slotEditor.takenLane', {lane: t(`lanes.${takenLane}`)});
}

export function FreeCounterCell({counter, canPick, onPick, style}) {
    const {t, getHeroName, formatPoints} = useLocalization();
    const {isSmall} = usePanelLayout();
    const {heroId, tier, points, isMyHero, filledLane} = counter;
    const heroName = getHeroName(heroId);
    const laneText = canPick && describeLane(counter, t);
    const labelParts = [
        heroName,
        isMyHero && t('slot.mine'),
        t('common.tier', {tier}),
        points !== null && formatPoints(points),
        laneText,
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            disabled={!canPick}
            isDimmed={false}
            onPress={onPick}
            style={[layout.row, style]}>
            <View>
                <HeroIcon heroId={heroId} size={isSmall ? gameIconSizes.compact : gameIconSizes.medium} />
                {canPick && <CornerMark icon="plus" color="ally" isOutlined size={iconSizes.sm} style={styles.plus} />}
            </View>
            <View style={styles.texts}>
                <View style={layout.tightRow}>
                    {isMyHero && <Icon name="star" size={iconSizes.xs} color="accent" />}
                    <View style={layout.shrink}>
                        <FittedName name={heroName} variant="label" maxLength={11} />
                    </View>
                    <TierBadge tier={tier} size={iconSizes.md} />
                </View>
                <View style={layout.tightRow}>
                    <MatchupPoints points={points} variant="label" />
                    {laneText && (
                        <Text
                            variant="caption"
                            color={filledLane === null ? 'muted' : 'secondary'}
                            style={layout.shrink}>
                            {laneText}
                        </Text>
                    )}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    plus: {top: 'auto', bottom: -spacing.xs},
    texts: {flex: 1, marginRight: spacing.xxs},
});
