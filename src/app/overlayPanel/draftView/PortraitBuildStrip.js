import {StyleSheet, View} from 'react-native';
import {GameIcon, Icon, Text} from 'app/components';
import {BuildItemIcon, PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {colors, iconSizes, layout, spacing} from 'app/theme';
import {CounteredEnemies} from './CounteredEnemies';

const ICON_SIZE = 31;

export function PortraitBuildStrip({build}) {
    const {getName} = useLocalization();

    function renderRow(kind, iconKey, items) {
        return (
            <View style={[layout.spreadRow, styles.row]}>
                <GameIcon kind={kind} iconKey={iconKey} size={ICON_SIZE} />
                <View style={styles.divider} />
                {items.map((item, index) => (
                    <BuildItemIcon key={index} item={item} size={ICON_SIZE} />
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
                    <View style={[layout.tightRow, layout.wrap]}>
                        <Text variant="label">{getName('spell', build.spellId)}</Text>
                        {build.isPrepared && <PreparedNote />}
                    </View>
                    <CounteredEnemies build={build} />
                </View>
                <Icon name="chevron-right" size={iconSizes.md} style={styles.arrow} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {gap: spacing.xs, padding: spacing.sm},
    row: {gap: spacing.xxs},
    arrow: {marginRight: -spacing.sm},
    divider: {alignSelf: 'stretch', width: 1, marginVertical: -spacing.xxs, backgroundColor: colors.outline},
});
