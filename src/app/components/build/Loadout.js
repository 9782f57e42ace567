import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {colors, layout, spacing} from 'app/theme';
import {PreparedNote} from './PreparedNote';

/** A build's emblem and spell: side by side, or stacked in a narrow parent. */
export function Loadout({build, iconSize = 48, style}) {
    const {t, getName} = useLocalization();

    return (
        <View style={[layout.wrap, styles.loadout, style]}>
            {Object.entries({emblem: build.emblemId, spell: build.spellId}).map(([kind, id]) => (
                <View key={kind} style={[layout.row, styles.entry]}>
                    <GameIcon kind={kind} iconKey={id} size={iconSize} />
                    <View style={layout.fill}>
                        <Text variant="overline" color="muted">
                            {t(`build.${kind}`)}
                        </Text>
                        <Text variant="name" numberOfLines={1}>
                            {getName(kind, id)}
                        </Text>
                        {build.isPrepared && <PreparedNote />}
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    loadout: {
        rowGap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingVertical: spacing.sm,
        backgroundColor: colors.surface,
    },
    entry: {flexGrow: 1, flexBasis: 130},
});
