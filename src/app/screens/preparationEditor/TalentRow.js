import {StyleSheet} from 'react-native';
import {DetailRow, GameIcon, Icon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, radius, spacing} from 'app/theme';
import {SuggestedLabel} from './SuggestedLabel';

/** One tier's talent, or a prompt while `talentId` is null. */
export function TalentRow({tier, talentId, isSuggested, onPress}) {
    const {t, getPackText} = useLocalization();
    const talent = useCatalog().talentsById.get(talentId);
    const title = talent ? getPackText(talent.names) : t('preparation.talents.choose');
    const description = talent && getPackText(talent.summary);

    const leading = (
        <>
            <Text variant="heading" color="muted" style={styles.tier}>
                {tier}
            </Text>
            {talent ? (
                <GameIcon kind="talent" iconKey={talentId} size={gameIconSizes.row} />
            ) : (
                <Icon name="rhombus-outline" size={gameIconSizes.row} color="outline" />
            )}
        </>
    );

    return (
        <DetailRow
            aria-label={`${t('preparation.talents.tier', {tier})}, ${title}`}
            accessibilityHint={description}
            leading={leading}
            title={title}
            titleNote={isSuggested && <SuggestedLabel />}
            description={description}
            onPress={onPress}
            style={styles.row}>
            <Icon name="menu-down" />
        </DetailRow>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 58,
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        borderRadius: radius.button,
        backgroundColor: colors.surface,
    },
    tier: {minWidth: spacing.md, textAlign: 'center'},
});
