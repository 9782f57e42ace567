import {StyleSheet, View} from 'react-native';
import {Icon, IconLabel, Text, Touchable} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {useLocalization} from 'app/i18n';
import {useActions, useCatalog} from 'app/store';
import {colors, gameIconSizes, LANE_ICONS, layout, spacing} from 'app/theme';
import {getUsableTalentIds} from 'core/preparation';
import {CaptionedIcon} from './CaptionedIcon';
import {SwipeToDelete} from './SwipeToDelete';

/** The longest one-word hero name fills its column on a 320 dp screen at this scale. */
const MAX_NAME_FONT_SCALE = 1.1;

/** A tap calls `onEdit(preparation)`, and a swipe deletes the entry. */
export function PreparationRow({preparation, onEdit}) {
    const {t, getName, getHeroName} = useLocalization();
    const {deletePreparation} = useActions();
    const catalog = useCatalog();
    const {heroId, lane, emblemId, spellId} = preparation;
    const talentsNote = getUsableTalentIds(catalog, preparation) && t('preparation.ownTalents');
    const labelParts = [
        getHeroName(heroId),
        t(`lanes.${lane}`),
        getName('emblem', emblemId),
        getName('spell', spellId),
        talentsNote,
    ];
    const handleDelete = () => deletePreparation(preparation);

    return (
        <SwipeToDelete onDelete={handleDelete}>
            <Touchable
                aria-label={labelParts.filter(Boolean).join(', ')}
                accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
                onAccessibilityAction={handleDelete}
                onPress={() => onEdit(preparation)}
                style={[layout.tightRow, styles.row]}>
                <HeroIcon heroId={heroId} size={gameIconSizes.large} />
                <View style={styles.lines}>
                    <Text variant="name" maxFontScale={MAX_NAME_FONT_SCALE}>
                        {getHeroName(heroId)}
                    </Text>
                    <IconLabel icon={LANE_ICONS[lane]} variant="label" color="ally" label={t(`lanes.${lane}`)} />
                    {talentsNote && (
                        <Text variant="caption" color="secondary">
                            {talentsNote}
                        </Text>
                    )}
                </View>
                <CaptionedIcon kind="emblem" id={emblemId} size={gameIconSizes.row} />
                <CaptionedIcon kind="spell" id={spellId} size={gameIconSizes.row} />
                <Icon name="chevron-right" color="muted" />
            </Touchable>
        </SwipeToDelete>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 76,
        paddingVertical: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    lines: {flex: 1, gap: spacing.xxs, marginLeft: spacing.sm},
});
