import {StyleSheet, View} from 'react-native';
import {GameIcon, Text, Touchable} from 'app/components';
import {describeItem} from 'app/components/match';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, layout, sizes, spacing} from 'app/theme';
import {FittedText} from '../../FittedText';
import {abbreviateNames} from './abbreviateNames';

/** The counters that got no slot, in `width` dp. Renders nothing when there are none. */
export function AlsoConsiderList({items, width, hasIcons, onOpenItem, style}) {
    const localization = useLocalization();
    if (items.length === 0) {
        return null;
    }
    const {t, getName, getHeroName} = localization;
    const textWidth = hasIcons ? width - gameIconSizes.strip - spacing.xs : width;

    return (
        <View style={[styles.list, style]}>
            <Text role="heading" variant="overline" color="muted">
                {t('build.alsoConsider')}
            </Text>
            {items.map((item) => (
                <Touchable
                    key={item.itemId}
                    aria-label={describeItem(item, localization)}
                    onPress={() => onOpenItem(item.itemId)}
                    style={[layout.tightRow, styles.item]}>
                    {hasIcons && <GameIcon kind="item" iconKey={item.itemId} size={gameIconSizes.strip} />}
                    <View style={layout.fill}>
                        <FittedText
                            texts={[getName('item', item.itemId)]}
                            variants={['label', 'micro']}
                            width={textWidth}
                        />
                        <FittedText
                            texts={abbreviateNames(item.counteredEnemyIds.map(getHeroName)).map((heroes) =>
                                t('match.build.versus', {heroes}),
                            )}
                            variants={['micro']}
                            width={textWidth}
                            color="secondary"
                        />
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {flexShrink: 1, paddingTop: spacing.xs, backgroundColor: colors.surface},
    item: {flexShrink: 1, height: sizes.panelTouchTarget},
});
