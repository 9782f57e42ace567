import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AboutButton, Icon, Logo, ResetButton, Text, Touchable, UndoButton} from 'app/components';
import {ResetConfirmation} from 'app/components/draft';
import {useLocalization} from 'app/i18n';
import {Sheet} from 'app/screenComponents';
import {useRankBand} from 'app/store';
import {colors, iconSizes, layout, radius, RANK_BAND_ICONS, sizes, spacing} from 'app/theme';
import {RankSheet} from './RankSheet';

export function DraftHeader({onOpenAbout}) {
    const {t} = useLocalization();
    const rankBand = useRankBand();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const bandName = t(`rank.bands.${rankBand}`);
    const gameRankName = t(`rank.gameRanks.${rankBand}`);

    return (
        <View style={styles.header}>
            <View style={styles.brand}>
                <View style={styles.logo}>
                    <Logo width={23} />
                </View>
                <Text role="heading" variant="title" maxFontScale={1}>
                    {t('common.appName')}
                </Text>
            </View>
            <Touchable
                aria-label={`${t('rank.title')}, ${bandName}, ${gameRankName}`}
                hitSlop={5}
                onPress={() => setOpenSheet('rank')}
                style={[layout.tightRow, styles.rankChip]}>
                <Icon name={RANK_BAND_ICONS[rankBand]} size={iconSizes.md} />
                <View>
                    <Text variant="label">{bandName}</Text>
                    <Text variant="micro" color="secondary" style={styles.gameRank}>
                        {gameRankName}
                    </Text>
                </View>
                <Icon name="menu-down" size={iconSizes.md} />
            </Touchable>
            <UndoButton caption={t('common.undo')} />
            <ResetButton caption={t('common.reset')} onPress={() => setOpenSheet('reset')} />
            <AboutButton onPress={onOpenAbout} />
            {openSheet === 'rank' && <RankSheet onClose={closeSheet} />}
            {openSheet === 'reset' && (
                <Sheet title={t('reset.title')} onClose={closeSheet}>
                    <ResetConfirmation onClose={closeSheet} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.bar,
        paddingLeft: spacing.md,
        paddingRight: spacing.xxs,
    },
    // On a narrow screen the name wraps onto a hidden second line, which leaves the logo.
    brand: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, height: 28, overflow: 'hidden'},
    logo: {height: 28, justifyContent: 'center'},
    rankChip: {
        minHeight: 34,
        marginRight: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.chip,
    },
    gameRank: {marginTop: -spacing.xs},
});
