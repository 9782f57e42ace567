export {KEYPAD_KEYS, LIKELY_TILE_COUNT, listHeroesForKey} from './keypad';
export {listNeededLanes, rankLikelyHeroes} from './rankLikelyHeroes';
export {searchHeroes} from './searchHeroes';
