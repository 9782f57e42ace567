import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, spacing} from 'app/theme';
import {LoadoutEntry} from './LoadoutEntry';
import {PreparedNote} from './PreparedNote';
import {TalentList} from './TalentList';

/** A build's emblem and spell, side by side where they fit, above its talents. */
export function Loadout({build, style}) {
    const {t, getName} = useLocalization();
    const preparedNote = build.isPrepared && <PreparedNote variant="caption" />;

    return (
        <View style={[styles.loadout, style]}>
            <View style={[layout.wrap, styles.entries]}>
                <LoadoutEntry kind="emblem" id={build.emblemId}>
                    {preparedNote}
                </LoadoutEntry>
                <LoadoutEntry kind="spell" id={build.spellId}>
                    {preparedNote}
                    {build.secondSpellId !== null && (
                        <Text variant="caption" color="secondary">
                            {t('build.alsoPlayed', {spell: getName('spell', build.secondSpellId)})}
                        </Text>
                    )}
                </LoadoutEntry>
            </View>
            {build.talentIds.length > 0 && <TalentList talentIds={build.talentIds} style={styles.talents} />}
        </View>
    );
}

const styles = StyleSheet.create({
    loadout: {
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        backgroundColor: colors.surface,
    },
    entries: {minHeight: 52, gap: spacing.sm, alignContent: 'center'},
    talents: {paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider},
});
