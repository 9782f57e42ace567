import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {BlessingChip, BuildItemBadge} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';
import {useIsLandscape} from './orientation';

export function BuildViewItem({build, itemIndex}) {
    const {getName} = useLocalization();
    const isLandscape = useIsLandscape();
    const item = build.items[itemIndex];

    return (
        <View accessible style={[styles.item, isLandscape ? styles.landscape : styles.portrait]}>
            <View style={[layout.row, styles.title]}>
                <Text variant="heading" color="muted" style={styles.position}>
                    {itemIndex + 1}
                </Text>
                <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.small} />
                <Text variant={isLandscape ? 'name' : 'label'} style={layout.shrink}>
                    {getName('item', item.itemId)}
                </Text>
            </View>
            <BlessingChip build={build} item={item} style={isLandscape && styles.landscapeBlessing} />
            {(isLandscape || item.counteredEnemyIds.length > 0) && <BuildItemBadge item={item} itemIndex={itemIndex} />}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {gap: spacing.xs, paddingHorizontal: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.divider},
    landscape: {flexDirection: 'row', alignItems: 'center', minHeight: 36},
    portrait: {alignItems: 'flex-start', paddingVertical: spacing.sm},
    title: {flexGrow: 1, gap: spacing.xs, maxWidth: '100%'},
    position: {width: 10},
    landscapeBlessing: {alignSelf: 'center', flexShrink: 1},
});
