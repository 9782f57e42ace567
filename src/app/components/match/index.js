export {DAMAGE_APPEARANCES, getRelationAppearance} from './appearances';
export {describeItem} from './describeItem';
export {describeTeamDurations} from './describeTeamDurations';
export {DurationChart} from './DurationChart';
export {DurationLegend} from './DurationLegend';
export {HeroDurations} from './HeroDurations';
export {MatchupPoints} from './MatchupPoints';
