import {StyleSheet} from 'react-native';
import {SectionHeader} from 'app/components';
import {HeroDurations} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {spacing} from 'app/theme';
import {summarizeHeroDurations} from 'core/match';

/** The hero's win rate by match length. Renders nothing when the pack has none for this hero. */
export function HeroDurationSection({heroId}) {
    const {t} = useLocalization();
    const durations = summarizeHeroDurations({catalog: useCatalog(), heroId});
    if (durations === null) {
        return null;
    }

    return (
        <>
            <SectionHeader title={t('match.durations.title')} note={t('hero.allRanks')} />
            <HeroDurations heroId={heroId} durations={durations} style={styles.durations} />
        </>
    );
}

const styles = StyleSheet.create({
    durations: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
