export {KEYPAD_KEYS, LIKELY_TILE_COUNT, listHeroesForKey} from './keypad';
export {matchHeroes} from './matchHeroes';
export {listNeededLanes, rankLikelyHeroes} from './rankLikelyHeroes';
export {findSubmittedHeroId, isQueryBlank, matchesRole, searchHeroes} from './searchHeroes';
