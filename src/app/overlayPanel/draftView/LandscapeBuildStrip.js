import {StyleSheet, View} from 'react-native';
import {BuildItemIcon, FittedName, GameIcon, Icon, PreparedNote} from 'app/components';
import {useLocalization} from 'app/i18n';
import {layout, spacing} from 'app/theme';
import {CounteredEnemies} from './CounteredEnemies';
import {VerticalLabel} from './VerticalLabel';

export function LandscapeBuildStrip({build}) {
    const {t, getName} = useLocalization();

    return (
        <View style={layout.spreadRow}>
            <VerticalLabel label={t('build.title')} color="secondary" />
            <View style={styles.lines}>
                <View style={[layout.row, styles.icons]}>
                    <GameIcon kind="emblem" iconKey={build.emblemId} size={26} />
                    <GameIcon kind="spell" iconKey={build.spellId} size={26} />
                    <View style={styles.spellName}>
                        <FittedName name={getName('spell', build.spellId)} variant="label" maxLength={7} />
                    </View>
                    {build.items.map((item, index) => (
                        <BuildItemIcon key={index} item={item} />
                    ))}
                </View>
                <View style={[layout.spreadRow, styles.notes]}>
                    <View>{build.isPrepared && <PreparedNote />}</View>
                    <CounteredEnemies build={build} />
                </View>
            </View>
            <Icon name="chevron-right" size={16} />
        </View>
    );
}

const styles = StyleSheet.create({
    lines: {flex: 1, paddingTop: spacing.xs, paddingLeft: 2},
    icons: {gap: 2},
    spellName: {flexGrow: 1, marginRight: 2},
    notes: {gap: spacing.sm},
});
