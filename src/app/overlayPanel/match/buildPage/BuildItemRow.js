import {StyleSheet, View} from 'react-native';
import {GameIcon, Text, Touchable} from 'app/components';
import {describeItem} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';
import {usePanelLayout} from '../../usePanelLayout';
import {BlessingLine} from './BlessingLine';
import {CounterLine} from './CounterLine';

const POSITION_WIDTH = 18;

/** An item by name, in a row of `width` dp. Its blessing and counter each have a line, so they cover nothing. */
export function BuildItemRow({item, position, width, onPress, style}) {
    const localization = useLocalization();
    const {isSmall} = usePanelLayout();
    const iconSize = isSmall ? gameIconSizes.compact : gameIconSizes.medium;
    const textWidth = width - POSITION_WIDTH - iconSize - spacing.xs - spacing.xxs;

    return (
        <Touchable aria-label={describeItem(item, localization)} onPress={onPress} style={[styles.row, style]}>
            <Text variant="heading" color="muted" style={styles.position}>
                {position}
            </Text>
            <GameIcon kind="item" iconKey={item.itemId} size={iconSize} />
            <View style={[layout.fill, styles.lines]}>
                <FittedText
                    texts={[localization.getName('item', item.itemId)]}
                    variants={isSmall ? ['label'] : ['name', 'label']}
                    width={textWidth}
                />
                {item.blessingId && <BlessingLine blessingId={item.blessingId} width={textWidth} />}
                {item.counteredEnemyIds.length > 0 && <CounterLine item={item} width={textWidth} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.divider},
    position: {width: POSITION_WIDTH, textAlign: 'center'},
    lines: {marginLeft: spacing.xs, marginRight: spacing.xxs},
});
