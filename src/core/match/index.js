/** @typedef {import('./summarizeMatch').Match} Match */

export {composeMyBuild} from './composeMyBuild';
export {compareTeamDurations, summarizeHeroDurations} from './durations';
export {listFreeCounters} from './listFreeCounters';
export {isMatchReady, summarizeMatch} from './summarizeMatch';
