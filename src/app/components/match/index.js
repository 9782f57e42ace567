export {DAMAGE_APPEARANCES, getRelationAppearance} from './appearances';
export {describeTeamDurations} from './describeTeamDurations';
export {DurationChart} from './DurationChart';
export {DurationLegend} from './DurationLegend';
export {HeroDurations} from './HeroDurations';
export {MatchupPoints} from './MatchupPoints';
