export {ConflictBanner} from './ConflictBanner';
export {DamageMixBar} from './DamageMixBar';
export {LaneTile} from './LaneTile';
export {LaneTiles} from './LaneTiles';
export {ResetConfirmation} from './ResetConfirmation';
export {SlotCount} from './SlotCount';
export {TeamSlotContent} from './TeamSlotContent';
export {THREAT_ICONS} from './threatIcons';
