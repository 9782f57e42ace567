import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from 'app/theme';

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({isOn, isCompact = false}) {
    return (
        <View style={[styles.track, isCompact && styles.compactTrack, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isCompact && styles.compactThumb, isOn && styles.thumbOn]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        width: 44,
        height: 26,
        justifyContent: 'center',
        paddingHorizontal: spacing.xxs,
        borderWidth: 2,
        borderColor: colors.outline,
        borderRadius: radius.pill,
    },
    compactTrack: {width: 30, height: 18, borderWidth: 1},
    trackOn: {alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent},
    thumb: {width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.muted},
    compactThumb: {width: 12, height: 12},
    thumbOn: {backgroundColor: colors.onAccent},
});
