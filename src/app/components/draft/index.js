export {ConflictBanner} from './ConflictBanner';
export {LaneTiles} from './LaneTiles';
export {ResetConfirmation} from './ResetConfirmation';
export {SlotCount} from './SlotCount';
export {TeamSlotContent} from './TeamSlotContent';
