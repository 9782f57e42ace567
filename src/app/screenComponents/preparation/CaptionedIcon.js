import {StyleSheet, View} from 'react-native';
import {GameIcon, Text} from 'app/components';
import {useLocalization} from 'app/i18n';
import {gameIconSizes, spacing} from 'app/theme';

export function CaptionedIcon({kind, id, iconKey = id, size}) {
    const {getName} = useLocalization();

    return (
        <View style={styles.column}>
            <GameIcon kind={kind} iconKey={iconKey} size={size} />
            <Text variant="caption" color="secondary" maxFontScale={1}>
                {getName(kind, id)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {alignItems: 'center', gap: spacing.xxs, minWidth: gameIconSizes.cell + spacing.xs},
});
