import {StyleSheet, View} from 'react-native';
import {SectionHeader, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {layout, spacing} from 'app/theme';
import {EmblemTile} from './EmblemTile';
import {orderOptions} from './orderOptions';
import {SuggestedLabel} from './SuggestedLabel';
import {TalentSection} from './TalentSection';

export function EmblemStep({resolvedForm, onChange}) {
    const {t, getName, getPackText} = useLocalization();
    const catalog = useCatalog();
    const suggestedEmblemId = resolvedForm.baseBuild.emblemId;
    const selectedEmblem = catalog.emblemsById.get(resolvedForm.choices.emblemId);

    return (
        <>
            <SectionHeader title={t('preparation.choose.emblemId')} style={styles.header}>
                <SuggestedLabel
                    label={t('preparation.suggestedEmblem', {emblem: getName('emblem', suggestedEmblemId)})}
                />
            </SectionHeader>
            <View role="radiogroup" style={[layout.wrap, styles.tiles]}>
                {orderOptions(catalog.pack.emblems, [suggestedEmblemId]).map((emblem) => (
                    <View key={emblem.id} style={styles.cell}>
                        <EmblemTile
                            emblem={emblem}
                            isSuggested={emblem.id === suggestedEmblemId}
                            isSelected={emblem === selectedEmblem}
                            onPress={() => onChange({emblemId: emblem.id})}
                        />
                    </View>
                ))}
            </View>
            <View style={[layout.wrap, styles.summary]}>
                <Text variant="label">{getPackText(selectedEmblem.names)}</Text>
                <Text variant="detail" color="secondary" style={layout.shrink}>
                    {getPackText(selectedEmblem.summary)}
                </Text>
            </View>
            {catalog.talentsById.size > 0 && (
                <TalentSection resolvedForm={resolvedForm} onChangeTalents={(talentIds) => onChange({talentIds})} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: spacing.xxs},
    tiles: {paddingHorizontal: spacing.lg - spacing.xxs},
    cell: {width: '25%', padding: spacing.xxs},
    summary: {
        alignItems: 'baseline',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
});
