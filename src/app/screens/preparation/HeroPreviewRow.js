import {StyleSheet, View} from 'react-native';
import {FittedName, Text} from 'app/components';
import {HeroIcon} from 'app/components/hero';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useLocalization} from 'app/i18n';
import {addAlpha, colors, gameIconSizes, layout, radius, spacing} from 'app/theme';

const MAX_CELL_COUNT = 6;
const MIN_CELL_WIDTH = gameIconSizes.card + spacing.xs;

/** One row of heroes. When they do not all fit, the last cell counts the rest. */
export function HeroPreviewRow({heroIds}) {
    const {t, getHeroName} = useLocalization();
    const [rowWidth, handleLayout] = useLayoutWidth();
    const cellCount = rowWidth < MAX_CELL_COUNT * MIN_CELL_WIDTH ? MAX_CELL_COUNT - 1 : MAX_CELL_COUNT;
    const visibleHeroIds = heroIds.length > cellCount ? heroIds.slice(0, cellCount - 1) : heroIds;
    const hiddenCount = heroIds.length - visibleHeroIds.length;
    const cellStyle = [styles.cell, {width: `${100 / cellCount}%`}];

    return (
        <View onLayout={handleLayout} style={styles.row}>
            {visibleHeroIds.map((heroId) => (
                <View key={heroId} style={cellStyle}>
                    <HeroIcon heroId={heroId} size={gameIconSizes.card} />
                    <FittedName name={getHeroName(heroId)} />
                </View>
            ))}
            {hiddenCount > 0 && (
                <View style={cellStyle}>
                    <View style={[layout.center, styles.countTile]}>
                        <Text variant="figure" color="secondary" maxFontScale={1}>
                            {t('myHeroes.more', {heroCount: hiddenCount})}
                        </Text>
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', marginHorizontal: -spacing.xs},
    cell: {alignItems: 'center', gap: spacing.xxs},
    countTile: {
        width: gameIconSizes.card,
        height: gameIconSizes.card,
        borderRadius: radius.button,
        backgroundColor: addAlpha(colors.text, 0.06),
    },
});
