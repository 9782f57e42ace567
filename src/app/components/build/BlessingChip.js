import {View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout} from 'app/theme';

/** Names the blessing attached to `item`. Renders nothing for an item without one. */
export function BlessingChip({item, style}) {
    const {t, getName} = useLocalization();
    if (!item.blessingId) {
        return null;
    }

    return (
        <View style={[layout.tightRow, style]}>
            <GameIcon kind="item" iconKey={item.blessingId} size={gameIconSizes.inline} />
            <Text variant="caption" color="secondary" style={layout.shrink}>
                {t('build.blessing', {name: getName('item', item.blessingId)})}
            </Text>
        </View>
    );
}
