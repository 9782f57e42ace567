import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, gameIconSizes, layout, radius, spacing} from 'app/theme';

/** Shows the build's blessing when `item` is its boots. */
export function BlessingChip({build, item, style}) {
    const {t, getName} = useLocalization();
    const isBoots = useCatalog().itemsById.get(item.itemId).category === 'movement';
    if (!isBoots || build.blessingId === null) {
        return null;
    }

    return (
        <View style={[layout.tightRow, styles.chip, style]}>
            <GameIcon kind="item" iconKey={build.blessingId} size={gameIconSizes.inline} />
            <Text variant="caption" style={layout.shrink}>
                {t('build.blessing', {name: getName('item', build.blessingId)})}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.xxs,
        borderRadius: radius.chip,
        backgroundColor: colors.chip,
    },
});
