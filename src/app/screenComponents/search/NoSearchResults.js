import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Icon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {isQueryBlank} from 'core/search';

function getTextsKey({query, role, lane}) {
    if (isQueryBlank(query)) {
        return 'picker.noResults.filters';
    }
    if (lane) {
        return 'picker.noResults.queryInLane';
    }

    return role ? 'picker.noResults.queryInRole' : 'picker.noResults.query';
}

/** The empty state of a hero list, with buttons that widen its `filters`: `{query, role, lane?}`. */
export function NoSearchResults({filters, onUpdateFilters}) {
    const {t} = useLocalization();
    const {query, role, lane} = filters;
    const textsKey = getTextsKey(filters);
    const isFiltered = Boolean(role || lane);

    return (
        <EmptyState
            illustration={
                <View style={[layout.row, styles.illustration]}>
                    <View style={styles.sideTile} />
                    <View style={[layout.center, styles.centerTile]}>
                        <Icon name="magnify-close" size={iconSizes.illustration} />
                    </View>
                    <View style={styles.sideTile} />
                </View>
            }
            title={t(`${textsKey}.title`, {query: query.trim(), role: role && t(`roles.${role}`)})}
            description={t(`${textsKey}.description`)}>
            {isFiltered && (
                <Button label={t(`${textsKey}.action`)} onPress={() => onUpdateFilters({role: null, lane: null})} />
            )}
            {!isQueryBlank(query) && (
                <Button
                    label={t('picker.clearSearch')}
                    variant={isFiltered ? 'plain' : 'primary'}
                    onPress={() => onUpdateFilters({query: ''})}
                />
            )}
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    illustration: {marginBottom: spacing.lg},
    sideTile: {width: 48, height: 48, borderRadius: radius.panel, backgroundColor: colors.surface},
    centerTile: {
        width: 72,
        height: 72,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radius.panel,
    },
});
