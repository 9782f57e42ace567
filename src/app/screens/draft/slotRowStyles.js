import {StyleSheet} from 'react-native';
import {spacing} from 'app/theme';
import {TEAM_SIZE} from 'core/draft';

export const SLOT_GAP = spacing.xs;

/** The five equal columns that the marker, slots, lane chips and bans share. */
export const slotRowStyles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SLOT_GAP},
});

export function getSlotWidth(rowWidth) {
    return (rowWidth - (TEAM_SIZE - 1) * SLOT_GAP) / TEAM_SIZE;
}
