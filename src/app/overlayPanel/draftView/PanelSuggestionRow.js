import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon, Icon, Text, TierBadge, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, layout, radius, sizes} from 'app/theme';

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
            <GameIcon kind="hero" iconKey={iconKey} size={32} />
            <Icon name={action.icon} size={15} color={action.color} style={styles.actionMark} />
            <View style={layout.fill}>
                <View style={layout.tightRow}>
                    <Text variant="label" numberOfLines={1} style={layout.shrink}>
                        {heroName}
                    </Text>
                    <TierBadge tier={tierRow.tier} size={15} />
                </View>
                <FittedName name={summary} maxLength={19} color="secondary" />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {height: sizes.panelTouchTarget, paddingRight: 2},
    actionMark: {
        position: 'absolute',
        left: 21,
        bottom: 1,
        borderRadius: radius.pill,
        backgroundColor: colors.background,
    },
});
