import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon, Icon, Text, TierBadge, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, iconSizes, layout, radius, sizes, spacing} from 'app/theme';

export function PanelSuggestionRow({suggestion, action, describeSuggestion, onSelectHero}) {
    const localization = useLocalization();
    const {heroId, tierRow} = suggestion;
    const {iconKey} = useCatalog().heroesById.get(heroId);
    const heroName = localization.getHeroName(heroId);
    const {summary} = describeSuggestion(suggestion, localization);

    return (
        <Touchable
            aria-label={`${action.label} ${heroName}. ${summary}`}
            onPress={() => onSelectHero(heroId)}
            style={[layout.row, styles.row]}>
            <GameIcon kind="hero" iconKey={iconKey} size={gameIconSizes.small} />
            <Icon name={action.icon} size={iconSizes.sm} color={action.color} style={styles.actionMark} />
            <View style={layout.fill}>
                <View style={layout.tightRow}>
                    <Text variant="label" numberOfLines={1} style={layout.shrink}>
                        {heroName}
                    </Text>
                    <TierBadge tier={tierRow.tier} size={iconSizes.sm} />
                </View>
                <FittedName name={summary} maxLength={19} color="secondary" />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {height: sizes.panelTouchTarget, paddingRight: spacing.xxs},
    actionMark: {
        position: 'absolute',
        left: 21,
        bottom: 1,
        borderRadius: radius.pill,
        backgroundColor: colors.background,
    },
});
