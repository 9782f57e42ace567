import {StyleSheet, View} from 'react-native';
import {useLocalization} from 'app/i18n';
import {useCatalog} from 'app/store';
import {colors, layout, radius, spacing} from 'app/theme';
import {GameIcon} from '../GameIcon';
import {Text} from '../Text';

/** Shows the build's blessing when `item` is its boots. */
export function BlessingChip({build, item, style}) {
    const {t, getName} = useLocalization();
    const isBoots = useCatalog().itemsById.get(item.itemId).category === 'movement';
    if (!isBoots || build.blessingId === null) {
        return null;
    }

    return (
        <View style={[layout.tightRow, styles.chip, style]}>
            <GameIcon kind="item" iconKey={build.blessingId} size={16} />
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
        paddingVertical: 2,
        borderRadius: radius.chip,
        backgroundColor: colors.chip,
    },
});
