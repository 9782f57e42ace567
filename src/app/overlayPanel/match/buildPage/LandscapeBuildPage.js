import {StyleSheet, View} from 'react-native';
import {colors, layout, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';
import {AlsoConsiderList} from './AlsoConsiderList';
import {BuildHero} from './BuildHero';
import {BuildItemRow} from './BuildItemRow';
import {EmblemSummary} from './EmblemSummary';
import {SpellSummary} from './SpellSummary';

const SIDE_COLUMN = {width: 126, paddingLeft: spacing.sm, paddingRight: spacing.xxs};
const SMALL_SIDE_COLUMN = {width: 102, paddingLeft: spacing.xs, paddingRight: spacing.xxs};

export function LandscapeBuildPage({build, onOpenItem}) {
    const {width, isSmall} = usePanelLayout();
    const {width: sideWidth, ...sidePadding} = isSmall ? SMALL_SIDE_COLUMN : SIDE_COLUMN;
    const sideContentWidth = sideWidth - sidePadding.paddingLeft - sidePadding.paddingRight;

    return (
        <View style={styles.page}>
            <View style={layout.fill}>
                {build.items.map((item, itemIndex) => (
                    <BuildItemRow
                        key={item.itemId}
                        item={item}
                        position={itemIndex + 1}
                        width={width - sideWidth}
                        onPress={() => onOpenItem(item.itemId)}
                        style={styles.itemRow}
                    />
                ))}
            </View>
            <View style={{width: sideWidth}}>
                <View style={[styles.loadout, sidePadding]}>
                    <BuildHero build={build} />
                    <EmblemSummary build={build} width={sideContentWidth} />
                    <SpellSummary build={build} width={sideContentWidth} />
                </View>
                <AlsoConsiderList
                    items={build.alsoConsider}
                    width={sideContentWidth}
                    hasIcons={!isSmall}
                    onOpenItem={onOpenItem}
                    style={sidePadding}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: {flex: 1, flexDirection: 'row'},
    itemRow: {flexGrow: 1},
    loadout: {
        flexGrow: 1,
        justifyContent: 'space-evenly',
        gap: spacing.xxs,
        paddingVertical: spacing.xxs,
        backgroundColor: colors.raised,
    },
});
