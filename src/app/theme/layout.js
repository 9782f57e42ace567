import {StyleSheet} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {chip: 4, slot: 6, button: 8, panel: 12, sheet: 16, pill: 999};

export const sizes = {bar: 48, touchTarget: 44, panelTouchTarget: 40};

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
