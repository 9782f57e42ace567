import {StyleSheet, View} from 'react-native';
import {GameIcon, IconLabel, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout, spacing} from 'app/theme';

export function ReplacedItemNote({itemId}) {
    const {t, getName} = useLocalization();

    return (
        <View style={[layout.wrap, layout.shrink, styles.note]}>
            <IconLabel icon="swap-horizontal" label={t('build.replaces')} color="muted" />
            <View style={[layout.tightRow, layout.shrink]}>
                <GameIcon kind="item" iconKey={itemId} size={gameIconSizes.inline} />
                <Text variant="caption" color="secondary" style={layout.shrink}>
                    {getName('item', itemId)}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    note: {columnGap: spacing.xs},
});
