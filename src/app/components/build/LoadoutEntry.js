import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, layout, spacing} from 'app/theme';

/** An emblem or a spell, by `kind`, with `children` as a note under its name. */
export function LoadoutEntry({kind, id, children}) {
    const {t, getName} = useLocalization();

    return (
        <View accessible style={styles.entry}>
            <GameIcon kind={kind} iconKey={id} size={gameIconSizes.card} style={styles.icon} />
            <View style={layout.shrink}>
                <Text variant="overline" color="muted">
                    {t(`build.${kind}`)}
                </Text>
                <Text variant="name">{getName(kind, id)}</Text>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    entry: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, minWidth: '44%', gap: spacing.sm},
    icon: {alignSelf: 'center'},
});
