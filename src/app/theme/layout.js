import {StyleSheet} from 'react-native';

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {chip: 4, slot: 6, button: 8, panel: 12, sheet: 16, pill: 999};

export const sizes = {bar: 48, touchTarget: 44, panelTouchTarget: 40, chip: 30};

/** Interface icons, tier badges and corner marks. */
export const iconSizes = {xs: 12, sm: 14, md: 16, lg: 20, xl: 24, illustration: 44};

/** The icons of heroes, items, emblems, spells and talents. */
export const gameIconSizes = {
    inline: 16,
    chip: 20,
    strip: 24,
    compact: 28,
    small: 32,
    medium: 36,
    row: 40,
    card: 44,
    large: 52,
    cell: 56,
    banner: 64,
    portrait: 88,
};

export const layout = StyleSheet.create({
    fill: {flex: 1},
    shrink: {flexShrink: 1},
    center: {alignItems: 'center', justifyContent: 'center'},
    centerText: {textAlign: 'center'},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    tightRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    spreadRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    wrap: {flexDirection: 'row', flexWrap: 'wrap'},
});
