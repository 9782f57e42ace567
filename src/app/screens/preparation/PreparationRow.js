import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, LaneLabel, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useCatalog} from 'app/store';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';
import {CaptionedIcon} from './CaptionedIcon';
import {SwipeToDelete} from './SwipeToDelete';

export function PreparationRow({preparation, onEdit}) {
    const {t, getName, getHeroName} = useLocalization();
    const {deletePreparation} = useActions();
    const {heroId, lane, emblemId, spellId} = preparation;
    const {iconKey} = useCatalog().heroesById.get(heroId);
    const labelParts = [
        getHeroName(heroId),
        t(`lanes.${lane}`),
        getName('emblem', emblemId),
        getName('spell', spellId),
    ];
    const handleDelete = () => deletePreparation(preparation);

    return (
        <SwipeToDelete onDelete={handleDelete}>
            <Touchable
                aria-label={labelParts.join(', ')}
                accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
                onAccessibilityAction={handleDelete}
                onPress={() => onEdit(preparation)}
                style={[layout.tightRow, styles.row]}>
                <GameIcon kind="hero" iconKey={iconKey} size={gameIconSizes.large} />
                <View style={styles.lines}>
                    <Text variant="name" numberOfLines={2}>
                        {getHeroName(heroId)}
                    </Text>
                    <LaneLabel lane={lane} />
                </View>
                <CaptionedIcon kind="emblem" id={emblemId} size={gameIconSizes.medium} />
                <CaptionedIcon kind="spell" id={spellId} size={gameIconSizes.medium} />
                <Icon name="chevron-right" color="muted" />
            </Touchable>
        </SwipeToDelete>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 76,
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    lines: {flex: 1, gap: spacing.xxs, marginLeft: spacing.sm},
});
