import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';

/** A recipe's components, each with its own, and the cost of combining them. Its rows share the height that is left. */
export function ComponentList({recipe}) {
    const {t, getName, formatInteger} = useLocalization();
    const {isLandscape, isSmall} = usePanelLayout();
    const getComponentName = (componentId) => getName('component', componentId);
    const priceVariant = isSmall ? 'label' : 'figure';
    const rowStyle = [layout.row, isLandscape ? styles.landscapeRow : styles.portraitRow];

    return (
        <View style={styles.list}>
            <Text role="heading" variant="overline" color="muted">
                {t('build.recipe.components')}
            </Text>
            {recipe.components.map(({componentId, price, componentIds}, index) => (
                <View key={index} accessible role="listitem" style={[rowStyle, styles.componentRow]}>
                    <View style={[layout.wrap, layout.fill, styles.names]}>
                        <Text variant={isSmall ? 'label' : 'name'} style={layout.shrink}>
                            {getComponentName(componentId)}
                        </Text>
                        {componentIds.length > 0 && (
                            <Text variant={isSmall ? 'micro' : 'caption'} color="muted" style={layout.shrink}>
                                {componentIds.map(getComponentName).join(' + ')}
                            </Text>
                        )}
                    </View>
                    <Text variant={priceVariant}>{formatInteger(price)}</Text>
                </View>
            ))}
            <View accessible role="listitem" style={rowStyle}>
                <Text variant="caption" color="secondary" style={layout.fill}>
                    {t('build.recipe.combine')}
                </Text>
                <Text variant={priceVariant} color="secondary">
                    {formatInteger(recipe.combinePrice)}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    list: {flexGrow: 2, paddingTop: spacing.xs, paddingHorizontal: spacing.sm, backgroundColor: colors.raised},
    landscapeRow: {flexGrow: 1},
    portraitRow: {paddingVertical: spacing.sm},
    componentRow: {borderBottomWidth: 1, borderBottomColor: colors.chip},
    names: {alignItems: 'baseline', columnGap: spacing.xs},
});
