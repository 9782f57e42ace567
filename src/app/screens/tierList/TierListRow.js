import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CornerMark, GameIcon, Glow, RateBar, Text, TierBadge, Touchable} from 'app/components';
import {useTextFit} from 'app/hooks/useTextFit';
import {describeTierRow, useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {RATE_COLUMNS} from 'core/tierList';
import {columnStyles, MAX_COLUMN_FONT_SCALE} from './columns';
import {PATCH_CHANGE_MARKS} from './patchChangeMarks';

/** The rate in `barColumn` has a bar filled to `barShare`. A name or roles wider than `nameWidth` shrink, then wrap. */
export const TierListRow = memo(function TierListRow({
    hero,
    tierRow,
    patchChange,
    barColumn,
    barShare,
    nameWidth,
    onOpenHero,
}) {
    const localization = useLocalization();
    const {t, getPackText, formatPercent} = localization;
    const fitText = useTextFit();
    const name = getPackText(hero.names);
    const roleNames = hero.roles.map((role) => t(`roles.${role}`));
    const rolesText = roleNames.join(' · ');
    const nameFit = fitText({texts: [name], variants: ['name', 'label', 'micro'], width: nameWidth});
    const rolesFit = fitText({texts: [rolesText], variants: ['caption', 'micro'], width: nameWidth});
    const labelParts = [
        name,
        describeTierRow(tierRow, localization),
        ...roleNames,
        patchChange && t(`tierList.patchChanges.${patchChange}`),
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onOpenHero(hero.id)}
            style={[columnStyles.row, styles.row]}>
            {tierRow.tier === 'S' && <Glow hero={hero} style={styles.glow} />}
            <TierBadge tier={tierRow.tier} size={iconSizes.xl} />
            <View style={styles.icon}>
                <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.row} />
                {patchChange && <CornerMark isOutlined {...PATCH_CHANGE_MARKS[patchChange]} />}
            </View>
            <View style={layout.fill}>
                <Text variant={nameFit.variant}>{name}</Text>
                <Text variant={rolesFit.variant} color="secondary">
                    {rolesText}
                </Text>
            </View>
            {RATE_COLUMNS.map((column) => (
                <View key={column} style={columnStyles[column]}>
                    <Text
                        variant="figure"
                        color={column === barColumn ? 'text' : 'secondary'}
                        maxFontScale={MAX_COLUMN_FONT_SCALE}>
                        {formatPercent(tierRow[column])}
                    </Text>
                    {column === barColumn && <RateBar share={barShare} style={styles.bar} />}
                </View>
            ))}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: {minHeight: 52, paddingVertical: spacing.xs, overflow: 'hidden'},
    glow: {left: -220, top: -70, width: 480, height: 190, opacity: 0.25},
    icon: {marginHorizontal: spacing.sm},
    bar: {position: 'absolute', bottom: -spacing.xs, width: 36, height: 3},
});
