import {StyleSheet, View} from 'react-native';
import {BuildItemIcon, GameIcon, Icon, PreparedNote, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, spacing} from 'app/theme';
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
                <Icon name="chevron-right" size={16} style={styles.arrow} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {gap: spacing.xs, padding: spacing.sm},
    row: {gap: 2},
    arrow: {marginRight: -spacing.sm},
    divider: {alignSelf: 'stretch', width: 1, marginVertical: -2, backgroundColor: colors.outline},
});
