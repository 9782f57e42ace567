import {StyleSheet, View} from 'react-native';
import {CornerMark, FittedName, Text, Touchable} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, iconSizes, radius, spacing} from 'app/theme';

export function LaneOpponentOption({enemy, isSelected, onPress}) {
    const {t, getHeroName} = useLocalization();
    const heroName = getHeroName(enemy.heroId);
    const laneName = t(`lanes.${enemy.lane}`);

    return (
        <Touchable
            role="radio"
            aria-label={`${heroName}, ${laneName}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.option}>
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <HeroIcon heroId={enemy.heroId} size={gameIconSizes.large} />
                {isSelected && <CornerMark icon="check-bold" size={iconSizes.lg} />}
            </View>
            <FittedName name={heroName} variant="label" color={isSelected ? 'accent' : 'text'} />
            <Text variant="caption" color="muted" maxFontScale={1}>
                {laneName}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: {flex: 1, alignItems: 'center'},
    ring: {
        marginBottom: spacing.xxs,
        padding: spacing.xxs,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: radius.panel,
    },
    selectedRing: {borderColor: colors.accent},
});
