import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from 'app/theme';
import {usePanelLayout} from '../../usePanelLayout';
import {AlsoConsiderList} from './AlsoConsiderList';
import {BuildHero} from './BuildHero';
import {BuildItemRow} from './BuildItemRow';
import {EmblemSummary} from './EmblemSummary';
import {SpellSummary} from './SpellSummary';

export function PortraitBuildPage({build, onOpenItem}) {
    const {width} = usePanelLayout();
    const contentWidth = width - 2 * spacing.sm;

    return (
        <ScrollView contentContainerStyle={styles.page}>
            <View style={styles.section}>
                <BuildHero build={build} />
            </View>
            {build.items.map((item, itemIndex) => (
                <BuildItemRow
                    key={item.itemId}
                    item={item}
                    position={itemIndex + 1}
                    width={width}
                    onPress={() => onOpenItem(item.itemId)}
                    style={styles.itemRow}
                />
            ))}
            <AlsoConsiderList
                items={build.alsoConsider}
                width={contentWidth}
                hasIcons
                onOpenItem={onOpenItem}
                style={styles.alsoConsider}
            />
            <View style={styles.section}>
                <EmblemSummary build={build} width={contentWidth} />
                <SpellSummary build={build} width={contentWidth} />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: {flexGrow: 1},
    section: {gap: spacing.xs, padding: spacing.sm, backgroundColor: colors.raised},
    itemRow: {flexGrow: 1, minHeight: sizes.panelTouchTarget, paddingVertical: spacing.xxs},
    alsoConsider: {paddingHorizontal: spacing.sm},
});
