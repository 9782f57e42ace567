import {StyleSheet} from 'react-native';
import {colors, spacing} from 'app/theme';

/** The columns that the tier list's header and rows share. */
export const columnStyles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    rate: {width: '16%', alignItems: 'flex-end'},
});
