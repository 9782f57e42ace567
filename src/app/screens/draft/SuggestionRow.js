import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, IconLabel, Text, TierBadge, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, iconSizes, layout, spacing} from 'app/theme';

const EVIDENCE_LINE_HEIGHT = 21;

export function SuggestionRow({suggestion, describeSuggestion, actionLabel, actionIcon, onSelectHero}) {
    const localization = useLocalization();
    const hero = useCatalog().heroesById.get(suggestion.heroId);
    const heroName = localization.getHeroName(hero.id);
    const {reason, evidence} = describeSuggestion(suggestion, localization);

    return (
        <Touchable
            aria-label={[`${actionLabel} ${heroName}`, reason, ...evidence.map(({label}) => label)].join('. ')}
            onPress={() => onSelectHero(hero.id)}
            style={styles.row}>
            <GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.row} />
            <View style={styles.lines}>
                <View style={styles.titleLine}>
                    <Text variant="name">{heroName}</Text>
                    <TierBadge tier={suggestion.tierRow.tier} />
                    <Text variant="detail" color="secondary" numberOfLines={1} style={layout.fill}>
                        {reason}
                    </Text>
                    <Icon name={actionIcon} size={iconSizes.lg} color="muted" />
                </View>
                <View style={[layout.wrap, styles.evidenceLine]}>
                    {evidence.map((entry, index) => (
                        <IconLabel key={index} {...entry} style={styles.evidence} />
                    ))}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md},
    lines: {
        flex: 1,
        justifyContent: 'center',
        minHeight: 54,
        paddingRight: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    // Entries that do not fit wrap onto a hidden second line.
    evidenceLine: {columnGap: spacing.sm, height: EVIDENCE_LINE_HEIGHT, overflow: 'hidden'},
    evidence: {gap: spacing.xxs, height: EVIDENCE_LINE_HEIGHT},
});
