import {StyleSheet, View} from 'react-native';
import {IconLabel, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';
import {RATE_COLUMNS} from 'core/tierList';
import {columnStyles} from './columnStyles';

export function TierListHeader({sort, onSortByColumn}) {
    const {t} = useLocalization();
    const directionIcon = sort.isDescending ? 'arrow-down' : 'arrow-up';
    const directionLabel = t(sort.isDescending ? 'tierList.descending' : 'tierList.ascending');

    function renderSortButton(column, style) {
        const isSorted = column === sort.column;
        const columnName = t(`tierList.columns.${column}`);
        const label = t('tierList.sortBy', {column: columnName});

        return (
            <Touchable
                key={column}
                aria-label={isSorted ? `${label}, ${directionLabel}` : label}
                hitSlop={{top: 10}}
                onPress={() => onSortByColumn(column)}
                style={[styles.button, style]}>
                <IconLabel
                    icon={isSorted ? directionIcon : 'unfold-more-horizontal'}
                    variant="overline"
                    color={isSorted ? 'accent' : 'muted'}
                    label={columnName}
                    style={styles.label}
                />
            </Touchable>
        );
    }

    return (
        <>
            <Text variant="micro" color="muted" style={styles.legend}>
                {t('tierList.legend')}
            </Text>
            <View style={columnStyles.row}>
                {renderSortButton('tier', styles.tierButton)}
                <Text variant="overline" color="muted" style={layout.fill}>
                    {t('tierList.hero')}
                </Text>
                {RATE_COLUMNS.map((column) => renderSortButton(column, columnStyles.rate))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    legend: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
    button: {justifyContent: 'center', minHeight: 34},
    tierButton: {width: 82},
    label: {gap: spacing.xxs},
});
