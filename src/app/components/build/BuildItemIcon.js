import {StyleSheet, View} from 'react-native';
import {CornerMark, GameIcon} from 'app/components';
import {gameIconSizes, iconSizes, spacing} from 'app/theme';

/** An item's icon, which shrinks in a narrow row. A counter has a mark: gold for a replacement, otherwise outlined. */
export function BuildItemIcon({item, size = gameIconSizes.compact}) {
    const isReplacement = Boolean(item.replacedItemId);

    return (
        <View style={[styles.frame, {width: size}]}>
            <GameIcon kind="item" iconKey={item.itemId} size="100%" />
            {item.counteredEnemyIds.length > 0 && (
                <CornerMark
                    icon="lightning-bolt"
                    color={isReplacement ? 'accent' : 'secondary'}
                    isOutlined={!isReplacement}
                    size={iconSizes.sm}
                    style={styles.mark}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flexShrink: 1, aspectRatio: 1},
    mark: {right: -spacing.xxs},
});
