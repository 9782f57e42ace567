export {addAlpha, colors, SLOT_GROUP_COLORS} from './colors';
export {LANE_ICONS, RANK_BAND_ICONS, ROLE_ICONS, SLOT_GROUP_ICONS} from './icons';
export {gameIconSizes, iconSizes, layout, radius, sizes, spacing} from './layout';
export {measureTextWidth} from './measureTextWidth';
export {scaleTypography, typography} from './typography';
