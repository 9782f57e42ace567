import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, Text} from 'app/components';
import {BuildItemIcon, PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {colors, gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {CounteredEnemies} from './CounteredEnemies';

export function PortraitBuildStrip({build, width}) {
    const {getName} = useLocalization();

    function renderRow(kind, iconKey, items) {
        return (
            <View style={[layout.spreadRow, styles.row]}>
                <GameIcon kind={kind} iconKey={iconKey} size={gameIconSizes.small} />
                <View style={styles.divider} />
                {items.map((item) => (
                    <BuildItemIcon key={item.itemId} item={item} size={gameIconSizes.small} />
                ))}
            </View>
        );
    }

    return (
        <View style={styles.strip}>
            {renderRow('emblem', build.emblemId, build.items.slice(0, 3))}
            {renderRow('spell', build.spellId, build.items.slice(3))}
            <View style={layout.spreadRow}>
                <View style={layout.fill}>
                    <View style={[layout.wrap, styles.spell]}>
                        <Text variant="label">{getName('spell', build.spellId)}</Text>
                        {build.isPrepared && <PreparedNote />}
                    </View>
                    <CounteredEnemies build={build} width={width - spacing.sm - iconSizes.md} />
                </View>
                <Icon name="chevron-right" size={iconSizes.md} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {gap: spacing.xs, paddingVertical: spacing.sm, paddingLeft: spacing.sm},
    row: {gap: spacing.xxs, paddingRight: spacing.sm},
    spell: {alignItems: 'center', columnGap: spacing.xs},
    divider: {alignSelf: 'stretch', width: 1, marginVertical: -spacing.xxs, backgroundColor: colors.outline},
});
