import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GameIcon, Glow, Text, TierBadge} from 'app/components';
import {HeroTitle} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useCatalog, useRankBand} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';

const WATERMARK_SIZE = 220;
const NO_BREAK_SPACE = '\u00a0';

/**
 * The top of a hero's screen: the `header`, name, tier, roles and win rate on that hero's colour, above `children`.
 * A compact banner has a smaller icon and only the first role, with `children` on the same line where they fit.
 */
export function HeroBanner({hero, header, isCompact = false, children}) {
    const {t, formatPercent} = useLocalization();
    const insets = useSafeAreaInsets();
    const tierRow = useCatalog().tierRowsByBand[useRankBand()].get(hero.id);
    const roleNames = (isCompact ? hero.roles.slice(0, 1) : hero.roles).map((role) => t(`roles.${role}`));
    const winRateText = t('common.winRate', {rate: formatPercent(tierRow.winRate)}).replaceAll(' ', NO_BREAK_SPACE);

    return (
        <View style={[styles.banner, {marginTop: -insets.top, paddingTop: insets.top}]}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={WATERMARK_SIZE} style={styles.watermark} />
            <Glow hero={hero} style={styles.glow} />
            {header}
            <HeroTitle hero={hero} iconSize={isCompact ? gameIconSizes.banner : gameIconSizes.portrait}>
                <View style={[styles.details, isCompact && [layout.spreadRow, layout.wrap]]}>
                    <View style={[layout.tightRow, layout.shrink]}>
                        <TierBadge tier={tierRow.tier} />
                        <Text variant="detail" style={layout.shrink}>
                            {[...roleNames, winRateText].join(' · ')}
                        </Text>
                    </View>
                    {children}
                </View>
            </HeroTitle>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {overflow: 'hidden'},
    watermark: {position: 'absolute', right: -84, bottom: -56, opacity: 0.1, transform: [{rotate: '14deg'}]},
    glow: {left: -280, bottom: -170, width: 700, height: 380},
    details: {alignSelf: 'stretch', gap: spacing.xs},
});
