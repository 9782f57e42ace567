import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon, Icon} from 'app/components';
import {BuildItemIcon, PreparedNote} from 'app/components/build';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, iconSizes, layout, spacing} from 'app/theme';
import {CounteredEnemies} from './CounteredEnemies';
import {VerticalLabel} from './VerticalLabel';

export function LandscapeBuildStrip({build}) {
    const {t, getName} = useLocalization();

    return (
        <View style={layout.spreadRow}>
            <VerticalLabel label={t('build.title')} color="secondary" />
            <View style={styles.lines}>
                <View style={[layout.row, styles.icons]}>
                    <GameIcon kind="emblem" iconKey={build.emblemId} size={gameIconSizes.strip} />
                    <GameIcon kind="spell" iconKey={build.spellId} size={gameIconSizes.strip} />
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
            <Icon name="chevron-right" size={iconSizes.md} />
        </View>
    );
}

const styles = StyleSheet.create({
    lines: {flex: 1, paddingTop: spacing.xs, paddingLeft: spacing.xxs},
    icons: {gap: spacing.xxs},
    spellName: {flexGrow: 1, marginRight: spacing.xxs},
    notes: {gap: spacing.sm},
});
