export {checkTeam} from './checkTeam';
export {findMainEnemyThreat} from './findMainEnemyThreat';
export {suggestBans} from './suggestBans';
export {suggestPicks} from './suggestPicks';
