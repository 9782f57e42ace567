import {StyleSheet, View} from 'react-native';
import {IconLabel, Text, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, sizes, spacing} from 'app/theme';
import {RATE_COLUMNS} from 'core/tierList';
import {columnStyles, MAX_COLUMN_FONT_SCALE} from './columns';

export function TierListHeader({sort, onSortByColumn}) {
    const {t} = useLocalization();
    const directionIcon = sort.isDescending ? 'arrow-down' : 'arrow-up';
    const directionLabel = t(sort.isDescending ? 'tierList.descending' : 'tierList.ascending');

    function renderSortButton(column) {
        const isSorted = column === sort.column;
        const columnName = t(`tierList.columns.${column}`);
        const label = t('tierList.sortBy', {column: columnName});

        return (
            <Touchable
                key={column}
                aria-label={isSorted ? `${label}, ${directionLabel}` : label}
                onPress={() => onSortByColumn(column)}
                style={[styles.button, columnStyles[column]]}>
                <IconLabel
                    icon={isSorted ? directionIcon : 'unfold-more-horizontal'}
                    variant="overline"
                    color={isSorted ? 'accent' : 'muted'}
                    label={columnName}
                    maxFontScale={MAX_COLUMN_FONT_SCALE}
                    style={styles.label}
                />
            </Touchable>
        );
    }

    return (
        <View style={[columnStyles.row, styles.header]}>
            {renderSortButton('tier')}
            <Text variant="overline" color="muted" maxFontScale={MAX_COLUMN_FONT_SCALE} style={layout.fill}>
                {t('tierList.hero')}
            </Text>
            {RATE_COLUMNS.map(renderSortButton)}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {backgroundColor: colors.background},
    button: {justifyContent: 'center', height: sizes.touchTarget},
    label: {gap: spacing.xxs},
});
