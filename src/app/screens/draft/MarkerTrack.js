import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from 'app/components';
import {useLayoutWidth} from 'app/hooks/useLayoutWidth';
import {useLocalization} from 'app/i18n';
import {useActions, useAppState} from 'app/store';
import {addAlpha, colors, iconSizes, layout, radius, spacing} from 'app/theme';
import {TEAM_SLOT_INDEXES} from 'core/draft';
import {Marker} from './Marker';
import {getSlotWidth, slotRowStyles} from './slotRowStyles';

const TRACK_COLOR = addAlpha(colors.ally, 0.4);

/** One stop above each ally slot. A tap on a stop, or a drag of the marker, moves "my hero" there. */
export function MarkerTrack() {
    const {t} = useLocalization();
    const {moveMarker} = useActions();
    const myIndex = useAppState((state) => state.draft.myIndex);
    const [trackWidth, onLayout] = useLayoutWidth();
    const handleMove = (slotIndex) => moveMarker({slotIndex});

    return (
        <View role="radiogroup" onLayout={onLayout} style={slotRowStyles.row}>
            <View style={styles.line} />
            {TEAM_SLOT_INDEXES.map((slotIndex) => (
                <Touchable
                    key={slotIndex}
                    role="radio"
                    aria-label={t('slot.moveMarker', {number: slotIndex + 1})}
                    aria-checked={slotIndex === myIndex}
                    onPress={() => handleMove(slotIndex)}
                    style={styles.stop}>
                    <View style={[layout.center, styles.circle]}>
                        <Icon name="account-outline" size={iconSizes.sm} color="ally" />
                    </View>
                </Touchable>
            ))}
            {Number.isFinite(trackWidth) && (
                <Marker slotIndex={myIndex} width={getSlotWidth(trackWidth)} onMove={handleMove} />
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
