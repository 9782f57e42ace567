import {StyleSheet} from 'react-native';
import {spacing} from 'app/theme';

export const SLOT_GAP = spacing.xs;

/** The five equal columns that the marker, slots, lane chips and bans share. */
export const slotRowStyles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SLOT_GAP},
});
