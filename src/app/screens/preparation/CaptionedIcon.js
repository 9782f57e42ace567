import {StyleSheet, View} from 'react-native';
import {FittedName, GameIcon} from 'app/components';
import {useLocalization} from 'app/i18n';
import {spacing} from 'app/theme';

export function CaptionedIcon({kind, id, iconKey = id, size}) {
    const {getName} = useLocalization();

    return (
        <View style={styles.column}>
            <GameIcon kind={kind} iconKey={iconKey} size={size} />
            <FittedName name={getName(kind, id)} color="secondary" />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {alignItems: 'center', gap: spacing.xxs, minWidth: 56},
});
