/** @typedef {import('./composeBuild').Build} Build */

export {CORE_ITEM_COUNT} from './applyCounterRules';
export {composeBuild} from './composeBuild';
