export {BlessingChip} from './BlessingChip';
export {BuildItemBadge} from './BuildItemBadge';
export {BuildItemCard} from './BuildItemCard';
export {BuildItemIcon} from './BuildItemIcon';
export {FallbackNotice} from './FallbackNotice';
export {Loadout} from './Loadout';
export {PreparedNote} from './PreparedNote';
