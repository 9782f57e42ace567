/** @typedef {import('./entrySteps').EntryStep} EntryStep */

export {getStepAfterFirstPick, getStepAfterGroup, getStepAfterHero} from './entrySteps';
export {canUndoEntry, findUndoneChange} from './entryUndo';
export {listTileHeroes} from './listTileHeroes';
export {getOpposingGroup, listPickTurns} from './pickOrder';
