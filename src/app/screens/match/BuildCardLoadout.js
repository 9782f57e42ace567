import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';

export function BuildCardLoadout({build}) {
    const {t, getName} = useLocalization();
    const {emblemId, spellId, secondSpellId, talentIds} = build;

    function renderEntry(kind, id, label = getName(kind, id)) {
        return (
            <View key={id} style={layout.tightRow}>
                <GameIcon kind={kind} iconKey={id} size={gameIconSizes.chip} />
                <Text variant="caption">{label}</Text>
            </View>
        );
    }

    return (
        <View style={styles.loadout}>
            <View style={[layout.wrap, styles.entries]}>
                {renderEntry('emblem', emblemId, t('match.build.emblem', {name: getName('emblem', emblemId)}))}
                {renderEntry('spell', spellId)}
                {secondSpellId && (
                    <Text variant="caption" color="muted">
                        {t('match.build.alsoPlayed', {spell: getName('spell', secondSpellId)})}
                    </Text>
                )}
            </View>
            {talentIds.length > 0 && (
                <View style={[layout.wrap, styles.entries]}>
                    {talentIds.map((talentId) => renderEntry('talent', talentId))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    loadout: {gap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider},
    entries: {alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs},
});
