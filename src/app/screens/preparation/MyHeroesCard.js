import {StyleSheet, View} from 'react-native';
import {DetailRow, Icon, Text, Touchable} from 'app/components';
import {useMyHeroes} from 'app/hooks/useMyHeroes';
import {useLocalization} from 'app/i18n';
import {colors, layout, radius, spacing} from 'app/theme';
import {HeroPreviewRow} from './HeroPreviewRow';

export function MyHeroesCard({onPress}) {
    const {t} = useLocalization();
    const heroIds = Array.from(useMyHeroes().keys());

    if (heroIds.length === 0) {
        return (
            <DetailRow
                icon="star"
                iconColor="accent"
                title={t('myHeroes.emptyTitle')}
                description={t('myHeroes.emptyDescription')}
                onPress={onPress}
                style={styles.card}>
                <Icon name="chevron-right" />
            </DetailRow>
        );
    }

    return (
        <Touchable
            aria-label={`${t('myHeroes.title')}, ${t('myHeroes.count', {count: heroIds.length})}`}
            onPress={onPress}
            style={[styles.card, styles.filledCard]}>
            <View style={layout.tightRow}>
                <Icon name="star" color="accent" />
                <Text variant="heading">{t('myHeroes.title')}</Text>
                <Text variant="label" style={styles.count}>
                    {heroIds.length}
                </Text>
                <Text variant="label" color="secondary">
                    {t('myHeroes.edit')}
                </Text>
                <Icon name="chevron-right" style={styles.chevron} />
            </View>
            <HeroPreviewRow heroIds={heroIds} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        marginTop: spacing.xs,
        marginHorizontal: spacing.lg,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.md,
        borderRadius: radius.button,
        backgroundColor: colors.raised,
    },
    filledCard: {gap: spacing.sm, paddingBottom: spacing.sm},
    count: {flex: 1, marginLeft: spacing.xs},
    chevron: {marginHorizontal: -spacing.xs},
});
