/** @typedef {import('./summarizeMatch').Match} Match */

export {compareTeamDurations, summarizeHeroDurations} from './durations';
export {listFreeCounters} from './listFreeCounters';
export {isMatchReady, summarizeMatch} from './summarizeMatch';
