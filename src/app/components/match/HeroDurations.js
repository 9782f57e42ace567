import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';
import {DurationChart} from './DurationChart';

/** One hero's win rate by match length. `durations` is the result of `summarizeHeroDurations`. */
export function HeroDurations({heroId, durations, style}) {
    const {t, getHeroName} = useLocalization();
    const {startMinutes, winRates, betterLength} = durations;
    const heroName = getHeroName(heroId);

    return (
        <View style={[styles.durations, style]}>
            {betterLength && (
                <Text variant="detail" color="secondary">
                    {t(`match.durations.hero.${betterLength}`, {hero: heroName})}
                </Text>
            )}
            <DurationChart
                startMinutes={startMinutes}
                series={[{slotGroup: 'allies', label: heroName, winRates}]}
                height={48}
                barWidth={28}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    durations: {gap: spacing.xs},
});
