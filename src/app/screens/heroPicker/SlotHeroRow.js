import {StyleSheet} from 'react-native';
import {DetailRow, GameIcon, Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, spacing} from 'app/theme';

/** The hero that is in the slot, as a link to its page. */
export function SlotHeroRow({hero, onOpenHero}) {
    const {t, getPackText} = useLocalization();
    const heroName = getPackText(hero.names);

    return (
        <DetailRow
            aria-label={t('picker.openHero', {hero: heroName})}
            leading={<GameIcon kind="hero" iconKey={hero.iconKey} size={gameIconSizes.row} />}
            title={heroName}
            description={t('picker.heroPageContents')}
            onPress={() => onOpenHero(hero.id)}
            style={styles.row}>
            <Icon name="chevron-right" />
        </DetailRow>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: spacing.lg, backgroundColor: colors.surface},
});
