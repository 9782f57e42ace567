import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useRankBand} from 'app/store';
import {colors, iconSizes, layout, radius, RANK_BAND_ICONS, sizes, spacing} from 'app/theme';
import {RankSheet} from './RankSheet';

const CHIP_HEIGHT = 34;

export function RankChip() {
    const {t} = useLocalization();
    const rankBand = useRankBand();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const bandName = t(`rank.bands.${rankBand}`);
    const gameRankName = t(`rank.gameRanks.${rankBand}`);

    return (
        <>
            <Touchable
                aria-label={`${t('rank.title')}, ${bandName}, ${gameRankName}`}
                hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
                onPress={() => setIsSheetOpen(true)}
                style={[layout.tightRow, styles.chip]}>
                <Icon name={RANK_BAND_ICONS[rankBand]} size={iconSizes.md} />
                <View>
                    <Text variant="label">{bandName}</Text>
                    <Text variant="micro" color="secondary" style={styles.gameRank}>
                        {gameRankName}
                    </Text>
                </View>
                <Icon name="menu-down" size={iconSizes.md} />
            </Touchable>
            {isSheetOpen && <RankSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: CHIP_HEIGHT,
        marginRight: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    gameRank: {marginTop: -spacing.xxs},
});
