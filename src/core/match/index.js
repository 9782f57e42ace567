export {compareTeamDurations, summarizeHeroDurations} from './durations';
