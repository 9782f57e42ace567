/** @typedef {import('./composeBuild').Build} Build */
/** @typedef {import('./composeItems').BuildItem} BuildItem */

export {CORE_ITEM_COUNT} from './assignCounterSlots';
export {composeBuild} from './composeBuild';
export {findBuildItem} from './findBuildItem';
export {getItemRecipe} from './getItemRecipe';
export {listItemsAgainstHero} from './listItemsAgainstHero';
