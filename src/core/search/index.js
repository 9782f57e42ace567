export {KEYPAD_KEYS, listHeroesForKey} from './keypad';
export {listNeededLanes, rankLikelyHeroes} from './rankLikelyHeroes';
export {searchHeroes} from './searchHeroes';
