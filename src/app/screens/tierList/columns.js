// The columns that the tier list's header and rows share.
import {StyleSheet} from 'react-native';
import {colors, gameIconSizes, iconSizes, spacing} from 'app/theme';

/** Holds the tier badge and the hero's icon, each with a gap after it. */
const TIER_WIDTH = iconSizes.xl + gameIconSizes.row + 2 * spacing.sm;
const WIN_RATE_WIDTH = 44;
const PICK_RATE_WIDTH = 46;
const BAN_RATE_WIDTH = 50;

/** The fixed columns are too narrow for larger text. */
export const MAX_COLUMN_FONT_SCALE = 1.1;

export function getNameColumnWidth(listWidth) {
    return listWidth - 2 * spacing.lg - TIER_WIDTH - WIN_RATE_WIDTH - PICK_RATE_WIDTH - BAN_RATE_WIDTH;
}

export const columnStyles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    tier: {width: TIER_WIDTH},
    winRate: {width: WIN_RATE_WIDTH, alignItems: 'flex-end'},
    pickRate: {width: PICK_RATE_WIDTH, alignItems: 'flex-end'},
    banRate: {width: BAN_RATE_WIDTH, alignItems: 'flex-end'},
});
