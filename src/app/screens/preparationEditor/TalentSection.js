import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconLabel, SectionHeader, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {iconSizes, layout, sizes, spacing} from 'app/theme';
import {TALENT_TIERS} from 'core/content';
import {TalentRow} from './TalentRow';
import {TalentSheet} from './TalentSheet';

/** `onChangeTalents` receives one id or null per tier, or null for the build's talents. */
export function TalentSection({resolvedForm, onChangeTalents}) {
    const {t} = useLocalization();
    const [openIndex, setOpenIndex] = useState(null);
    const {displayedTalentIds, baseBuild, hasOwnTalents, hasIncompleteTalents} = resolvedForm;
    const closeSheet = () => setOpenIndex(null);

    function selectTalent(selectedId) {
        onChangeTalents(displayedTalentIds.map((talentId, index) => (index === openIndex ? selectedId : talentId)));
        closeSheet();
    }

    return (
        <>
            <SectionHeader title={t('preparation.talents.title')}>
                <Text
                    accessibilityLiveRegion="polite"
                    variant="caption"
                    color={hasIncompleteTalents ? 'accent' : 'muted'}>
                    {t(hasIncompleteTalents ? 'preparation.talents.incomplete' : 'preparation.talents.optional')}
                </Text>
            </SectionHeader>
            <View style={styles.rows}>
                {TALENT_TIERS.map((tier, index) => (
                    <TalentRow
                        key={tier}
                        tier={tier}
                        talentId={displayedTalentIds[index]}
                        isSuggested={displayedTalentIds[index] === baseBuild.talentIds[index]}
                        onPress={() => setOpenIndex(index)}
                    />
                ))}
                {hasOwnTalents && (
                    <Touchable onPress={() => onChangeTalents(null)} style={[layout.center, styles.resetButton]}>
                        <IconLabel
                            icon="restore"
                            iconSize={iconSizes.md}
                            variant="label"
                            label={t(
                                baseBuild.talentIds.length > 0
                                    ? 'preparation.talents.useBuild'
                                    : 'preparation.talents.clear',
                            )}
                        />
                    </Touchable>
                )}
            </View>
            {openIndex !== null && (
                <TalentSheet
                    tier={TALENT_TIERS[openIndex]}
                    selectedId={displayedTalentIds[openIndex]}
                    suggestedId={baseBuild.talentIds[openIndex]}
                    onSelect={selectTalent}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    rows: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xxs},
    resetButton: {minHeight: sizes.touchTarget},
});
