import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useTeamCheck} from 'app/hooks/useTeamCheck';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, sizes, spacing} from 'app/theme';
import {FittedText} from '../FittedText';

/** The team's first gap. A tap picks the hero that closes it, where there is one. */
export function TeamGapCell({width}) {
    const {t, getHeroName} = useLocalization();
    const teamCheck = useTeamCheck();
    const gap = teamCheck?.gaps[0];
    if (gap === undefined) {
        return null;
    }
    const heroName = gap.heroId && getHeroName(gap.heroId);
    const offer = heroName && t('teamCheck.offer', {hero: heroName, lane: t(`lanes.${gap.lane}`)});
    const textWidth = width - iconSizes.md - spacing.xs;

    return (
        <Touchable
            aria-label={offer ? `${gap.title}. ${offer}` : gap.title}
            disabled={gap.heroId === null}
            isDimmed={false}
            onPress={() => teamCheck.pickGapHero(gap)}
            style={[layout.tightRow, styles.cell]}>
            <Icon name={gap.icon} size={iconSizes.md} color={gap.color} />
            <View style={layout.fill}>
                <FittedText
                    texts={[gap.title, gap.shortTitle]}
                    variants={['label', 'micro']}
                    width={textWidth}
                    color={gap.color}
                />
                {offer && (
                    <FittedText texts={[offer]} variants={['caption', 'micro']} width={textWidth} color="secondary" />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: {minHeight: sizes.panelTouchTarget},
});
