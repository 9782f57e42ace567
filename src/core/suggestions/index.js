export {checkTeam} from './checkTeam';
export {findMainEnemyThreat} from './findMainEnemyThreat';
export {getPhysicalPercent} from './getPhysicalPercent';
export {suggestBans} from './suggestBans';
export {suggestPicks} from './suggestPicks';
