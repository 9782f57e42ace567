import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {addAlpha, colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {TEAM_SIZE, TEAM_SLOT_INDEXES} from 'core/draft';
import {Marker} from './Marker';
import {SLOT_GAP, slotRowStyles} from './slotRowStyles';

const TRACK_COLOR = addAlpha(colors.ally, 0.4);

/** One stop above each ally slot. A tap on a stop, or a drag of the marker, moves "my hero" there. */
export function MarkerTrack() {
    const {t} = useLocalization();
    const {setMySlot} = useActions();
    const myIndex = useAppState((state) => state.draft.myIndex);
    const [trackWidth, setTrackWidth] = useState(0);
    const moveMarker = (slotIndex) => setMySlot({slotIndex});

    return (
        <View
            role="radiogroup"
            onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
            style={slotRowStyles.row}>
            <View style={styles.line} />
            {TEAM_SLOT_INDEXES.map((slotIndex) => (
                <Touchable
                    key={slotIndex}
                    role="radio"
                    aria-label={t('slot.moveMarker', {number: slotIndex + 1})}
                    aria-checked={slotIndex === myIndex}
                    onPress={() => moveMarker(slotIndex)}
                    style={styles.stop}>
                    <View style={[layout.center, styles.circle]}>
                        <Icon name="account-outline" size={iconSizes.sm} color="ally" />
                    </View>
                </Touchable>
            ))}
            {trackWidth > 0 && (
                <Marker slotIndex={myIndex} columnWidth={(trackWidth + SLOT_GAP) / TEAM_SIZE} onMove={moveMarker} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {position: 'absolute', top: 12, left: '10%', right: '10%', height: 1, backgroundColor: TRACK_COLOR},
    stop: {flex: 1, alignItems: 'center', height: 26, paddingTop: spacing.xxs},
    circle: {
        width: 20,
        height: 20,
        borderWidth: 1,
        borderColor: TRACK_COLOR,
        borderRadius: radius.pill,
        backgroundColor: colors.background,
    },
});
