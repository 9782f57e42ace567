export {DamageMixBar} from './DamageMixBar';
export {LaneTile} from './LaneTile';
export {LaneTiles} from './LaneTiles';
export {SlotCount} from './SlotCount';
export {TeamSlotContent} from './TeamSlotContent';
export {THREAT_ICONS} from './threatIcons';
