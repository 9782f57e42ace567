import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GameIcon, Glow, Text, TierBadge} from 'app/components';
import {HeroTitle} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useCatalog, useRankBand} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';

/** The top of a hero's screen: the `header`, name, tier and win rate on that hero's colour. */
export function HeroBanner({hero, header, children}) {
    const {t, formatPercent} = useLocalization();
    const insets = useSafeAreaInsets();
    const tierRow = useCatalog().tierRowsByBand[useRankBand()].get(hero.id);

    return (
        <View style={[styles.banner, {marginTop: -insets.top, paddingTop: insets.top}]}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.portrait} style={styles.watermark} />
            <Glow hero={hero} style={styles.glow} />
            {header}
            <HeroTitle hero={hero}>
                <View style={[layout.row, styles.summary]}>
                    <TierBadge tier={tierRow.tier} />
                    <Text variant="detail" style={layout.shrink}>
                        {t(`roles.${hero.roles[0]}`)} · {t('common.winRate', {rate: formatPercent(tierRow.winRate)})}
                    </Text>
                </View>
                {children}
            </HeroTitle>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {overflow: 'hidden'},
    watermark: {position: 'absolute', right: -84, bottom: -56, opacity: 0.1, transform: [{rotate: '14deg'}]},
    glow: {left: -280, bottom: -170, width: 700, height: 380},
    summary: {gap: spacing.xs, marginBottom: spacing.xs},
});
