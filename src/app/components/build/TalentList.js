import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useTextMeasure} from 'app/hooks/useTextMeasure';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {gameIconSizes, layout, spacing} from 'app/theme';

/** One row per talent, with the effects aligned after the longest name. */
export function TalentList({talentIds, style}) {
    const {t, getPackText} = useLocalization();
    const measureText = useTextMeasure();
    const {talentsById} = useCatalog();
    const talents = talentIds.map((talentId) => talentsById.get(talentId));
    const nameWidth = Math.max(...talents.map((talent) => measureText(getPackText(talent.names), 'label')));

    return (
        <View role="list" aria-label={t('build.talents')} style={[styles.list, style]}>
            {talents.map((talent) => (
                <View key={talent.id} accessible role="listitem" style={layout.row}>
                    <GameIcon kind="talent" iconKey={talent.id} size={gameIconSizes.strip} />
                    <Text variant="label" style={[styles.name, {width: nameWidth + spacing.xs}]}>
                        {getPackText(talent.names)}
                    </Text>
                    <Text variant="caption" color="secondary" style={styles.effect}>
                        {getPackText(talent.summary)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {gap: spacing.xxs},
    name: {maxWidth: '42%'},
    effect: {flex: 1, paddingVertical: spacing.xxs},
});
