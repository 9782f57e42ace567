import {StyleSheet, View} from 'react-native';
import {CornerMark, GameIcon, Icon, Text, TierBadge, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {EvidenceLine} from './EvidenceLine';

/** The hero icon, its gap and both margins. */
const NON_TEXT_WIDTH = gameIconSizes.row + 3 * spacing.md;

export function SuggestionRow({suggestion, width, describeSuggestion, actionLabel, actionIcon, onSelectHero}) {
    const localization = useLocalization();
    const {heroId, tierRow, isMyHero} = suggestion;
    const {iconKey} = useCatalog().heroesById.get(heroId);
    const heroName = localization.getHeroName(heroId);
    const {reason, evidence} = describeSuggestion(suggestion, localization);
    const labelParts = [
        `${actionLabel} ${heroName}`,
        isMyHero && localization.t('suggestions.myHero'),
        reason,
        ...evidence.map(({label}) => label),
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join('. ')}
            onPress={() => onSelectHero(heroId)}
            style={styles.row}>
            <View>
                <GameIcon kind="hero" iconKey={iconKey} size={gameIconSizes.row} />
                {isMyHero && <CornerMark icon="star" size={iconSizes.lg} />}
            </View>
            <View style={styles.lines}>
                <View style={styles.titleLine}>
                    <View style={[layout.wrap, styles.title]}>
                        <Text variant="name">{heroName}</Text>
                        <TierBadge tier={tierRow.tier} />
                        <Text variant="detail" color="secondary" style={layout.shrink}>
                            {reason}
                        </Text>
                    </View>
                    <Icon name={actionIcon} color="muted" />
                </View>
                <EvidenceLine evidence={evidence} width={width - NON_TEXT_WIDTH} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.md},
    lines: {
        flex: 1,
        justifyContent: 'center',
        gap: spacing.xxs,
        paddingVertical: spacing.sm,
        paddingRight: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    titleLine: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
    // A reason that does not fit beside the name wraps whole onto its own line.
    title: {flex: 1, alignItems: 'center', columnGap: spacing.sm},
});
