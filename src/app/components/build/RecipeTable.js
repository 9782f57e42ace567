import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors} from 'app/theme';
import {RecipeRow} from './RecipeRow';

/** The components of a result of `getItemRecipe`, each with its own, and the cost of combining them. */
export function RecipeTable({recipe}) {
    const {t, getName} = useLocalization();
    const getComponentName = (componentId) => getName('component', componentId);

    return (
        <View>
            <Text role="heading" variant="overline" color="secondary">
                {t('build.recipe.components')}
            </Text>
            {recipe.components.map(({componentId, price, componentIds}, index) => (
                <RecipeRow key={index} price={price} style={styles.componentRow}>
                    <Text variant="name">{getComponentName(componentId)}</Text>
                    {componentIds.length > 0 && (
                        <Text variant="caption" color="muted">
                            {componentIds.map(getComponentName).join(' + ')}
                        </Text>
                    )}
                </RecipeRow>
            ))}
            <RecipeRow price={recipe.combinePrice}>
                <Text variant="detail" color="secondary">
                    {t('build.recipe.combine')}
                </Text>
            </RecipeRow>
        </View>
    );
}

const styles = StyleSheet.create({
    componentRow: {borderBottomWidth: 1, borderBottomColor: colors.divider},
});
