import {StyleSheet, View} from 'react-native';
import {SectionHeader} from 'app/components';
import {useLocalization} from 'app/i18n';
import {PreparationRow} from 'app/screenComponents';
import {useUsablePreparations} from 'app/store';
import {colors, spacing} from 'app/theme';
import {SectionNote} from './SectionNote';

export function HeroPreparations({heroId, onEdit}) {
    const {t} = useLocalization();
    const preparations = useUsablePreparations().filter((preparation) => preparation.heroId === heroId);

    return (
        <View style={styles.section}>
            <SectionHeader title={t('hero.preparations')} />
            {preparations.map((preparation) => (
                <PreparationRow key={preparation.lane} preparation={preparation} onEdit={onEdit} />
            ))}
            {preparations.length === 0 && <SectionNote text={t('hero.noPreparations')} />}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {marginTop: spacing.sm, backgroundColor: colors.surface},
});
