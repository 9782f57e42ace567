import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components';
import {BuildItemIcon} from 'app/components/build';
import {describeItem} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {layout, spacing, typography} from 'app/theme';

export function BuildCardItem({item, position}) {
    const localization = useLocalization();

    return (
        <View style={[layout.tightRow, styles.item]}>
            <Text variant="tier" color="muted" maxFontScale={1} style={styles.position}>
                {position}
            </Text>
            <BuildItemIcon item={item} />
            <Text
                aria-label={describeItem(item, localization)}
                variant="label"
                color={item.replacedItemId === null ? 'text' : 'accent'}
                style={styles.name}>
                {localization.getName('item', item.itemId)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    item: {flexGrow: 1, minHeight: 2 * typography.label.lineHeight},
    position: {width: 9},
    name: {flex: 1, marginLeft: spacing.xxs},
});
