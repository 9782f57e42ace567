import {StyleSheet, View} from 'react-native';
import {IconLabel} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';

export function RecipeRow({price, style, children}) {
    const {formatInteger} = useLocalization();

    return (
        <View accessible style={[layout.row, styles.row, style]}>
            <View style={[layout.wrap, layout.fill, styles.names]}>{children}</View>
            <IconLabel
                icon="circle-multiple"
                iconColor="muted"
                label={formatInteger(price)}
                variant="figure"
                color="text"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 40, paddingVertical: spacing.xs},
    names: {alignItems: 'baseline', columnGap: spacing.sm},
});
