import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GameIcon, Glow, RateBar, Text, TierBadge, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {RATE_COLUMNS} from 'core/tierList';
import {columnStyles} from './columnStyles';

export const TIER_ROW_HEIGHT = 52;

const MAX_FULL_SIZE_NAME_LENGTH = 9;

export const TierListRow = memo(function TierListRow({hero, tierRow, barColumn, barShare, onOpenHero}) {
    const {t, getPackText, formatPercent} = useLocalization();
    const name = getPackText(hero.names);
    const rateLabels = RATE_COLUMNS.map(
        (column) => `${t(`tierList.columns.${column}`)} ${formatPercent(tierRow[column])}`,
    );

    return (
        <Touchable
            aria-label={[name, t('common.tier', {tier: tierRow.tier}), ...rateLabels].join(', ')}
            onPress={() => onOpenHero(hero.id)}
            style={[columnStyles.row, styles.row]}>
            {tierRow.tier === 'S' && <Glow hero={hero} style={styles.glow} />}
            <TierBadge tier={tierRow.tier} size={iconSizes.xl} />
            <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.row} style={styles.icon} />
            <View style={[layout.fill, styles.names]}>
                <Text variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'label' : 'name'} numberOfLines={1}>
                    {name}
                </Text>
                <Text variant="caption" color="secondary">
                    {t(`roles.${hero.roles[0]}`)}
                </Text>
            </View>
            {RATE_COLUMNS.map((column) => (
                <View key={column} style={columnStyles.rate}>
                    <Text variant="figure" color={column === barColumn ? 'text' : 'secondary'} maxFontScale={1.1}>
                        {formatPercent(tierRow[column])}
                    </Text>
                    {column === barColumn && <RateBar share={barShare} style={styles.bar} />}
                </View>
            ))}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {height: TIER_ROW_HEIGHT, overflow: 'hidden'},
    glow: {left: -220, top: -70, width: 480, height: 190, opacity: 0.25},
    icon: {marginLeft: spacing.sm, marginRight: spacing.sm},
    names: {marginRight: -spacing.xs},
    bar: {position: 'absolute', bottom: -5, width: 36, height: 3},
});
